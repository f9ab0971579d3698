import { useState } from 'react';

import { useAppSelector } from '../store/hooks';
import type { RecordKind } from './localRecord';
import { selectLocalRecord } from './selectors';

/** Returns the server version that the record had when the calling editor opened. */
export function useBaseVersion(kind: RecordKind, id: string): number | null {
  const version = useAppSelector((state) => selectLocalRecord(state, kind, id)?.version ?? null);
  const [baseVersion] = useState(version);
  return baseVersion;
}
