import { type ReactElement, useState } from 'react';

import { useAsyncAction } from '../../../components/useAsyncAction';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { useImportPreview } from '../hooks/useImportPreview';
import type { ImportDraft } from '../importDraft';
import { DEFAULT_CHOICES } from '../importPlan';
import { runImport } from '../importThunks';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { PreviewList } from './PreviewList';

interface ImportReviewProps {
  fileName: string;
  draft: ImportDraft;
  onPickFile: () => void;
  onUndone: () => void;
}

/** Shows what `draft` would add, then the progress and the result of its import. */
export function ImportReview({
  fileName,
  draft,
  onPickFile,
  onUndone,
}: ImportReviewProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const preview = useImportPreview(draft);
  const { plan, choices } = preview;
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

  return (
    <PreviewList
      fileName={fileName}
      preview={preview}
      onImport={startImport}
      onPickFile={onPickFile}
    />
  );
}
