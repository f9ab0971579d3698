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

function isDone(set: SetLog): boolean {
  return set.done;
}

export function groupDoneSetsByExercise(
  exercises: readonly LoggedExercise[],
): Map<string, readonly SetLog[]> {
  const setsByExerciseId = new Map<string, readonly SetLog[]>();
  for (const { exerciseId, sets } of exercises) {
    // The sets of a saved session are normally all done, and then need no copy.
    const doneSets = sets.every(isDone) ? sets : sets.filter(isDone);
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

/** Does in advance the part of `buildExerciseHistory` that depends on `session` alone. */
export function cacheSessionEntries(session: Session): void {
  listSessionEntries(session);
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

/** The stored copy of `session` is excluded by id, because an edit may have changed its start. */
function isEntryBefore(entry: ExerciseHistoryEntry, session: SessionStart): boolean {
  return entry.session.startedAt < session.startedAt && entry.session.id !== session.id;
}

/** Lists the entries of other sessions that started before `session`, newest first. */
export function listEntriesBefore(
  history: ExerciseHistory,
  exerciseId: string,
  session: SessionStart,
): ExerciseHistoryEntry[] {
  return (history.get(exerciseId) ?? []).filter((entry) => isEntryBefore(entry, session));
}

export function hasEntryBefore(
  history: ExerciseHistory,
  exerciseId: string,
  session: SessionStart,
): boolean {
  return (history.get(exerciseId) ?? []).some((entry) => isEntryBefore(entry, session));
}

/** Lists the sets of `entries` in order. V8's `flatMap` takes several times as long. */
export function listEntrySets(entries: readonly ExerciseHistoryEntry[]): SetLog[] {
  const sets: SetLog[] = [];
  for (const entry of entries) {
    sets.push(...entry.sets);
  }
  return sets;
}
