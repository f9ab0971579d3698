import { ActivityScreen } from '../features/activity/screens/ActivityScreen';
import { PeopleSearchScreen } from '../features/explore/screens/PeopleSearchScreen';
import { InvalidLinkScreen } from '../features/links/screens/InvalidLinkScreen';
import type { FollowListKind } from '../features/profile/profileEndpoints';
import { EditProfileScreen } from '../features/profile/screens/EditProfileScreen';
import { FollowListScreen } from '../features/profile/screens/FollowListScreen';
import { FollowRequestsScreen } from '../features/profile/screens/FollowRequestsScreen';
import { UserProfileScreen } from '../features/profile/screens/UserProfileScreen';
import { RootStack } from './RootStack';

export type ProfileRoutes = {
  UserProfile: { userId: string };
  EditProfile: undefined;
  FollowList: { userId: string; kind: FollowListKind };
  FollowRequests: undefined;
  PeopleSearch: { text: string };
  Activity: undefined;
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
    <RootStack.Screen name="FollowList" component={FollowListScreen} />
    <RootStack.Screen name="FollowRequests" component={FollowRequestsScreen} />
    <RootStack.Screen name="PeopleSearch" component={PeopleSearchScreen} />
    <RootStack.Screen name="Activity" component={ActivityScreen} />
    <RootStack.Screen name="InvalidLink" component={InvalidLinkScreen} />
  </RootStack.Group>
);
