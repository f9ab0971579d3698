import { useState } from 'react';
import * as v from 'valibot';

/** Props for a TextField. */
interface AutosavedText {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** Holds the text of a field without a Save button, and passes each valid value to `onSave`. */
export function useAutosavedText(
  initialText: string,
  schema: v.GenericSchema<string, string>,
  onSave: (text: string) => void,
): AutosavedText {
  const [field, setField] = useState<{ value: string; error?: string }>({ value: initialText });

  function handleChangeText(text: string): void {
    const result = v.safeParse(schema, text);
    setField({ value: text, error: result.issues?.[0].message });
    if (result.success) onSave(result.output);
  }

  return { value: field.value, error: field.error, onChangeText: handleChangeText };
}
