import type { FieldError, SyncRecord, VersionedRecord } from '../api/generated';

export type RecordKind = SyncRecord['kind'];

export type RecordData = { [Variant in SyncRecord as Variant['kind']]: Variant['data'] };

interface SyncMetadata {
  syncState: 'pending' | 'synced' | 'failed';
  /** The server version that this copy is based on, or null if it is based on none. */
  version: number | null;
  /** Identifies the latest local edit, or is 0 for a copy from the server. */
  mutationId: number;
  /** Why the server did not accept the latest local edit. */
  error: { code: string; fieldErrors: Pick<FieldError, 'field' | 'min' | 'max'>[] } | null;
}

/** A `SyncRecord` as the device stores it. */
export type LocalRecord<Kind extends RecordKind = RecordKind> = {
  [EachKind in Kind]: { kind: EachKind; data: RecordData[EachKind] } & SyncMetadata;
}[Kind];

export type RecordBase = Pick<SyncRecord['data'], 'id' | 'createdAt' | 'updatedAt' | 'deleted'>;

/** Returns the fields that every new record starts with. */
export function createRecordBase(id: string, creationTime: Date): RecordBase {
  const timestamp = creationTime.toISOString();
  return { id, createdAt: timestamp, updatedAt: timestamp, deleted: false };
}

export function createSyncedRecord({ record, version }: VersionedRecord): LocalRecord {
  return { ...record, syncState: 'synced', version, mutationId: 0, error: null };
}

/** Returns the `SyncRecord` within `record`, with `changes` applied to its data. */
export function copySyncRecord(record: SyncRecord, changes?: Partial<RecordBase>): SyncRecord {
  // TypeScript loses the relation between `kind` and `data` when a union member is rebuilt.
  return { kind: record.kind, data: { ...record.data, ...changes } } as SyncRecord;
}
