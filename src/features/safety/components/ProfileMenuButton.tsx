import type { ReactElement } from 'react';

import { useGetUserProfileQuery } from '../../profile/profileEndpoints';
import { SafetyMenuButton } from './SafetyMenuButton';

interface ProfileMenuButtonProps {
  userId: string;
}

export function ProfileMenuButton({ userId }: ProfileMenuButtonProps): ReactElement | null {
  const user = useGetUserProfileQuery(userId).currentData?.user;
  if (user === undefined) {
    return null;
  }
  return <SafetyMenuButton title={user.displayName} target="user" targetId={userId} user={user} />;
}
