import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Visibility } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { FieldMessage } from '../../../components/FieldMessage';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { spacing } from '../../../theme';
import { VISIBILITY_OPTIONS } from '../../workouts/visibilityOptions';
import { FollowerApprovalOffer } from './FollowerApprovalOffer';

const FIELD_LABEL = 'Who can see this';

const AUDIENCE_OPTIONS = [VISIBILITY_OPTIONS.followers, VISIBILITY_OPTIONS.public];

interface FixedAudienceProps {
  visibility: Visibility;
  hint: string;
}

interface AudiencePickerProps extends FixedAudienceProps {
  onChange: (visibility: Visibility) => void;
}

/** No option is selected while `visibility` is `private`. */
export function AudiencePicker({ visibility, hint, onChange }: AudiencePickerProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="labelStrong" tone="secondary">
        {FIELD_LABEL}
      </AppText>
      <SegmentedControl
        label={FIELD_LABEL}
        options={AUDIENCE_OPTIONS}
        value={visibility}
        onChange={onChange}
      />
      <FieldMessage hint={hint} />
      {visibility === 'followers' && <FollowerApprovalOffer />}
    </View>
  );
}

export function FixedAudience({ visibility, hint }: FixedAudienceProps): ReactElement {
  const { icon, label } = VISIBILITY_OPTIONS[visibility];
  return (
    <SettingsCard title={FIELD_LABEL}>
      <SettingsRow icon={icon} label={label} description={hint} />
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
