import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { parseCalendarDate, toCalendarDate } from '../domain/dates';
import { useServices } from './ServicesContext';

/**
 * Returns the start of the current day. The reference is stable until the day changes, which is
 * checked on each render and when the app returns to the foreground.
 */
export function useToday(): Date {
  const { appState, getCurrentTime } = useServices();
  const subscribeToForeground = useCallback(
    (listener: () => void) => appState.onForeground(listener),
    [appState],
  );
  const date = useSyncExternalStore(subscribeToForeground, () => toCalendarDate(getCurrentTime()));
  return useMemo(() => parseCalendarDate(date), [date]);
}
