import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/FormScrollView';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectIsPickingMedia } from '../../media/queue/uploadsSlice';
import { ArchiveRow } from '../editor/ArchiveRow';
import { ExerciseMediaField } from '../editor/ExerciseMediaField';
import { LoggingFields } from '../editor/LoggingFields';
import { MuscleField } from '../editor/MuscleField';
import { selectMeasurementLockReason } from '../editor/selectors';
import { useExerciseForm } from '../editor/useExerciseForm';

export function ExerciseEditorScreen({ route }: RootScreenProps<'ExerciseEditor'>): ReactElement {
  const { control, storedExercise, saveExercise, isSaving } = useExerciseForm(route.params);
  // Kept from the first render, so that the screen does not change while it closes after Save.
  const [isNew] = useState(storedExercise === undefined);
  const isPickingMedia = useAppSelector(selectIsPickingMedia);
  const lockReason = useAppSelector((state) =>
    isNew ? null : selectMeasurementLockReason(state, route.params.exerciseId),
  );

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={isNew ? 'New exercise' : 'Edit exercise'}
        actions={
          <Button
            label="Save"
            size="medium"
            isLoading={isSaving}
            isDisabled={isPickingMedia}
            onPress={saveExercise}
          />
        }
      />
      <FormScrollView>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="What do you call it?"
          autoCapitalize="words"
          returnKeyType="done"
        />
        <MuscleField control={control} />
        <LoggingFields control={control} lockReason={lockReason} />
        <ExerciseMediaField control={control} />
        {!isNew && storedExercise && <ArchiveRow exercise={storedExercise} />}
      </FormScrollView>
    </Screen>
  );
}
