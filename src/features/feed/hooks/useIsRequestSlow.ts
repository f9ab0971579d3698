import { useEffect, useState } from 'react';

const SLOW_REQUEST_THRESHOLD_MS = 3_000;

/** Returns true once `isPending` has stayed true for longer than the threshold. */
export function useIsRequestSlow(isPending: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending]);
  return isSlow;
}
