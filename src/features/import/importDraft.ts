import { NIL as NIL_UUID } from 'uuid';

import type { ExerciseSummary } from '../../api/generated';
import type { RootState } from '../../store/types';
import { selectLocalRecord, selectRecordData } from '../../sync/selectors';
import { selectUserId } from '../account/accountSlice';
import { selectExercisesById } from '../exercises/catalogueSlice';
import { deriveBodyEntryId, deriveEntryId, deriveSessionId } from './derivedIds';
import type { ExerciseTargets } from './exerciseTargets';
import type { BodyWeightRow, ParsedFile, ParsedSession } from './parser/types';
import { selectExerciseMatcher } from './selectors';

/** The `importId` of a tombstone that Undo wrote. Any other tombstone is a deliberate deletion. */
export const UNDONE_IMPORT_ID = NIL_UUID;

type RecordStatus = 'new' | 'existing' | 'deleted';

export interface RecordIdentity {
  id: string;
  status: RecordStatus;
}

/** A parsed file, related to the user's records. */
export interface ImportDraft extends ParsedFile {
  sessions: (ParsedSession & RecordIdentity)[];
  bodyWeights: (BodyWeightRow & RecordIdentity)[];
  defaultTargets: ExerciseTargets;
}

export function selectRecordStatus(
  state: RootState,
  kind: 'session' | 'body_entry',
  id: string,
): RecordStatus {
  const data = selectLocalRecord(state, kind, id)?.data;
  if (data === undefined) {
    return 'new';
  }
  if (!data.deleted) {
    return 'existing';
  }
  return data.importId === UNDONE_IMPORT_ID ? 'new' : 'deleted';
}

function identifySessions(state: RootState, file: ParsedFile): ImportDraft['sessions'] {
  return file.sessions.map((session) => {
    // An export of this account carries the ids of its sessions.
    const ownSession = selectLocalRecord(state, 'session', session.sourceId ?? '');
    const id = ownSession?.data.id ?? deriveSessionId(selectUserId(state), file.source, session);
    return { ...session, id, status: selectRecordStatus(state, 'session', id) };
  });
}

function identifyBodyWeights(state: RootState, file: ParsedFile): ImportDraft['bodyWeights'] {
  return file.bodyWeights.map((bodyWeight) => {
    const id = deriveBodyEntryId(selectUserId(state), file.source, bodyWeight);
    return { ...bodyWeight, id, status: selectRecordStatus(state, 'body_entry', id) };
  });
}

/** Returns the exercise that the latest imported session of each name uses, on any device. */
function findEarlierTargets(state: RootState, sessions: ImportDraft['sessions']): ExerciseTargets {
  const targets = new Map<string, ExerciseSummary>();
  for (const session of sessions.filter(({ status }) => status === 'existing').reverse()) {
    const storedEntries = selectRecordData(state, 'session', session.id)?.exercises ?? [];
    for (const entry of session.entries.filter(({ exerciseKey }) => !targets.has(exerciseKey))) {
      const entryId = deriveEntryId(session.id, entry.key);
      const storedEntry = storedEntries.find(({ id }) => id === entryId);
      const exercise = storedEntry && selectExercisesById(state).get(storedEntry.exerciseId);
      if (exercise) {
        targets.set(entry.exerciseKey, exercise);
      }
    }
  }
  return targets;
}

export function createImportDraft(state: RootState, file: ParsedFile): ImportDraft {
  const sessions = identifySessions(state, file);
  const earlierTargets = findEarlierTargets(state, sessions);
  const matcher = selectExerciseMatcher(state);
  const defaultTargets = new Map(
    file.exercises.map((exercise) => [
      exercise.key,
      earlierTargets.get(exercise.key) ?? matcher.findTarget(exercise),
    ]),
  );
  return { ...file, sessions, bodyWeights: identifyBodyWeights(state, file), defaultTargets };
}
