import type { ComponentProps, ReactElement } from 'react';

import type { UserProfile } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { useFollowToggle } from '../hooks/useFollowToggle';

const APPEARANCES = {
  none: { label: 'Follow', variant: 'primary' },
  requested: { label: 'Requested', variant: 'secondary', icon: 'time-outline' },
  following: { label: 'Following', variant: 'secondary', icon: 'checkmark' },
} as const;

interface FollowButtonProps extends Pick<ComponentProps<typeof Button>, 'size' | 'style'> {
  /** A result of `useGetUserProfileQuery`, whose cache entry receives the optimistic update. */
  profile: UserProfile;
}

export function FollowButton({ profile, size = 'medium', style }: FollowButtonProps): ReactElement {
  const toggleFollow = useFollowToggle(profile);
  const appearance = APPEARANCES[profile.followState];
  return (
    <Button
      {...appearance}
      aria-label={`${appearance.label} ${profile.user.displayName}`}
      size={size}
      style={style}
      onPress={toggleFollow}
    />
  );
}
