import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import { type Limit, LIMITS, TEXT_LIMITS } from '../../../domain/limits';
import { normalizeName } from '../../../domain/names';
import { formatCount } from '../../../domain/numbers';
import { ImportRowError } from './errors';
import { truncateText } from './text';
import type {
  BodyWeightRow,
  ExerciseFields,
  LocalTime,
  ParsedEntry,
  ParsedExercise,
  ParsedFile,
  ParsedSession,
  RowMessage,
  SessionFields,
  SetRow,
} from './types';

/** Omits seconds, letter case and punctuation, which can change in a spreadsheet. */
function getSessionKey({ startTime, sourceId, title }: SessionFields): string {
  return `${millisecondsToMinutes(startTime)}/${sourceId ?? normalizeName(title)}`;
}

function getExerciseKey({ sourceId, name }: ExerciseFields): string {
  return sourceId ?? name.toLowerCase();
}

function validateSetRow({ exercise, set }: SetRow): void {
  if (exercise.name === '') {
    throw new ImportRowError('No exercise name.');
  }
  if (set.done && set.reps === null && set.durationSec === null && set.distanceMeters === null) {
    throw new ImportRowError(`${exercise.name} has no reps, time or distance.`);
  }
}

function canContinueEntry(entry: ParsedEntry, row: SetRow): boolean {
  return (
    entry.exerciseKey === getExerciseKey(row.exercise) &&
    entry.position === row.entry.position &&
    entry.supersetGroup === row.entry.supersetGroup &&
    entry.sets.length < LIMITS.setsPerExercise.max
  );
}

/** Groups rows into sessions and exercises, within the limits that the server enforces. */
export class ParsedFileBuilder {
  private readonly sessions = new Map<string, ParsedSession>();
  private readonly exercises = new Map<string, ParsedExercise>();
  private readonly bodyWeights = new Map<LocalTime, BodyWeightRow>();
  private readonly warnings: RowMessage[] = [];

  /** Throws an `ImportRowError`, and adds nothing, if the row cannot be imported. */
  addRow(row: SetRow | BodyWeightRow, lineNumber: number): void {
    if (row.kind === 'set') {
      this.addSet(row, lineNumber);
    } else if (this.bodyWeights.has(row.time)) {
      throw new ImportRowError('An earlier row has a body weight for this day.');
    } else {
      this.bodyWeights.set(row.time, row);
    }
  }

  addWarning(lineNumber: number, reason: string): void {
    this.warnings.push({ lineNumber, reason });
  }

  getContent(): Pick<ParsedFile, 'sessions' | 'exercises' | 'bodyWeights' | 'warnings'> {
    return {
      sessions: [...this.sessions.values()].sort(
        (first, second) => first.startTime - second.startTime,
      ),
      exercises: [...this.exercises.values()],
      bodyWeights: [...this.bodyWeights.values()].sort((first, second) => first.time - second.time),
      warnings: this.warnings,
    };
  }

  private addSet(row: SetRow, lineNumber: number): void {
    validateSetRow(row);
    const session = this.upsertSession(row.session, lineNumber);
    const entry = this.upsertEntry(session, row);
    session.note = this.mergeNotes(session.note, row.session.note, lineNumber);
    entry.note = this.mergeNotes(entry.note, row.entry.note, lineNumber);

    const set = { lineNumber, ...row.set };
    entry.sets.push(set);
    this.upsertExercise(row.exercise, lineNumber).sets.push(set);
  }

  private upsertSession(fields: SessionFields, lineNumber: number): ParsedSession {
    const key = getSessionKey(fields);
    const session = this.sessions.get(key) ?? {
      ...fields,
      key,
      title: this.limitText(fields.title, 'title', TEXT_LIMITS.title, lineNumber),
      note: '',
      // A wall clock goes back when daylight saving ends.
      endTime: Math.max(fields.startTime, fields.endTime),
      entries: [],
    };
    this.sessions.set(key, session);
    return session;
  }

  private upsertEntry({ entries }: ParsedSession, row: SetRow): ParsedEntry {
    const lastEntry = entries.at(-1);
    if (lastEntry && canContinueEntry(lastEntry, row)) {
      return lastEntry;
    }
    if (entries.length === LIMITS.exercisesPerSession.max) {
      throw new ImportRowError(`Its session already has ${entries.length} exercises.`);
    }
    const exerciseKey = getExerciseKey(row.exercise);
    const key = `${entries.length}/${exerciseKey}`;
    const entry = { ...row.entry, key, exerciseKey, note: '', sets: [] };
    entries.push(entry);
    return entry;
  }

  private upsertExercise(fields: ExerciseFields, lineNumber: number): ParsedExercise {
    const key = getExerciseKey(fields);
    const exercise = this.exercises.get(key) ?? {
      ...fields,
      key,
      name: this.limitText(fields.name, 'exercise name', TEXT_LIMITS.exerciseName, lineNumber),
      sets: [],
    };
    this.exercises.set(key, exercise);
    return exercise;
  }

  /** A format either repeats one note in every row or has a note for each set. */
  private mergeNotes(note: string, rowNote: string, lineNumber: number): string {
    const storableNote = truncateText(rowNote, TEXT_LIMITS.note.max);
    if (rowNote === '' || `\n${note}\n`.includes(`\n${storableNote}\n`)) {
      return note;
    }
    const mergedNote = note === '' ? rowNote : `${note}\n${rowNote}`;
    return this.limitText(mergedNote, 'note', TEXT_LIMITS.note, lineNumber);
  }

  private limitText(text: string, label: string, { max }: Limit, lineNumber: number): string {
    const truncatedText = truncateText(text, max);
    if (truncatedText !== text) {
      this.addWarning(lineNumber, `The ${label} was shortened to ${formatCount(max)} characters.`);
    }
    return truncatedText;
  }
}
