import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { undoImport } from '../undoImport';

interface UndoImportButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'size' | 'variant'
> {
  importId: string;
  /** What the import added, such as "86 sessions". */
  recordCountText: string;
  onUndone?: () => void;
}

export function UndoImportButton({
  importId,
  recordCountText,
  onUndone,
  ...buttonProps
}: UndoImportButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const [startUndo, isUndoing] = useAsyncAction(async () => {
    await dispatch(undoImport(importId));
    showToast({ message: 'Import undone', tone: 'success' });
    onUndone?.();
  });

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: `This removes ${recordCountText} from all your devices. Anything you’ve edited since is kept, and you can import the file again.`,
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (isConfirmed) {
      await startUndo();
    }
  }

  return (
    <Button
      {...buttonProps}
      aria-label={`Undo import of ${recordCountText}`}
      isLoading={isUndoing}
      onPress={confirmUndo}
    />
  );
}
