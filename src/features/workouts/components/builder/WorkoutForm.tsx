import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { WorkoutItem } from '../../../../api/generated';
import { Button } from '../../../../components/Button';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { useAsyncAction } from '../../../../components/useAsyncAction';
import { useDiscardConfirmation } from '../../../../components/useDiscardConfirmation';
import type { ExercisesById } from '../../../../domain/exercises';
import { workoutFormSchema, type WorkoutFormValues, type WorkoutValues } from '../../workoutSchema';
import { ItemList } from './ItemList';
import { ScheduleField } from './ScheduleField';
import { VisibilityField, type VisibilityRules } from './VisibilityField';
import { WorkoutTextFields } from './WorkoutTextFields';

interface WorkoutFormProps {
  heading: string;
  initialValues: WorkoutValues;
  /** The exercises of `initialValues`, and those that the picker offers. */
  exercisesById: ExercisesById;
  /** If omitted, the form has no visibility field and keeps the initial visibility. */
  visibilityRules?: VisibilityRules;
  /** If false, the form keeps the initial weekdays. */
  hasScheduleField?: boolean;
  /** Stores the values. If it rejects, the form shows the error and keeps its input. */
  onSave: (values: WorkoutValues) => Promise<void>;
  /** Called after `onSave`, when the screen can close without the discard confirmation. */
  onSaved: (result: { shouldShare: boolean }) => void;
}

/** The whole Builder screen, independent of where the workout is stored. */
export function WorkoutForm({
  heading,
  initialValues,
  exercisesById,
  visibilityRules,
  hasScheduleField = true,
  onSave,
  onSaved,
}: WorkoutFormProps): ReactElement {
  const listRef = useRef<FlatList<WorkoutItem>>(null);
  const form = useForm<WorkoutFormValues>({
    resolver: standardSchemaResolver(workoutFormSchema),
    mode: 'onChange',
    defaultValues: {
      title: initialValues.title,
      description: initialValues.description ?? '',
      visibility: initialValues.visibility,
      shouldShare: false,
      scheduledWeekdays: initialValues.scheduledWeekdays,
      items: initialValues.items,
    },
  });
  const { isDirty, isSubmitSuccessful } = form.formState;
  const markAsSaved = useDiscardConfirmation(isDirty);

  async function submitValues({ shouldShare, ...values }: WorkoutFormValues): Promise<void> {
    await onSave({ ...values, description: values.description || null });
    markAsSaved();
    onSaved({ shouldShare: shouldShare && values.visibility !== 'private' });
  }

  function scrollToErrors(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const [saveWorkout, isSaving] = useAsyncAction(() =>
    form.handleSubmit(submitValues, scrollToErrors)(),
  );

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={heading}
        actions={
          <Button
            label="Save"
            size="medium"
            isLoading={isSaving || isSubmitSuccessful}
            onPress={saveWorkout}
          />
        }
      />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ItemList
          ref={listRef}
          form={form}
          exercisesById={exercisesById}
          header={
            <>
              <WorkoutTextFields control={form.control} />
              {visibilityRules && (
                <VisibilityField control={form.control} rules={visibilityRules} />
              )}
            </>
          }
          footer={hasScheduleField && <ScheduleField control={form.control} />}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
