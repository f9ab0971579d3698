import type { Session, SetLog } from '../api/generated';
import type { LoggedExercise } from './sets';

/** One session of one exercise. */
export interface ExerciseHistoryEntry {
  session: Session;
  /** The done sets, warm-ups included, from every occurrence of the exercise in `session`. */
  sets: readonly SetLog[];
}

/** Entries by exercise id, newest first. An exercise without a done set has no key. */
export type ExerciseHistory = ReadonlyMap<string, readonly ExerciseHistoryEntry[]>;

export type SessionStart = Pick<Session, 'id' | 'startedAt'>;

interface SessionEntry extends ExerciseHistoryEntry {
  exerciseId: string;
}

/** Sessions are immutable, so a rebuild after one edit reuses the entries of all the others. */
const entryCache = new WeakMap<Session, SessionEntry[]>();

/** Timestamps have a fixed width and are in UTC, so string order is chronological order. */
function compareNewestFirst(first: Session, second: Session): number {
  if (first.startedAt === second.startedAt) return 0;
  return first.startedAt > second.startedAt ? -1 : 1;
}

export function groupDoneSetsByExercise(
  exercises: readonly LoggedExercise[],
): Map<string, SetLog[]> {
  const setsByExerciseId = new Map<string, SetLog[]>();
  for (const { exerciseId, sets } of exercises) {
    const doneSets = sets.filter((set) => set.done);
    if (doneSets.length === 0) continue;
    setsByExerciseId.set(
      exerciseId,
      setsByExerciseId.get(exerciseId)?.concat(doneSets) ?? doneSets,
    );
  }
  return setsByExerciseId;
}

function listSessionEntries(session: Session): SessionEntry[] {
  const cachedEntries = entryCache.get(session);
  if (cachedEntries) return cachedEntries;

  const entries: SessionEntry[] = [];
  groupDoneSetsByExercise(session.exercises).forEach((sets, exerciseId) => {
    entries.push({ exerciseId, session, sets });
  });
  entryCache.set(session, entries);
  return entries;
}

/** Indexes `sessions`, which may be in any order. Deleted sessions are skipped. */
export function buildExerciseHistory(sessions: readonly Session[]): ExerciseHistory {
  const history = new Map<string, ExerciseHistoryEntry[]>();
  for (const session of sessions.filter(({ deleted }) => !deleted).sort(compareNewestFirst)) {
    for (const entry of listSessionEntries(session)) {
      const entries = history.get(entry.exerciseId) ?? [];
      entries.push(entry);
      history.set(entry.exerciseId, entries);
    }
  }
  return history;
}

/**
 * Lists the entries that started before `session`, newest first. The stored copy of `session` is
 * excluded by id, because an edit may have changed its start.
 */
export function listEntriesBefore(
  history: ExerciseHistory,
  exerciseId: string,
  session: SessionStart,
): ExerciseHistoryEntry[] {
  return (history.get(exerciseId) ?? []).filter(
    (entry) => entry.session.startedAt < session.startedAt && entry.session.id !== session.id,
  );
}
