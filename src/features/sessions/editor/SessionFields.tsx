import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '../../../components/DateTimeField';
import { FormTextField } from '../../../components/FormTextField';
import { SettingsCard } from '../../../components/SettingsCard';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import type { SessionFormValues } from './sessionFormSchema';

interface SessionFieldsProps {
  control: Control<SessionFormValues>;
  start: Date;
  startError: string | undefined;
  onChangeStart: (start: Date) => void;
}

export function SessionFields({
  control,
  start,
  startError,
  onChangeStart,
}: SessionFieldsProps): ReactElement {
  const { getCurrentTime } = useServices();
  return (
    <View style={styles.fields}>
      <FormTextField control={control} name="title" label="Title" />
      <SettingsCard>
        <DateTimeField
          label="Date"
          mode="date"
          value={start}
          maximumDate={getCurrentTime()}
          onChange={onChangeStart}
        />
        <DateTimeField
          label="Start time"
          mode="time"
          value={start}
          error={startError}
          onChange={onChangeStart}
        />
      </SettingsCard>
      <FormTextField
        control={control}
        name="durationMinutes"
        label="Duration"
        suffix="min"
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="note"
        label="Session note"
        placeholder="Sleep, energy, anything to remember"
        multiline
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingBottom: spacing.xl },
});
