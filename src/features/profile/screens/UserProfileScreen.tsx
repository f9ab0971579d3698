import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../account/accountSlice';
import { ProfileMenuButton } from '../../safety/components/ProfileMenuButton';
import { OtherUserProfile } from '../components/OtherUserProfile';
import { OwnProfile } from '../components/OwnProfile';

export function UserProfileScreen({ route }: RootScreenProps<'UserProfile'>): ReactElement {
  const { userId } = route.params;
  const viewerId = useAppSelector(selectUserId);
  return (
    <Screen glow="accent">
      <ScreenHeader actions={<ProfileMenuButton userId={userId} />} />
      {userId === viewerId ? <OwnProfile /> : <OtherUserProfile userId={userId} />}
    </Screen>
  );
}
