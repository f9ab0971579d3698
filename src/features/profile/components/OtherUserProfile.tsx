import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { hasErrorStatus } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { StatRow } from '../../../components/StatRow';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../sync/syncSlice';
import { useGetUserProfileQuery } from '../profileEndpoints';
import { createCountStat, createFollowStats } from '../profileStats';
import { FollowButton } from './FollowButton';
import { ProfileHeader } from './ProfileHeader';
import { ProfileLayout } from './ProfileLayout';
import { ProfileSkeleton } from './ProfileSkeleton';

interface OtherUserProfileProps {
  userId: string;
}

export function OtherUserProfile({ userId }: OtherUserProfileProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const { currentData: profile, error, isError, refetch } = useGetUserProfileQuery(userId);

  // A failed refetch keeps the cached profile, so a 404 takes precedence over the data.
  if (hasErrorStatus(error, 404)) {
    return (
      <EmptyState
        illustration="hidden"
        title="Profile unavailable"
        message="This account was deleted or isn’t visible to you."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }
  if (profile === undefined && isError) {
    return (
      <ErrorState
        title="Couldn’t load this profile"
        message={getErrorMessage(error)}
        illustration={isOnline ? 'error' : 'offline'}
        onRetry={refetch}
      />
    );
  }
  if (profile === undefined) {
    return <ProfileSkeleton />;
  }

  return (
    <ProfileLayout onRefresh={() => refetch().unwrap()}>
      {(!isOnline || isError) && (
        <OfflineBanner message="Can’t reach Knurl. This profile may be out of date." />
      )}
      <ProfileHeader
        user={profile.user}
        trainerBio={profile.trainerBio}
        followsViewer={profile.followsViewer}
      />
      <StatRow
        stats={[
          createCountStat(profile.workoutCount, 'Workout', 'Workouts'),
          ...createFollowStats(profile),
        ]}
      />
      <FollowButton profile={profile} />
    </ProfileLayout>
  );
}
