import { ExercisePickerScreen } from '../features/exercises/screens/ExercisePickerScreen';
import { RootStack } from './RootStack';

export type WorkoutRoutes = {
  WorkoutDetail: { workoutId: string };
  WorkoutBuilder: { workoutId?: string };
  /** Opened through `useExercisePicker`. */
  ExercisePicker: { requestId: string; maxCount: number };
};

export const workoutScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="ExercisePicker"
      component={ExercisePickerScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </RootStack.Group>
);
