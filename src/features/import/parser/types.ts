import type { ExerciseSummary, SetLog, WeightUnit } from '../../../api/generated';
import type { SetValues } from '../../../domain/sets';

/** Part of every derived id, so a value must never change. */
export type ImportSource = 'Strong' | 'Hevy' | 'FitNotes' | 'Knurl';

/** A wall-clock time, as the epoch milliseconds at which a clock in UTC shows it. */
export type LocalTime = number;

export interface RowMessage {
  lineNumber: number;
  reason: string;
}

export interface SessionFields {
  /** The id in the exporting app, if the format has one. */
  sourceId?: string;
  title: string;
  note: string;
  startTime: LocalTime;
  endTime: LocalTime;
  utcOffsetMinutes?: number;
}

export interface ExerciseFields extends Partial<
  Pick<ExerciseSummary, 'muscleGroup' | 'equipment' | 'measurementType'>
> {
  /** The id in the exporting app, if the format has one. */
  sourceId?: string;
  name: string;
}

/** The fields of one occurrence of an exercise in a session. */
interface EntryFields {
  /** Separates adjacent entries of the same exercise. */
  position?: number | null;
  note: string;
  restSec?: number | null;
  supersetGroup?: number | null;
}

interface SetFields extends SetValues, Pick<SetLog, 'setType' | 'rpe' | 'done'> {
  completionTime?: LocalTime;
}

export interface SetRow {
  kind: 'set';
  session: SessionFields;
  exercise: ExerciseFields;
  entry: EntryFields;
  set: SetFields;
}

export interface BodyWeightRow {
  kind: 'body_weight';
  time: LocalTime;
  weightKg: number;
  enteredUnit: WeightUnit;
}

export interface ParsedSet extends SetFields {
  lineNumber: number;
}

export interface ParsedEntry extends EntryFields {
  exerciseKey: string;
  /** Unique within the session, and the same in every export of it. */
  key: string;
  sets: ParsedSet[];
}

export interface ParsedSession extends SessionFields {
  /** Unique within the source app, and the same in every export of the session. */
  key: string;
  entries: ParsedEntry[];
}

export interface ParsedExercise extends ExerciseFields {
  key: string;
  /** The sets of every session. */
  sets: ParsedSet[];
}

/** Sessions and body weights are in chronological order. */
export interface ParsedFile {
  source: ImportSource;
  sessions: ParsedSession[];
  exercises: ParsedExercise[];
  bodyWeights: BodyWeightRow[];
  skippedRows: RowMessage[];
  /** Values that were changed or dropped in rows that are imported. */
  warnings: RowMessage[];
  /** True if a weight or distance has no unit in the file, and was read in `fallbackUnit`. */
  usesFallbackUnit: boolean;
}
