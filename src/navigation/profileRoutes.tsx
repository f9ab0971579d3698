import { RootStack } from './RootStack';

export type ProfileRoutes = {
  UserProfile: { userId: string };
};

export const profileScreens = <RootStack.Group>{null}</RootStack.Group>;
