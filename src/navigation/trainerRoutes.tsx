import { AssignmentBuilderScreen } from '../features/trainer/screens/AssignmentBuilderScreen';
import { AssignmentEditorScreen } from '../features/trainer/screens/AssignmentEditorScreen';
import { AssignWorkoutScreen } from '../features/trainer/screens/AssignWorkoutScreen';
import { ClientDetailScreen } from '../features/trainer/screens/ClientDetailScreen';
import { ClientSessionScreen } from '../features/trainer/screens/ClientSessionScreen';
import { JoinTrainerScreen } from '../features/trainer/screens/JoinTrainerScreen';
import { OwnTrainerScreen } from '../features/trainer/screens/OwnTrainerScreen';
import { TrainerHubScreen } from '../features/trainer/screens/TrainerHubScreen';
import { TrainerModeScreen } from '../features/trainer/screens/TrainerModeScreen';
import { RootStack } from './RootStack';

export type TrainerRoutes = {
  TrainerHub: undefined;
  TrainerMode: undefined;
  ClientDetail: { clientId: string };
  ClientSession: { clientId: string; sessionId: string };
  /** `clientId` is the initial selection, and `workoutId` is the selected workout. */
  AssignWorkout: { clientId?: string; workoutId?: string };
  /** Opened from `AssignWorkout`, to which it returns the new workout. */
  AssignmentBuilder: undefined;
  AssignmentEditor: { clientId: string; workoutId: string };
  JoinTrainer: { code: string } | undefined;
  OwnTrainer: undefined;
};

export const trainerScreens = (
  <RootStack.Group>
    <RootStack.Screen name="TrainerHub" component={TrainerHubScreen} />
    <RootStack.Screen name="TrainerMode" component={TrainerModeScreen} />
    <RootStack.Screen name="ClientDetail" component={ClientDetailScreen} />
    <RootStack.Screen name="ClientSession" component={ClientSessionScreen} />
    <RootStack.Screen
      name="AssignWorkout"
      component={AssignWorkoutScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen name="AssignmentBuilder" component={AssignmentBuilderScreen} />
    <RootStack.Screen name="AssignmentEditor" component={AssignmentEditorScreen} />
    <RootStack.Screen name="JoinTrainer" component={JoinTrainerScreen} />
    <RootStack.Screen name="OwnTrainer" component={OwnTrainerScreen} />
  </RootStack.Group>
);
