import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../../components/Button';
import type { FollowTarget } from '../followThunks';
import { useFollowToggle } from '../hooks/useFollowToggle';

const APPEARANCES = {
  none: { label: 'Follow', variant: 'primary', icon: undefined },
  requested: { label: 'Requested', variant: 'secondary', icon: 'time-outline' },
  following: { label: 'Following', variant: 'secondary', icon: 'checkmark' },
} as const;

interface FollowButtonProps extends Pick<ComponentProps<typeof Button>, 'size' | 'style'> {
  /** Must come from a query that `storeFollowState` updates. */
  target: FollowTarget;
}

export function FollowButton({ target, size = 'medium', style }: FollowButtonProps): ReactElement {
  const toggleFollow = useFollowToggle(target);
  const { label, variant, icon } = APPEARANCES[target.followState];
  return (
    <Button
      label={label}
      aria-label={`${label} ${target.user.displayName}`}
      variant={variant}
      icon={size === 'small' ? undefined : icon}
      size={size}
      style={style}
      onPress={toggleFollow}
    />
  );
}
