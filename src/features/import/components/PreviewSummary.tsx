import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconLabel } from '../../../components/IconLabel';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatQuantity } from '../../../domain/numbers';
import { spacing } from '../../../theme';
import type { ImportChoicesState } from '../hooks/useImportChoices';
import type { ImportDraft } from '../importDraft';
import { formatDateRange, formatRecordCount } from '../importText';
import { getLocalDate } from '../parser/times';
import { OutliersRow } from './OutliersRow';
import { PlanStats } from './PlanStats';
import { RowMessagesRow } from './RowMessagesRow';

interface PreviewNoticesProps extends Omit<ImportChoicesState, 'showMatchMenu'> {
  draft: ImportDraft;
}

interface PreviewSummaryProps extends PreviewNoticesProps {
  fileName: string;
}

export function PreviewSummary({ fileName, ...noticeProps }: PreviewSummaryProps): ReactElement {
  const { draft, plan } = noticeProps;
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
        <AppText tone="secondary">
          {formatDateRange(times.map(getLocalDate)) || 'None of its rows can be imported'}
        </AppText>
        <IconLabel icon="document-text-outline" label={fileName} />
      </View>
      <PlanStats plan={plan} />
      <PreviewNotices {...noticeProps} />
      {plan.matches.length > 0 && <SectionHeader title="Exercises" detail="Tap one to change it" />}
    </View>
  );
}

function PreviewNotices({
  draft,
  plan,
  choices,
  updateChoices,
}: PreviewNoticesProps): ReactElement | null {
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
        <OutliersRow
          outliers={plan.outliers}
          confirmedLineNumbers={choices.confirmedLineNumbers}
          onChange={(confirmedLineNumbers) => updateChoices({ confirmedLineNumbers })}
        />
      )}
      {skippedRows.length > 0 && (
        <RowMessagesRow
          icon="remove-circle-outline"
          label={`${formatQuantity(skippedRows.length, 'row')} skipped`}
          messages={skippedRows}
        />
      )}
      {warnings.length > 0 && (
        <RowMessagesRow
          icon="cut-outline"
          label={`${formatQuantity(warnings.length, 'value')} adjusted`}
          messages={warnings}
        />
      )}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, paddingBottom: spacing.xs },
  headline: { gap: spacing.xs },
});
