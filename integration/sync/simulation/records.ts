import type { SyncRecord, Visibility } from '../../../src/api/generated';
import {
  buildBodyEntry,
  buildExercise,
  buildPost,
  buildSession,
  buildSessionExercise,
  buildWorkout,
  buildWorkoutItem,
  getCatalogueId,
} from '../../../src/testing/recordBuilders';
import { START_TIME_MS } from './environment';
import type { Random } from './Random';

/** From the narrowest audience to the widest. */
const VISIBILITIES: Visibility[] = ['private', 'followers', 'public'];

/** Returns a new record with the widest audience. It may refer to one of `existingRecords`. */
export function buildRandomRecord(random: Random, existingRecords: SyncRecord[]): SyncRecord {
  // A random creation time makes some records precede the record that they refer to.
  const createdAt = new Date(START_TIME_MS - random.drawInteger(1e9)).toISOString();
  const exercise = random.drawOptionalItem(
    existingRecords.filter(({ kind }) => kind === 'exercise'),
  );
  const exerciseId = exercise?.data.id ?? getCatalogueId('Bench Press');
  const items = [buildWorkoutItem({ exerciseId })];
  const exercises = [buildSessionExercise({ exerciseId })];
  const posts = existingRecords.flatMap(({ kind, data }): SyncRecord[] =>
    kind === 'workout' || kind === 'session'
      ? [
          {
            kind: 'post',
            data: buildPost({ createdAt, type: kind, refId: data.id, title: 'Push' }),
          },
        ]
      : [],
  );
  return random.drawItem<SyncRecord>([
    { kind: 'exercise', data: buildExercise({ createdAt }) },
    { kind: 'workout', data: buildWorkout({ createdAt, items, visibility: 'public' }) },
    { kind: 'session', data: buildSession({ createdAt, exercises }) },
    { kind: 'body_entry', data: buildBodyEntry({ createdAt, shared: true }) },
    ...posts,
  ]);
}

/** Each edit of text writes a unique label, which identifies its content wherever that ends up. */
export function getLabel(record: SyncRecord): string {
  return record.data.deleted
    ? `tombstone/${record.data.id}`
    : (getText(record) ?? '').replace(/!+$/, '');
}

/** Returns text that has `label` and exceeds the length limit of every field. */
export function createInvalidText(label: string): string {
  return label.padEnd(2001, '!');
}

function getText({ kind, data }: SyncRecord): string | null {
  switch (kind) {
    case 'exercise':
      return data.name;
    case 'workout':
    case 'session':
      return data.title;
    case 'body_entry':
      return data.note;
    case 'post':
      return data.caption;
  }
}

export function replaceText({ kind, data }: SyncRecord, text: string): SyncRecord {
  switch (kind) {
    case 'exercise':
      return { kind, data: { ...data, name: text } };
    case 'workout':
      return { kind, data: { ...data, title: text } };
    case 'session':
      return { kind, data: { ...data, title: text } };
    case 'body_entry':
      return { kind, data: { ...data, note: text } };
    case 'post':
      return { kind, data: { ...data, caption: text } };
  }
}

/** A higher rank is a wider audience, and 0 is the owner alone. */
export function getAudienceRank({ kind, data }: SyncRecord): number {
  if (data.deleted || kind === 'exercise' || kind === 'session') {
    return 0;
  }
  return kind === 'body_entry' ? Number(data.shared) : VISIBILITIES.indexOf(data.visibility);
}

/** Returns null for a record that has no audience of its own. */
export function narrowAudience({ kind, data }: SyncRecord): SyncRecord | null {
  if (kind === 'workout') {
    const visibility = data.visibility === 'public' ? 'followers' : 'private';
    return { kind, data: { ...data, visibility } };
  }
  if (kind === 'post' && data.type === 'session') {
    return { kind, data: { ...data, visibility: 'followers' } };
  }
  return kind === 'body_entry' ? { kind, data: { ...data, shared: false } } : null;
}
