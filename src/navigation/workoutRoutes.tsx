import { ExercisePickerScreen } from '../features/exercises/screens/ExercisePickerScreen';
import { WorkoutBuilderScreen } from '../features/workouts/screens/WorkoutBuilderScreen';
import { WorkoutDetailScreen } from '../features/workouts/screens/WorkoutDetailScreen';
import { RootStack } from './RootStack';

export type WorkoutRoutes = {
  WorkoutDetail: { workoutId: string; isComparing?: boolean };
  WorkoutBuilder: { workoutId?: string; templateId?: string };
  /** Opened through `useExercisePicker`. */
  ExercisePicker: { requestId: string; maxCount: number };
};

export const workoutScreens = (
  <RootStack.Group>
    <RootStack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
    <RootStack.Screen name="WorkoutBuilder" component={WorkoutBuilderScreen} />
    <RootStack.Screen
      name="ExercisePicker"
      component={ExercisePickerScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </RootStack.Group>
);
