import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Workout } from '../../../../api/generated';
import { FieldMessage } from '../../../../components/FieldMessage';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { SettingsCard } from '../../../../components/SettingsCard';
import { SettingsRow } from '../../../../components/SettingsRow';
import { SwitchRow } from '../../../../components/SwitchRow';
import { spacing } from '../../../../theme';
import { FollowerApprovalOffer } from '../../../sharing/components/FollowerApprovalOffer';
import { LOCKED_VISIBILITY_EXPLANATION, VISIBILITY_OPTIONS } from '../../visibilityOptions';
import type { WorkoutFormValues } from '../../workoutSchema';

export type VisibilityRules = Pick<Workout, 'visibilityLocked' | 'assignedById'>;

interface VisibilityFieldProps {
  control: Control<WorkoutFormValues>;
  rules: VisibilityRules;
}

export function VisibilityField({ control, rules }: VisibilityFieldProps): ReactElement {
  const { value: visibility, onChange: setVisibility } = useController({
    control,
    name: 'visibility',
  }).field;
  const { value: shouldShare, onChange: setShouldShare } = useController({
    control,
    name: 'shouldShare',
  }).field;

  if (rules.visibilityLocked) {
    return (
      <SettingsCard>
        <SettingsRow
          icon="lock-closed"
          label="Private"
          description={LOCKED_VISIBILITY_EXPLANATION}
        />
      </SettingsCard>
    );
  }

  const explanation =
    visibility === 'private' && rules.assignedById !== null
      ? 'Only you can see this workout, and the trainer who assigned it while you’re linked.'
      : VISIBILITY_OPTIONS[visibility].explanation;
  return (
    <View style={styles.field}>
      <SegmentedControl
        label="Visibility"
        options={Object.values(VISIBILITY_OPTIONS)}
        value={visibility}
        onChange={setVisibility}
      />
      <FieldMessage hint={explanation} />
      {visibility === 'followers' && <FollowerApprovalOffer />}
      {visibility !== 'private' && (
        <SwitchRow
          label="Write a post after saving"
          value={shouldShare}
          onChange={setShouldShare}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginBottom: spacing.sm },
});
