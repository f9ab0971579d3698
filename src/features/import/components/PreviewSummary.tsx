import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconLabel } from '../../../components/IconLabel';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatCount, formatQuantity } from '../../../domain/numbers';
import { spacing } from '../../../theme';
import type { PreviewState } from '../hooks/useImportPreview';
import { formatDateRange, formatRecordCount } from '../importText';
import { getLocalDate } from '../parser/times';
import { PlanStats } from './PlanStats';
import type { PreviewSheetKind } from './PreviewSheet';

interface PreviewNoticesProps {
  preview: PreviewState;
  onOpenSheet: (kind: PreviewSheetKind) => void;
}

interface PreviewSummaryProps extends PreviewNoticesProps {
  fileName: string;
}

export function PreviewSummary({ fileName, ...noticeProps }: PreviewSummaryProps): ReactElement {
  const { draft, plan } = noticeProps.preview;
  const times = [
    ...draft.sessions.map(({ startTime }) => startTime),
    ...draft.bodyWeights.map(({ time }) => time),
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <AppText role="heading" variant="largeTitle">
          From {draft.source}
        </AppText>
        {times.length > 0 && (
          <AppText tone="secondary">{formatDateRange(times.map(getLocalDate))}</AppText>
        )}
        <IconLabel icon="document-text-outline" label={fileName} />
      </View>
      <PlanStats plan={plan} />
      <PreviewNotices {...noticeProps} />
      {plan.matches.length > 0 && <SectionHeader title="Exercises" detail="Tap one to change it" />}
    </View>
  );
}

function describeOutliers({ plan, choices }: PreviewState): string {
  const confirmedCount = plan.outliers.filter(({ lineNumber }) =>
    choices.confirmedLineNumbers.includes(lineNumber),
  ).length;
  return confirmedCount > 0
    ? `${formatCount(confirmedCount)} confirmed`
    : 'Left out unless confirmed';
}

function PreviewNotices({ preview, onOpenSheet }: PreviewNoticesProps): ReactElement | null {
  const { draft, plan, choices, updateChoices } = preview;
  const { skippedRows, warnings } = draft;
  const records = [...draft.sessions, ...draft.bodyWeights];
  const existingCount = records.filter(({ status }) => status === 'existing').length;
  const deletedCount = records.filter(({ status }) => status === 'deleted').length;
  const rowMessageCount = skippedRows.length + warnings.length;
  if (existingCount + deletedCount + plan.outliers.length + rowMessageCount === 0) {
    return null;
  }

  return (
    <SettingsCard>
      {existingCount > 0 && (
        <SettingsRow
          icon="checkmark-done"
          label={`${formatRecordCount(existingCount, draft)} already in Knurl`}
          description="Nothing is added twice or overwritten"
        />
      )}
      {deletedCount > 0 && (
        <SwitchRow
          icon="refresh"
          label={`Restore ${formatRecordCount(deletedCount, draft)} you deleted`}
          value={choices.shouldRestoreDeleted}
          onChange={(shouldRestoreDeleted) => updateChoices({ shouldRestoreDeleted })}
        />
      )}
      {plan.outliers.length > 0 && (
        <SettingsRow
          icon="warning-outline"
          label={formatQuantity(plan.outliers.length, 'possible typo')}
          description={describeOutliers(preview)}
          onPress={() => onOpenSheet('outliers')}
        />
      )}
      {skippedRows.length > 0 && (
        <SettingsRow
          icon="remove-circle-outline"
          label={`${formatQuantity(skippedRows.length, 'row')} skipped`}
          description="See which and why"
          onPress={() => onOpenSheet('skipped_rows')}
        />
      )}
      {warnings.length > 0 && (
        <SettingsRow
          icon="cut-outline"
          label={`${formatQuantity(warnings.length, 'value')} adjusted`}
          description="See what changed"
          onPress={() => onOpenSheet('warnings')}
        />
      )}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, paddingBottom: spacing.xs },
  headline: { gap: spacing.xs },
});
