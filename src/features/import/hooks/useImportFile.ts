import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import type { WeightUnit } from '../../../api/generated';
import { useAsyncAction } from '../../../components/useAsyncAction';
import type { PickedDocument } from '../../../services/documents';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectWeightUnit } from '../../account/accountSlice';
import type { ImportDraft } from '../importDraft';
import { prepareImport } from '../importThunks';
import { ImportFileError } from '../parser/errors';

type FileState =
  | { status: 'none' }
  | { status: 'loading' }
  | { status: 'refused'; message: string }
  | { status: 'failed'; message: string; document: PickedDocument }
  | { status: 'needs_unit'; draft: ImportDraft; document: PickedDocument }
  | { status: 'loaded'; draft: ImportDraft; document: PickedDocument };

interface ImportFile {
  state: FileState;
  pickFile: () => void;
  /** `chosenUnit` is the user's answer for a file that states no unit. */
  loadFile: (document: PickedDocument, chosenUnit?: WeightUnit) => void;
  clearFile: () => void;
}

export function useImportFile(): ImportFile {
  const dispatch = useAppDispatch();
  const { documents } = useServices();
  const accountUnit = useAppSelector(selectWeightUnit);
  const [state, setState] = useState<FileState>({ status: 'none' });

  async function loadFile(document: PickedDocument, chosenUnit?: WeightUnit): Promise<void> {
    setState({ status: 'loading' });
    try {
      const draft = await dispatch(prepareImport(document, chosenUnit ?? accountUnit));
      const needsUnit = draft.usesFallbackUnit && chosenUnit === undefined;
      setState({ status: needsUnit ? 'needs_unit' : 'loaded', draft, document });
    } catch (error) {
      setState(
        error instanceof ImportFileError
          ? { status: 'refused', message: error.message }
          : { status: 'failed', message: getErrorMessage(error), document },
      );
    }
  }

  const [pickFile] = useAsyncAction(async () => {
    const document = await documents.pickDocument();
    if (document !== null) {
      await loadFile(document);
    }
  });

  return { state, pickFile, loadFile, clearFile: () => setState({ status: 'none' }) };
}
