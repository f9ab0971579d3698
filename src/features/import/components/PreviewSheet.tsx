import type { ReactElement } from 'react';

import { SettingsRow } from '../../../components/SettingsRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatSet } from '../../../domain/setText';
import type { PreviewState } from '../hooks/useImportPreview';
import type { OutlierSet } from '../importPlan';
import { formatShortDate } from '../importText';
import type { RowMessage } from '../parser/types';
import { ListSheet } from './ListSheet';

export type PreviewSheetKind = 'outliers' | 'skipped_rows' | 'warnings';

interface PreviewSheetProps {
  kind: PreviewSheetKind;
  preview: PreviewState;
  onClose: () => void;
}

function renderMessage({ lineNumber, reason }: RowMessage): ReactElement {
  return <SettingsRow label={`Line ${lineNumber}`} description={reason} />;
}

export function PreviewSheet({ kind, preview, onClose }: PreviewSheetProps): ReactElement {
  switch (kind) {
    case 'outliers':
      return (
        <ListSheet
          title="Possible typos"
          explanation="These sets are far above your others and would become records. Switch on the ones you really did; the rest are left out."
          items={preview.plan.outliers}
          renderRow={(set) => <OutlierRow set={set} preview={preview} />}
          onClose={onClose}
        />
      );
    case 'skipped_rows':
      return (
        <ListSheet
          title="Skipped rows"
          explanation="These rows won’t be imported. To keep one, fix it in the file before you import."
          items={preview.draft.skippedRows}
          renderRow={renderMessage}
          onClose={onClose}
        />
      );
    case 'warnings':
      return (
        <ListSheet
          title="Adjusted values"
          explanation="These rows are imported with a small change."
          items={preview.draft.warnings}
          renderRow={renderMessage}
          onClose={onClose}
        />
      );
  }
}

function OutlierRow({ set, preview }: { set: OutlierSet; preview: PreviewState }): ReactElement {
  const { confirmedLineNumbers } = preview.choices;
  const otherLineNumbers = confirmedLineNumbers.filter((number) => number !== set.lineNumber);
  return (
    <SwitchRow
      label={formatSet(set, set.exercise.measurementType, set.enteredUnit)}
      description={`${set.exercise.name}\n${formatShortDate(set.date)} · line ${set.lineNumber}`}
      value={confirmedLineNumbers.includes(set.lineNumber)}
      onChange={(isConfirmed) =>
        preview.updateChoices({
          confirmedLineNumbers: isConfirmed
            ? [...otherLineNumbers, set.lineNumber]
            : otherLineNumbers,
        })
      }
    />
  );
}
