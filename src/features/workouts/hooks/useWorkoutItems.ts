import { useController, type UseFormReturn } from 'react-hook-form';
import { reorderItems } from 'react-native-reorderable-list';
import { useStore } from 'react-redux';

import type { ExerciseSummary, WorkoutItem } from '../../../api/generated';
import { LIMITS } from '../../../domain/limits';
import { createDefaultTitle } from '../../../domain/muscles';
import { normalizeSupersets, setSupersetLink } from '../../../domain/supersets';
import { useServices } from '../../../services/ServicesContext';
import type { RootState } from '../../../store/types';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { useExercisePicker } from '../../exercises/hooks/useExercisePicker';
import { assignPositions, createWorkoutItem, replaceItemExercise } from '../workoutRecords';
import type { WorkoutFormValues } from '../workoutSchema';

export interface ItemActions {
  addItems: () => Promise<void>;
  updateItem: (item: WorkoutItem) => void;
  replaceExercise: (item: WorkoutItem) => Promise<void>;
  removeItem: (itemId: string) => void;
  moveItem: (fromIndex: number, toIndex: number) => void;
  /** Links the item at `index` to the next one in a superset, or removes that link. */
  setItemLink: (index: number, isLinked: boolean) => void;
}

interface WorkoutItems {
  items: WorkoutItem[];
  error: string | undefined;
  actions: ItemActions;
}

/** Edits the `items` field of `form`, keeping positions and superset groups consistent. */
export function useWorkoutItems(form: UseFormReturn<WorkoutFormValues>): WorkoutItems {
  const store = useStore<RootState>();
  const { generateId } = useServices();
  const pickExerciseIds = useExercisePicker();
  const {
    field: { value: items, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'items' });

  function setItems(nextItems: WorkoutItem[]): void {
    onChange(assignPositions(normalizeSupersets(nextItems)));
  }

  async function pickExercises(maxCount: number): Promise<ExerciseSummary[]> {
    const exerciseIds = await pickExerciseIds({ maxCount });
    // Selected after the picker has closed, because the user can create an exercise in it.
    const exercisesById = selectExercisesById(store.getState());
    return exerciseIds.flatMap((id) => exercisesById.get(id) ?? []);
  }

  async function addItems(): Promise<void> {
    const exercises = await pickExercises(LIMITS.exercisesPerWorkout.max - items.length);
    if (exercises.length === 0) {
      return;
    }
    const nextItems = [
      ...items,
      ...exercises.map((exercise) => createWorkoutItem(generateId(), exercise)),
    ];
    setItems(nextItems);
    if (form.getValues('title') === '') {
      const title = createDefaultTitle(nextItems, selectExercisesById(store.getState()));
      form.setValue('title', title, { shouldDirty: true, shouldValidate: true });
    }
  }

  function updateItem(updatedItem: WorkoutItem): void {
    setItems(items.map((item) => (item.id === updatedItem.id ? updatedItem : item)));
  }

  async function replaceExercise(item: WorkoutItem): Promise<void> {
    const [exercise] = await pickExercises(1);
    if (exercise && exercise.id !== item.exerciseId) {
      updateItem(replaceItemExercise(item, exercise));
    }
  }

  return {
    items,
    error: fieldState.error?.message,
    actions: {
      addItems,
      updateItem,
      replaceExercise,
      removeItem: (itemId) => setItems(items.filter(({ id }) => id !== itemId)),
      moveItem: (fromIndex, toIndex) => setItems(reorderItems(items, fromIndex, toIndex)),
      setItemLink: (index, isLinked) => setItems(setSupersetLink(items, index, isLinked)),
    },
  };
}
