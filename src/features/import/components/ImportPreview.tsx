import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { useImportChoices } from '../hooks/useImportChoices';
import type { ImportDraft } from '../importDraft';
import { countPlannedRecords, DEFAULT_CHOICES } from '../importPlan';
import { formatRecordCount } from '../importText';
import { runImport } from '../importThunks';
import { ExerciseMatchRow } from './ExerciseMatchRow';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { PreviewSummary } from './PreviewSummary';

interface ImportPreviewProps {
  fileName: string;
  draft: ImportDraft;
  onPickFile: () => void;
  onUndone: () => void;
}

/** Shows what `draft` would add, then the progress and the result of its import. */
export function ImportPreview({
  fileName,
  draft,
  onPickFile,
  onUndone,
}: ImportPreviewProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { showMatchMenu, ...choicesState } = useImportChoices(draft);
  const { plan, choices } = choicesState;
  const [savedCount, setSavedCount] = useState(0);
  const [importId, setImportId] = useState<string | null>(null);

  const [startImport, isImporting] = useAsyncAction(async () => {
    setSavedCount(0);
    const addSavedCount = (count: number): void => setSavedCount((total) => total + count);
    setImportId(await dispatch(runImport(plan, addSavedCount)));
    haptics.playSuccess();
  });
  useDiscardConfirmation(choices !== DEFAULT_CHOICES && !isImporting && importId === null);

  if (importId !== null) {
    return <ImportResult plan={plan} importId={importId} onUndone={onUndone} />;
  }
  if (isImporting) {
    return <ImportProgress plan={plan} savedCount={savedCount} />;
  }

  const recordCount = countPlannedRecords(plan);
  return (
    <>
      <FlatList
        data={plan.matches}
        keyExtractor={({ exercise }) => exercise.key}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<PreviewSummary fileName={fileName} draft={draft} {...choicesState} />}
        renderItem={({ item }) => (
          <ExerciseMatchRow match={item} onPress={() => showMatchMenu(item.exercise)} />
        )}
      />
      <ScreenFooter>
        {recordCount > 0 ? (
          <Button label={`Import ${formatRecordCount(recordCount, plan)}`} onPress={startImport} />
        ) : (
          <Button label="Choose another file" onPress={onPickFile} />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
