import { useRef } from 'react';

import { useServices } from '../services/ServicesContext';

interface IdempotencyKey {
  /** Returns the previous key if `content` is unchanged, so that a retry creates no duplicate. */
  getKey: (content: unknown) => string;
  /** Call after a success, so that the same content can be sent again as a new request. */
  resetKey: () => void;
}

export function useIdempotencyKey(): IdempotencyKey {
  const { generateId } = useServices();
  const lastRequestRef = useRef<{ contentJson: string; key: string } | null>(null);
  return {
    getKey(content) {
      const contentJson = JSON.stringify(content);
      if (lastRequestRef.current?.contentJson !== contentJson) {
        lastRequestRef.current = { contentJson, key: generateId() };
      }
      return lastRequestRef.current.key;
    },
    resetKey() {
      lastRequestRef.current = null;
    },
  };
}
