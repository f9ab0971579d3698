import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '../../../../components/FieldMessage';
import { SectionHeader } from '../../../../components/SectionHeader';
import { WeekdaySelector } from '../../../../components/WeekStrip';
import { spacing } from '../../../../theme';
import type { WorkoutFormValues } from '../../workoutSchema';

interface ScheduleFieldProps {
  control: Control<WorkoutFormValues>;
}

export function ScheduleField({ control }: ScheduleFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'scheduledWeekdays' }).field;
  return (
    <View style={styles.field}>
      <SectionHeader title="Schedule" detail="Optional" />
      <WeekdaySelector value={value} onChange={onChange} />
      <FieldMessage hint="These days are marked as planned in the Library, every week." />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, marginTop: spacing.lg },
});
