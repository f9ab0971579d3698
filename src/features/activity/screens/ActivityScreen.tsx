import type { ReactElement } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import type { Activity } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingsCard } from '../../../components/SettingsCard';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { FollowRequestsRow } from '../../profile/components/FollowRequestsRow';
import { useGetActivityCountsQuery, useListActivitiesInfiniteQuery } from '../activityEndpoints';
import { ActivityRow } from '../components/ActivityRow';
import { useNewActivityCount } from '../hooks/useNewActivityCount';

export function ActivityScreen({ navigation }: RootScreenProps<'Activity'>): ReactElement {
  const query = useListActivitiesInfiniteQuery();
  const requestCount = useGetActivityCountsQuery().data?.followRequestCount ?? 0;
  const newCount = useNewActivityCount(
    query.currentData?.pages.flatMap((page) => page.activities) ?? [],
  );

  function renderActivity({ item, index }: ListRenderItemInfo<Activity>): ReactElement {
    const isNew = index < newCount;
    const startsSection = newCount > 0 && (index === 0 || index === newCount);
    return (
      <>
        {startsSection && (
          <View style={styles.sectionHeader}>
            <SectionHeader title={isNew ? 'New' : 'Earlier'} />
          </View>
        )}
        <ActivityRow activity={item} isNew={isNew} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Activity" />
      <QueryList
        query={query}
        getPageItems={(page) => page.activities}
        renderItem={renderActivity}
        ListHeaderComponent={
          requestCount > 0 ? (
            <SettingsCard>
              <FollowRequestsRow />
            </SettingsCard>
          ) : null
        }
        errorTitle="Couldn’t load activity"
        emptyState={
          <EmptyState
            illustration="activity"
            title="No activity yet"
            message="Follows, likes, comments and saves will show up here."
            action={{
              label: 'Find lifters',
              icon: 'search',
              onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.sm },
});
