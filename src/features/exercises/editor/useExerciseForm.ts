import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { type Control, useForm } from 'react-hook-form';
import { useStore } from 'react-redux';

import type { Exercise } from '../../../api/generated';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import type { RootRoutes } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { saveRecord } from '../../../sync/editRecords';
import { createRecordBase } from '../../../sync/localRecord';
import { selectRecordData } from '../../../sync/selectors';
import { useBaseVersion } from '../../../sync/useBaseVersion';
import { selectUserId } from '../../account/accountSlice';
import { exerciseFormSchema, type ExerciseInput, type ExerciseValues } from './exerciseFormSchema';
import { selectIsDuplicate } from './selectors';

export type ExerciseControl = Control<ExerciseInput, unknown, ExerciseValues>;

interface ExerciseForm {
  control: ExerciseControl;
  /** Undefined until a new exercise is saved. */
  storedExercise: Exercise | undefined;
  saveExercise: () => void;
  isSaving: boolean;
}

export function useExerciseForm({
  exerciseId,
  initialValues,
}: RootRoutes['ExerciseEditor']): ExerciseForm {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useNavigation();
  const { getCurrentTime } = useServices();
  const ownerId = useAppSelector(selectUserId);
  const storedExercise = useAppSelector((state) => selectRecordData(state, 'exercise', exerciseId));
  const baseVersion = useBaseVersion('exercise', exerciseId);

  const form = useForm<ExerciseInput, unknown, ExerciseValues>({
    resolver: standardSchemaResolver(exerciseFormSchema),
    defaultValues: storedExercise ?? {
      name: '',
      muscleGroup: null,
      secondaryMuscles: [],
      equipment: 'other',
      measurementType: 'weight_reps',
      mediaIds: [],
      ...initialValues,
    },
  });
  const markAsSaved = useDiscardConfirmation(form.formState.isDirty);

  async function submitValues(values: ExerciseValues): Promise<void> {
    const exercise: Exercise = {
      ...createRecordBase(exerciseId, getCurrentTime()),
      ownerId,
      isCustom: true,
      sourceExerciseId: null,
      archived: false,
      ...storedExercise,
      ...values,
    };
    // A duplicate that an import or a saved workout created stays editable.
    const hasNewIdentity =
      exercise.name !== storedExercise?.name ||
      exercise.measurementType !== storedExercise.measurementType;
    if (hasNewIdentity && selectIsDuplicate(store.getState(), exercise)) {
      const message = 'There’s already an exercise with this name.';
      form.setError('name', { message }, { shouldFocus: true });
      return;
    }
    await dispatch(saveRecord({ kind: 'exercise', data: exercise }, baseVersion));
    markAsSaved();
    // A second press during the transition would also close the screen below.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const [saveExercise, isSaving] = useAsyncAction(() => form.handleSubmit(submitValues)());
  return { control: form.control, storedExercise, saveExercise, isSaving };
}
