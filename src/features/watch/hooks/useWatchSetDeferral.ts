import { useEffect } from 'react';

import { useAppDispatch } from '../../../store/hooks';
import { editedSessionChanged } from '../watchSlice';

/** Leaves the late sets of a finished session on the watch while the caller is mounted. */
export function useWatchSetDeferral(sessionId: string): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(editedSessionChanged(sessionId));
    return () => {
      dispatch(editedSessionChanged(null));
    };
  }, [dispatch, sessionId]);
}
