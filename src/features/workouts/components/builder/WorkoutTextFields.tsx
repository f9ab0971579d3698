import type { ComponentProps, ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '../../../../components/AppTextInput';
import { FieldMessage } from '../../../../components/FieldMessage';
import { getTitleVariant } from '../../../../components/titleVariant';
import { sizes, spacing } from '../../../../theme';
import type { WorkoutFormValues } from '../../workoutSchema';

interface WorkoutTextFieldsProps {
  control: Control<WorkoutFormValues>;
}

interface BorderlessFieldProps extends WorkoutTextFieldsProps, ComponentProps<typeof AppTextInput> {
  name: 'title' | 'description';
}

export function WorkoutTextFields({ control }: WorkoutTextFieldsProps): ReactElement {
  const title = useWatch({ control, name: 'title' });

  return (
    <View>
      <BorderlessField
        control={control}
        name="title"
        aria-label="Title"
        placeholder="Workout title"
        variant={getTitleVariant(title, 'largeTitle')}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.title}
      />
      <BorderlessField
        control={control}
        name="description"
        aria-label="Description"
        placeholder="Add a description"
        style={styles.description}
      />
    </View>
  );
}

function BorderlessField({ control, name, ...inputProps }: BorderlessFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <>
      <AppTextInput
        {...inputProps}
        ref={ref}
        multiline
        value={value}
        accessibilityHint={error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      <FieldMessage error={error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: sizes.touchTarget },
  description: {
    minHeight: sizes.touchTarget,
    maxHeight: sizes.touchTarget * 3,
    paddingVertical: spacing.sm,
    textAlignVertical: 'top',
  },
});
