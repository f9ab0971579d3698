import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ToastOptions } from './OverlayContext';

const TIMEOUT_MS = 4000;
/** The timeout of an error, and of a toast with an action. */
const EXTENDED_TIMEOUT_MS = 7000;

/** Holds the visible toast. It announces each toast once, and clears it after its timeout. */
export function useToastState(): [ToastOptions | null, (options: ToastOptions | null) => void] {
  const [options, setOptions] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!options) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(options.message);
    const timeoutMs = options.action || options.tone === 'error' ? EXTENDED_TIMEOUT_MS : TIMEOUT_MS;
    const timeoutId = setTimeout(() => setOptions(null), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [options]);

  return [options, setOptions];
}
