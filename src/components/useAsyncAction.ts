import { useRef, useState } from 'react';

import { getErrorMessage } from '../api/errorMessages';
import { useToast } from './OverlayProvider';

/**
 * Wraps the handler of a button. The result ignores a press while `action` runs, and shows a
 * failure as a toast. The second value is true while `action` runs.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [(...actionArguments: Arguments) => Promise<void>, boolean] {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
