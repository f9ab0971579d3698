import type { ReactElement } from 'react';

import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { RequestErrorState } from '../../../components/RequestErrorState';
import { StatRow } from '../../../components/StatRow';
import { UnavailableState } from '../../../components/UnavailableState';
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
  const { currentData: profile, error, isError, refetch } = useGetUserProfileQuery(userId);
  const followStats = useFollowStats(userId, profile);

  if (profile === null) {
    return (
      <UnavailableState
        title="Profile unavailable"
        message="This account was deleted or isn’t visible to you."
      />
    );
  }
  if (profile === undefined && isError) {
    return <RequestErrorState title="Couldn’t load this profile" error={error} onRetry={refetch} />;
  }
  if (profile === undefined) {
    return <ProfileSkeleton />;
  }

  return (
    <ProfileTabs userId={userId} tabs={TABS} refreshHeader={() => refetch().unwrap()}>
      <ConnectionBanner hasFailedRequest={isError} />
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
