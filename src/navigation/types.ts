import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DataRoutes } from './dataRoutes';
import type { MediaRoutes } from './mediaRoutes';
import type { PostRoutes } from './postRoutes';
import type { ProfileRoutes } from './profileRoutes';
import type { ProgressRoutes } from './progressRoutes';
import type { SafetyRoutes } from './safetyRoutes';
import type { SessionRoutes } from './sessionRoutes';
import type { SettingsRoutes } from './settingsRoutes';
import type { TimelineRoutes } from './timelineRoutes';
import type { TrainerRoutes } from './trainerRoutes';
import type { WorkoutRoutes } from './workoutRoutes';

export type TabRoutes = {
  Feed: undefined;
  Explore: undefined;
  Library: undefined;
  Progress: undefined;
  Profile: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & MediaRoutes &
  PostRoutes &
  DataRoutes &
  ProfileRoutes &
  ProgressRoutes &
  SafetyRoutes &
  SessionRoutes &
  SettingsRoutes &
  TimelineRoutes &
  TrainerRoutes &
  WorkoutRoutes;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
