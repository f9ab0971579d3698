import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { StatRow } from '../../../components/StatRow';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../sync/syncSlice';
import { useFollowStats } from '../hooks/useFollowStats';
import { useGetUserProfileQuery } from '../profileEndpoints';
import { createCountStat } from '../profileStats';
import { FollowButton } from './FollowButton';
import { ProfileHeader } from './ProfileHeader';
import { ProfilePosts } from './ProfilePosts';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ProfileTabs } from './ProfileTabs';
import { ProfileWorkouts } from './ProfileWorkouts';

const TABS = [
  { label: 'Posts', List: ProfilePosts },
  { label: 'Workouts', List: ProfileWorkouts },
] as const;

interface OtherUserProfileProps {
  userId: string;
}

export function OtherUserProfile({ userId }: OtherUserProfileProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const { currentData: profile, error, isError, refetch } = useGetUserProfileQuery(userId);
  const followStats = useFollowStats(userId, profile);

  if (profile === null) {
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
    <ProfileTabs userId={userId} tabs={TABS} refreshHeader={() => refetch().unwrap()}>
      {(!isOnline || isError) && (
        <OfflineBanner message="Can’t reach Knurl. This profile may be out of date." />
      )}
      <ProfileHeader
        user={profile.user}
        trainerBio={profile.trainerBio}
        followsViewer={profile.followsViewer}
      />
      <StatRow
        stats={[createCountStat(profile.workoutCount, 'Workout', 'Workouts'), ...followStats]}
      />
      <FollowButton target={profile} />
    </ProfileTabs>
  );
}
