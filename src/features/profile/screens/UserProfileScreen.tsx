import type { ReactElement } from 'react';

import { hasErrorStatus } from '../../../api/ApiError';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../account/accountSlice';
import { ProfileMenuButton } from '../../safety/components/ProfileMenuButton';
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
  const { currentData: profile, error } = useGetUserProfileQuery(userId);
  if (profile === undefined || hasErrorStatus(error, 404)) {
    return null;
  }
  return (
    <>
      <ShareProfileButton user={profile.user} />
      <ProfileMenuButton userId={userId} />
    </>
  );
}
