import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { parseISO } from 'date-fns/parseISO';

import type {
  BodyEntry,
  Exercise,
  ExerciseSummary,
  Session,
  SessionExercise,
} from '../../api/generated';
import { getUtcOffsetMinutes } from '../../domain/dates';
import { calculateSetEstimatedMax } from '../../domain/estimatedMax';
import { normalizeSupersets } from '../../domain/supersets';
import { createRecordBase } from '../../sync/localRecord';
import { deriveEntryId, deriveSetId } from './derivedIds';
import { type ExerciseTargets, getTarget } from './exerciseTargets';
import type { ImportPlan } from './importPlan';
import { getLocalDate } from './parser/times';
import type { LocalTime, ParsedEntry } from './parser/types';

export interface RecordContext {
  userId: string;
  importId: string;
  now: Date;
  targets: ExerciseTargets;
}

const DEFAULT_TITLE = 'Workout';

/** Returns the offset of the device's time zone when its clock showed `time`. */
function getDeviceOffsetMinutes(time: LocalTime): number {
  const deviceTime = parseISO(new Date(time).toISOString().replace('Z', ''));
  return Math.round(getUtcOffsetMinutes(deviceTime));
}

function convertToTimestamp(time: LocalTime, utcOffsetMinutes: number): string {
  return new Date(time - minutesToMilliseconds(utcOffsetMinutes)).toISOString();
}

function createSessionExercise(
  id: string,
  entry: ParsedEntry,
  exercise: ExerciseSummary,
  utcOffsetMinutes: number,
): SessionExercise {
  return {
    id,
    exerciseId: exercise.id,
    note: entry.note || null,
    restSec: entry.restSec ?? null,
    supersetGroup: entry.supersetGroup ?? null,
    sets: entry.sets.map(({ lineNumber: _lineNumber, completionTime, ...values }, index) => ({
      ...values,
      id: deriveSetId(id, index),
      index,
      estMaxKg: calculateSetEstimatedMax(values, exercise.measurementType),
      completedAt:
        completionTime === undefined ? null : convertToTimestamp(completionTime, utcOffsetMinutes),
    })),
  };
}

/** The personal bests are left empty, because they depend on every other session. */
export function createSession(
  session: ImportPlan['sessions'][number],
  { userId, importId, now, targets }: RecordContext,
): Session {
  const utcOffsetMinutes = session.utcOffsetMinutes ?? getDeviceOffsetMinutes(session.startTime);
  const exercises = session.entries.map((entry) =>
    createSessionExercise(
      deriveEntryId(session.id, entry.key),
      entry,
      getTarget(targets, entry.exerciseKey),
      utcOffsetMinutes,
    ),
  );
  return {
    ...createRecordBase(session.id, now),
    userId,
    importId,
    workoutId: null,
    title: session.title || DEFAULT_TITLE,
    note: session.note || null,
    startedAt: convertToTimestamp(session.startTime, utcOffsetMinutes),
    endedAt: convertToTimestamp(session.endTime, utcOffsetMinutes),
    utcOffsetMinutes,
    exercises: normalizeSupersets(exercises),
    personalBests: [],
  };
}

export function createBodyEntry(
  { id, time, weightKg, enteredUnit }: ImportPlan['bodyWeights'][number],
  { userId, importId, now }: RecordContext,
): BodyEntry {
  return {
    ...createRecordBase(id, now),
    userId,
    importId,
    date: getLocalDate(time),
    weightKg,
    enteredUnit,
    photoMediaId: null,
    note: null,
    shared: false,
  };
}

export function createCustomExercise(
  summary: ExerciseSummary,
  { userId, now }: RecordContext,
): Exercise {
  return {
    ...summary,
    ...createRecordBase(summary.id, now),
    ownerId: userId,
    sourceExerciseId: null,
    archived: false,
  };
}
