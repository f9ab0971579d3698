import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { LabeledAction } from '../../../components/labeledAction';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { formatQuantity } from '../../../domain/numbers';
import { spacing } from '../../../theme';
import type { PreviewState } from '../hooks/useImportPreview';
import { countRecords } from '../importPlan';
import { formatRecordCount } from '../importText';
import { ExerciseMatchRow } from './ExerciseMatchRow';
import { PreviewSheet, type PreviewSheetKind } from './PreviewSheet';
import { PreviewSummary } from './PreviewSummary';

const EMPTY_STATES = {
  noNewRecords: { illustration: 'sync', title: 'Nothing new to import' },
  noValidRows: { illustration: 'error', title: 'No rows can be imported' },
} as const;

interface PreviewListProps {
  fileName: string;
  preview: PreviewState;
  onImport: () => void;
  onPickFile: () => void;
}

export function PreviewList({
  fileName,
  preview,
  onImport,
  onPickFile,
}: PreviewListProps): ReactElement {
  const { draft, plan, showMatchMenu } = preview;
  const [sheetKind, setSheetKind] = useState<PreviewSheetKind | null>(null);
  const [hasSeenOutliers, setHasSeenOutliers] = useState(false);
  const recordCount = countRecords(plan);
  const emptyState = EMPTY_STATES[countRecords(draft) > 0 ? 'noNewRecords' : 'noValidRows'];

  function openSheet(kind: PreviewSheetKind): void {
    setSheetKind(kind);
    setHasSeenOutliers(hasSeenOutliers || kind === 'outliers');
  }

  function getMainAction(): LabeledAction {
    // A later import does not add a set to an existing session, so none is left out unseen.
    if (plan.outliers.length > 0 && !hasSeenOutliers) {
      const label = `Check ${formatQuantity(plan.outliers.length, 'possible typo')}`;
      return { label, onPress: () => openSheet('outliers') };
    }
    return recordCount > 0
      ? { label: `Import ${formatRecordCount(recordCount, plan)}`, onPress: onImport }
      : { label: 'Choose another file', onPress: onPickFile };
  }

  return (
    <>
      <FlatList
        data={plan.matches}
        keyExtractor={({ exercise }) => exercise.key}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <PreviewSummary fileName={fileName} preview={preview} onOpenSheet={openSheet} />
        }
        ListEmptyComponent={recordCount === 0 ? <EmptyState {...emptyState} /> : null}
        renderItem={({ item }) => (
          <ExerciseMatchRow match={item} onPress={() => showMatchMenu(item.exercise)} />
        )}
      />
      <ScreenFooter>
        <Button {...getMainAction()} />
      </ScreenFooter>
      {sheetKind !== null && (
        <PreviewSheet kind={sheetKind} preview={preview} onClose={() => setSheetKind(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
