import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import type { LabeledAction } from '../../../components/labeledAction';
import { PagedList } from '../../../components/PagedList';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useToday } from '../../../services/useToday';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectBodyEntries } from '../../../sync/selectors';
import { syncRecords } from '../../../sync/syncRecords';
import { selectHistoryStatus } from '../../../sync/syncSlice';
import { spacing } from '../../../theme';
import { selectWeightUnit } from '../../account/accountSlice';
import { HistoryGuard } from '../../history/components/HistoryGuard';
import type { ProfileTabProps } from '../../profile/components/ProfileTabs';
import { EntryCard } from './EntryCard';
import { TimelineOverview } from './TimelineOverview';

/** The Timeline tab of the viewer's own profile. */
export function ProfileTimeline({ header, refreshHeader }: ProfileTabProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useToday();
  const unit = useAppSelector(selectWeightUnit);
  // Until the posts have loaded too, a shared entry would be labelled private.
  const entries = useAppSelector((state) =>
    selectHistoryStatus(state) === 'loaded' ? selectBodyEntries(state) : null,
  );
  const [refreshTimeline, isRefreshing] = useAsyncAction(() =>
    Promise.all([refreshHeader(), dispatch(syncRecords())]),
  );
  const addAction: LabeledAction = {
    label: 'Add entry',
    icon: 'add',
    onPress: () => navigation.navigate('BodyEntryEditor', {}),
  };

  return (
    <PagedList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EntryCard entry={item} unit={unit} today={today} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {entries?.length ? (
            <TimelineOverview addAction={addAction} unit={unit} today={today} />
          ) : null}
        </View>
      }
      emptyState={
        <View style={styles.placeholder}>
          <HistoryGuard skeleton={<TimelineSkeleton />}>
            <EmptyState
              illustration="timeline"
              title="Start your timeline"
              message="Log your weight, and add photos that stay private."
              action={addAction}
            />
          </HistoryGuard>
        </View>
      }
      isRefreshing={isRefreshing}
      onRefresh={refreshTimeline}
    />
  );
}

function TimelineSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="45%" height={44} />
      <Skeleton height={150} radius="card" />
      <Skeleton height={88} radius="card" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  placeholder: { flexGrow: 1 },
});
