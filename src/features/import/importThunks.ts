import type { Exercise, SyncRecord, WeightUnit } from '../../api/generated';
import { buildExerciseHistory } from '../../domain/exerciseHistory';
import { pruneExerciseHistory } from '../../domain/historyPruning';
import { detectSessionPersonalBests } from '../../domain/personalBests';
import type { PickedDocument } from '../../services/documents';
import type { AppThunk } from '../../store/types';
import { loadCompleteHistory } from '../../sync/completeHistory';
import { saveRecords } from '../../sync/editRecords';
import { selectRecordData, selectSessions } from '../../sync/selectors';
import { selectUserId } from '../account/accountSlice';
import { selectExercisesById } from '../exercises/catalogueSlice';
import { deriveImportId } from './derivedIds';
import { getTarget } from './exerciseTargets';
import { forEachBatch, mapInBatches } from './forEachBatch';
import { createImportDraft, type ImportDraft, selectRecordStatus } from './importDraft';
import type { ImportPlan } from './importPlan';
import {
  createBodyEntry,
  createCustomExercise,
  createSession,
  type RecordContext,
} from './importRecords';
import { ENCODING_REMEDY, ImportFileError } from './parser/errors';
import { checkImportFileSize, parseImportFile } from './parser/parseImportFile';

/** Receives the number of records that each write stored. */
type ProgressListener = (recordCount: number) => void;

const SESSION_BATCH_SIZE = 25;
/** Smaller, because each session is compared with the earlier sets of its exercises. */
const PERSONAL_BEST_BATCH_SIZE = 5;
const BODY_ENTRY_BATCH_SIZE = 200;

async function readDocumentText(document: PickedDocument): Promise<string> {
  checkImportFileSize(document.sizeBytes);
  try {
    return await document.readText();
  } catch (error) {
    throw new ImportFileError(`This file can’t be read as text. ${ENCODING_REMEDY}`, {
      cause: error,
    });
  }
}

/** Parses `document` and compares it with the user's complete history. Writes nothing. */
export function prepareImport(
  document: PickedDocument,
  fallbackUnit: WeightUnit,
): AppThunk<Promise<ImportDraft>> {
  return async (dispatch, getState, { services }) => {
    const text = await readDocumentText(document);
    const file = await parseImportFile(text, { fallbackUnit, now: services.getCurrentTime() });
    await dispatch(loadCompleteHistory());
    return createImportDraft(getState(), file);
  };
}

/**
 * Stores the records of `plan` that do not exist, and resolves to their `importId`. After a
 * failure or an interruption, running the same plan or file again adds the remaining records.
 */
export function runImport(
  plan: ImportPlan,
  onProgress: ProgressListener,
): AppThunk<Promise<string>> {
  // No pull can store a record between the check that it is absent and the write.
  return (dispatch, getState, { services, syncMutex }) =>
    syncMutex.runExclusive(async () => {
      const userId = selectUserId(getState());
      const recordIds = [...plan.sessions, ...plan.bodyWeights].map(({ id }) => id);
      const importId = deriveImportId(userId, recordIds);
      const context = { userId, importId, now: services.getCurrentTime(), targets: plan.targets };

      await dispatch(saveCustomExercises(plan, context));
      await dispatch(saveSessions(plan, context, onProgress));
      await dispatch(saveBodyEntries(plan, context, onProgress));
      return importId;
    });
}

/** Creates the custom exercises that `plan` uses, and restores those that are archived. */
function saveCustomExercises(plan: ImportPlan, context: RecordContext): AppThunk {
  return async (dispatch, getState) => {
    const entries = plan.sessions.flatMap((session) => session.entries);
    const targets = new Set(entries.map(({ exerciseKey }) => getTarget(plan.targets, exerciseKey)));
    const exercises = [...targets]
      .filter(({ isCustom }) => isCustom)
      .flatMap((target): Exercise[] => {
        const stored = selectRecordData(getState(), 'exercise', target.id);
        if (stored === undefined) {
          return [createCustomExercise(target, context)];
        }
        return stored.archived ? [{ ...stored, archived: false }] : [];
      });
    await dispatch(saveRecords(exercises.map((data) => ({ kind: 'exercise', data }))));
  };
}

function saveSessions(
  plan: ImportPlan,
  context: RecordContext,
  onProgress: ProgressListener,
): AppThunk {
  return async (dispatch, getState) => {
    const absentSessions = plan.sessions.filter(
      ({ id }) => selectRecordStatus(getState(), 'session', id) !== 'existing',
    );
    const sessions = await mapInBatches(absentSessions, SESSION_BATCH_SIZE, (session) =>
      createSession(session, context),
    );

    const exercisesById = selectExercisesById(getState());
    const history = pruneExerciseHistory(
      buildExerciseHistory([...selectSessions(getState()), ...sessions]),
    );
    await forEachBatch(sessions, SESSION_BATCH_SIZE, async (batch) => {
      const records = await mapInBatches(batch, PERSONAL_BEST_BATCH_SIZE, (session): SyncRecord => {
        const personalBests = detectSessionPersonalBests(session, history, exercisesById);
        return { kind: 'session', data: { ...session, personalBests } };
      });
      await dispatch(saveRecords(records));
      onProgress(records.length);
    });
  };
}

function saveBodyEntries(
  plan: ImportPlan,
  context: RecordContext,
  onProgress: ProgressListener,
): AppThunk {
  return async (dispatch, getState) => {
    const records = plan.bodyWeights
      .filter(({ id }) => selectRecordStatus(getState(), 'body_entry', id) !== 'existing')
      .map((row): SyncRecord => ({ kind: 'body_entry', data: createBodyEntry(row, context) }));
    await forEachBatch(records, BODY_ENTRY_BATCH_SIZE, async (batch) => {
      await dispatch(saveRecords(batch));
      onProgress(batch.length);
    });
  };
}
