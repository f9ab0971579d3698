import { useEffect, useState } from 'react';
import * as v from 'valibot';

import { searchTextSchema } from '../../../domain/textSchemas';

const DEBOUNCE_DELAY_MS = 250;

interface SearchInput {
  inputText: string;
  setInputText: (text: string) => void;
  inputError: string | undefined;
  /** The last valid `inputText`, trimmed and debounced. */
  searchText: string;
  /** Sets `inputText` and `searchText` without the debounce delay. */
  submitText: (text: string) => void;
}

export function useSearchInput(): SearchInput {
  const [inputText, setInputText] = useState('');
  const [searchText, setSearchText] = useState('');
  const result = v.safeParse(searchTextSchema, inputText);
  const validText = result.success ? result.output : null;

  useEffect(() => {
    if (validText === null) {
      return;
    }
    const timeoutId = setTimeout(() => setSearchText(validText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [validText]);

  function submitText(text: string): void {
    setInputText(text);
    setSearchText(text);
  }

  return {
    inputText,
    setInputText,
    inputError: result.issues?.[0].message,
    searchText,
    submitText,
  };
}
