import { addMinutes } from 'date-fns/addMinutes';
import Papa from 'papaparse';

import type { Session, SetLog } from '../../api/generated';
import type { ExercisesById } from '../../domain/exercises';
import { roundToDecimals } from '../../domain/numbers';
import { convertFromKg, convertToKg, getDisplayWeight } from '../../domain/weight';
import { getExerciseName } from '../history/historyText';
import {
  ESCAPED_TEXT_PATTERN,
  KNURL_COLUMNS,
  type KnurlColumn,
} from '../import/parser/formats/knurl';

type CsvRow = Record<KnurlColumn, string | number | null | undefined>;

/** Without it, Excel decodes the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const EXACT_DECIMAL_PLACES = 4;

/** Formats `timestamp` as a local ISO 8601 time, which a spreadsheet leaves as text. */
function formatLocalTime(timestamp: string, { utcOffsetMinutes }: Session): string {
  return addMinutes(timestamp, utcOffsetMinutes)
    .toISOString()
    .replace(/(\.000)?Z$/, '');
}

/** Returns the weight in its entered unit, with enough digits to restore the stored value. */
function getExportedWeight({ weightKg, enteredUnit }: SetLog): number | null {
  if (weightKg === null) {
    return null;
  }
  const displayWeight = getDisplayWeight(weightKg, enteredUnit, enteredUnit);
  return convertToKg(displayWeight, enteredUnit) === weightKg
    ? displayWeight
    : roundToDecimals(convertFromKg(weightKg, enteredUnit), EXACT_DECIMAL_PLACES);
}

function listSessionRows(session: Session, exercisesById: ExercisesById): CsvRow[] {
  const sessionCells = {
    sessionId: session.id,
    title: session.title,
    startTime: formatLocalTime(session.startedAt, session),
    endTime: formatLocalTime(session.endedAt, session),
    utcOffset: session.utcOffsetMinutes,
    sessionNote: session.note,
  };
  return session.exercises.flatMap((entry, entryIndex) => {
    const exercise = exercisesById.get(entry.exerciseId);
    return entry.sets.map((set, setIndex) => ({
      ...sessionCells,
      position: entryIndex + 1,
      exerciseId: entry.exerciseId,
      exercise: getExerciseName(exercise),
      muscleGroup: exercise?.muscleGroup,
      equipment: exercise?.equipment,
      measurementType: exercise?.measurementType,
      note: entry.note,
      restSec: entry.restSec,
      supersetGroup: entry.supersetGroup,
      setNumber: setIndex + 1,
      setType: set.setType,
      weight: getExportedWeight(set),
      weightUnit: set.enteredUnit,
      reps: set.reps,
      duration: set.durationSec,
      distance: set.distanceMeters,
      rpe: set.rpe,
      done: set.done ? 'yes' : 'no',
      completionTime: set.completedAt && formatLocalTime(set.completedAt, session),
    }));
  });
}

/** Returns a CSV file with one row for each set, in the order of `sessions`. */
export function formatSessionCsv(
  sessions: readonly Session[],
  exercisesById: ExercisesById,
): string {
  const header = Object.values(KNURL_COLUMNS).map(({ names }) => names[0]);
  // The cast restores the key type that `Object.keys` erases.
  const columns = Object.keys(KNURL_COLUMNS) as KnurlColumn[];
  const rows = sessions
    .flatMap((session) => listSessionRows(session, exercisesById))
    .map((row) => columns.map((column) => row[column]));
  return (
    BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: ESCAPED_TEXT_PATTERN })
  );
}
