import { useState } from 'react';

import type { PhotoEntry } from '../selectors';

interface PhotoPair {
  left: PhotoEntry;
  right: PhotoEntry;
  selectLeft: (entryId: string) => void;
  selectRight: (entryId: string) => void;
}

/**
 * Selects two different photos of `entries`, which is newest first. Selecting the photo of the
 * other side swaps the sides. Returns null with fewer than two photos.
 */
export function usePhotoPair(
  entries: readonly PhotoEntry[],
  initialLeftId: string | undefined,
): PhotoPair | null {
  const [ids, setIds] = useState<{ left?: string; right?: string }>({ left: initialLeftId });
  const right = entries.find(({ id }) => id === ids.right) ?? entries[0];
  const otherEntries = entries.filter((entry) => entry !== right);
  const left = otherEntries.find(({ id }) => id === ids.left) ?? otherEntries.at(-1);
  if (!left || !right) {
    return null;
  }
  return {
    left,
    right,
    selectLeft: (id) => setIds({ left: id, right: id === right.id ? left.id : right.id }),
    selectRight: (id) => setIds({ left: id === left.id ? right.id : left.id, right: id }),
  };
}
