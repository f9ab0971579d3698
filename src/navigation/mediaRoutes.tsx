import type { MuscleGroup } from '../api/generated';
import { CustomExercisesScreen } from '../features/exercises/screens/CustomExercisesScreen';
import { ExerciseEditorScreen } from '../features/exercises/screens/ExerciseEditorScreen';
import { MediaViewerScreen } from '../features/media/screens/MediaViewerScreen';
import { RootStack } from './RootStack';

export type MediaRoutes = {
  CustomExercises: undefined;
  /** Creates an exercise with `exerciseId` and `initialValues` if there is none with that id. */
  ExerciseEditor: {
    exerciseId: string;
    initialValues?: { name: string; muscleGroup: MuscleGroup | null };
  };
  /** Shows up to 4 images, or one video. */
  MediaViewer: { title: string; mediaIds: string[]; initialIndex?: number };
};

export const mediaScreens = (
  <RootStack.Group>
    <RootStack.Screen name="CustomExercises" component={CustomExercisesScreen} />
    <RootStack.Screen name="ExerciseEditor" component={ExerciseEditorScreen} />
    <RootStack.Screen
      name="MediaViewer"
      component={MediaViewerScreen}
      options={{ animation: 'fade' }}
    />
  </RootStack.Group>
);
