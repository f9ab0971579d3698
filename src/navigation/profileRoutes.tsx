import { InvalidLinkScreen } from '../features/links/screens/InvalidLinkScreen';
import { EditProfileScreen } from '../features/profile/screens/EditProfileScreen';
import { UserProfileScreen } from '../features/profile/screens/UserProfileScreen';
import { RootStack } from './RootStack';

export type ProfileRoutes = {
  UserProfile: { userId: string };
  EditProfile: undefined;
  InvalidLink: undefined;
};

export const profileScreens = (
  <RootStack.Group>
    <RootStack.Screen name="UserProfile" component={UserProfileScreen} />
    <RootStack.Screen
      name="EditProfile"
      component={EditProfileScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen name="InvalidLink" component={InvalidLinkScreen} />
  </RootStack.Group>
);
