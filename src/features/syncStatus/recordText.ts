import type { PostType, SyncRecord } from '../../api/generated';
import { formatCalendarDate, getSessionDate } from '../../domain/dates';
import { formatCount, formatQuantity } from '../../domain/numbers';
import type { LocalRecord } from '../../sync/localRecord';

const POST_TITLES: Record<PostType, string> = {
  workout: 'Shared workout',
  session: 'Shared session',
  graph: 'Shared graph',
  timeline: 'Shared Timeline entry',
};

/** The user's words for the last segment of a `FieldError` path. */
const FIELD_LABELS: Record<string, string> = {
  title: 'The title',
  name: 'The name',
  description: 'The description',
  note: 'A note',
  caption: 'The caption',
  date: 'The date',
  items: 'The number of exercises',
  exercises: 'The number of exercises',
  sets: 'The number of sets',
  targetSets: 'The number of sets',
  reps: 'The number of reps',
  targetReps: 'The number of reps',
  weightKg: 'A weight in kg',
  targetWeightKg: 'A target weight in kg',
  visibility: 'The audience',
};

export function describeRecord(
  { kind, data }: SyncRecord,
  now: Date,
): { title: string; detail: string } {
  switch (kind) {
    case 'workout':
      return {
        title: data.title,
        detail: `Workout · ${formatQuantity(data.items.length, 'exercise')}`,
      };
    case 'session':
      return {
        title: data.title,
        detail: `Session · ${formatCalendarDate(getSessionDate(data), now)}`,
      };
    case 'exercise':
      return { title: data.name, detail: 'Custom exercise' };
    case 'body_entry':
      return { title: formatCalendarDate(data.date, now), detail: 'Timeline entry' };
    case 'post':
      return { title: data.title ?? POST_TITLES[data.type], detail: 'Post' };
  }
}

/** Returns why the server did not accept an edit, in the user's words. */
export function describeRejection(error: NonNullable<LocalRecord['error']>): string {
  if (error.code === 'missing_reference') {
    return 'It needs an exercise, workout or session that hasn’t synced.';
  }
  if (error.code === 'payload_too_large') {
    return 'It’s too large to sync. Shorten its notes or remove exercises.';
  }

  const [fieldError] = error.fieldErrors;
  const label = FIELD_LABELS[fieldError?.field.split('.').pop() ?? ''];
  if (fieldError === undefined || label === undefined) {
    return 'Knurl couldn’t accept this change.';
  }
  const { min, max } = fieldError;
  return max === null
    ? `${label} isn’t valid.`
    : `${label} is outside the limit of ${formatCount(min ?? 0)} to ${formatCount(max)}.`;
}
