import type { ReactElement } from 'react';

import { AppText } from './AppText';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line below a form control: `error` if there is one, and otherwise `hint`. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (error) {
    return (
      <AppText role="alert" aria-live="polite" variant="label" tone="destructive">
        {error}
      </AppText>
    );
  }
  if (hint) {
    return (
      <AppText variant="caption" tone="secondary">
        {hint}
      </AppText>
    );
  }
  return null;
}
