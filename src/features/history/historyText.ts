import type { ExerciseSummary, Session } from '../../api/generated';
import { formatDateWithWeekday, formatSessionTime, getSessionDate } from '../../domain/dates';

/** `exercise` is undefined if a session was pulled before the exercise that it references. */
export function getExerciseName(exercise: ExerciseSummary | undefined): string {
  return exercise?.name ?? 'Unknown exercise';
}

/** Formats the local start of `session`: "Friday 8 January · 18:05". */
export function formatSessionStart(session: Session, today: Date): string {
  return `${formatDateWithWeekday(getSessionDate(session), today)} · ${formatSessionTime(session)}`;
}
