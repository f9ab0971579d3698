import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../account/accountSlice';
import { SafetyMenuButton } from '../../safety/components/SafetyMenuButton';
import { OtherUserProfile } from '../components/OtherUserProfile';
import { OwnProfile } from '../components/OwnProfile';
import { ShareProfileButton } from '../components/ShareProfileButton';
import { useGetUserProfileQuery } from '../profileEndpoints';

export function UserProfileScreen({ route }: RootScreenProps<'UserProfile'>): ReactElement {
  const { userId } = route.params;
  const viewerId = useAppSelector(selectUserId);
  return (
    <Screen glow="accent">
      <ScreenHeader actions={userId !== viewerId && <ProfileActions userId={userId} />} />
      {userId === viewerId ? <OwnProfile /> : <OtherUserProfile userId={userId} />}
    </Screen>
  );
}

function ProfileActions({ userId }: { userId: string }): ReactElement | null {
  const { currentData: profile } = useGetUserProfileQuery(userId);
  if (!profile) {
    return null;
  }
  return (
    <>
      <ShareProfileButton user={profile.user} />
      <SafetyMenuButton
        title={profile.user.displayName}
        target="user"
        targetId={userId}
        user={profile.user}
      />
    </>
  );
}
