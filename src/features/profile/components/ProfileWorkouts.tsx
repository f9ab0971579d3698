import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { ListPlaceholder } from '../../../components/ListPlaceholder';
import { PagedList } from '../../../components/PagedList';
import { ListSkeleton } from '../../../components/Skeleton';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../account/accountSlice';
import { WorkoutSummaryRow } from '../../explore/components/WorkoutSummaryRow';
import { useProfileListProps } from '../hooks/useProfileListProps';
import { useListUserWorkoutsInfiniteQuery } from '../profileEndpoints';
import type { ProfileTabProps } from './ProfileTabs';

export function ProfileWorkouts({ userId, header, refreshHeader }: ProfileTabProps): ReactElement {
  const isOwnProfile = useAppSelector(selectUserId) === userId;
  const query = useListUserWorkoutsInfiniteQuery(userId);
  const listProps = useProfileListProps(query, refreshHeader);
  return (
    <PagedList
      {...listProps}
      data={query.currentData?.pages.flatMap((page) => page.workouts) ?? []}
      renderItem={({ item }) => <WorkoutSummaryRow workout={item} />}
      ListHeaderComponent={header}
      emptyState={
        <ListPlaceholder
          query={query}
          errorTitle="Couldn’t load workouts"
          skeleton={<ListSkeleton rowCount={4} />}
        >
          <EmptyWorkouts isOwnProfile={isOwnProfile} />
        </ListPlaceholder>
      }
    />
  );
}

function EmptyWorkouts({ isOwnProfile }: { isOwnProfile: boolean }): ReactElement {
  const navigation = useNavigation();
  if (!isOwnProfile) {
    return (
      <EmptyState
        illustration="workouts"
        title="No workouts to show"
        message="Workouts that they share with you will show up here."
      />
    );
  }
  return (
    <EmptyState
      illustration="workouts"
      title="No shared workouts"
      message="Set one to Followers or Public to show it here."
      action={{
        label: 'Choose a workout',
        onPress: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
      }}
    />
  );
}
