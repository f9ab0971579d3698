import type { ReactElement, ReactNode } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/OverlayProvider';

interface TextSheetProps {
  title: string;
  /** The error of a field. The sheet stays open while it is set, because that text is unsaved. */
  error: string | undefined;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of fields that use `useAutosavedText`. */
export function TextSheet({ title, error, onClose, children }: TextSheetProps): ReactElement {
  const showToast = useToast();

  function requestClose(): void {
    if (error === undefined) {
      onClose();
    } else {
      showToast({ message: error, tone: 'error' });
    }
  }

  return (
    <BottomSheet
      title={title}
      onClose={requestClose}
      footer={<Button label="Done" onPress={requestClose} />}
    >
      {children}
    </BottomSheet>
  );
}
