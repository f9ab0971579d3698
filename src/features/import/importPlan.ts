import type { ExerciseSummary } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import type { ExerciseHistory } from '../../domain/exerciseHistory';
import { type ExerciseTargets, getTarget } from './exerciseTargets';
import type { ImportDraft, RecordIdentity } from './importDraft';
import { findOutlierSets } from './outliers';
import { getLocalDate } from './parser/times';
import type { ParsedExercise, ParsedSet } from './parser/types';

type DraftRecords = Pick<ImportDraft, 'sessions' | 'bodyWeights'>;
type DraftSession = ImportDraft['sessions'][number];
type SetsBySession = Map<DraftSession, ParsedSet[]>;

/** What the user changed in the preview. */
export interface ImportChoices {
  changedTargets: ExerciseTargets;
  /** The lines of the outliers that the user confirmed. The other outliers are not imported. */
  confirmedLineNumbers: readonly number[];
  shouldRestoreDeleted: boolean;
}

export const DEFAULT_CHOICES: ImportChoices = {
  changedTargets: new Map(),
  confirmedLineNumbers: [],
  shouldRestoreDeleted: false,
};

export interface OutlierSet extends ParsedSet {
  exercise: ExerciseSummary;
  date: CalendarDate;
}

export interface ExerciseMatch {
  exercise: ParsedExercise;
  target: ExerciseSummary;
  setCount: number;
}

/** What an import adds. */
export interface ImportPlan extends DraftRecords {
  targets: ExerciseTargets;
  /** Names without a catalogue match first, then by set count. */
  matches: ExerciseMatch[];
  outliers: OutlierSet[];
}

/** Returns the sets of each target exercise in each session, by exercise id. */
function groupSetsByTarget(
  sessions: readonly DraftSession[],
  targets: ExerciseTargets,
): Map<string, SetsBySession> {
  const groups = new Map<string, SetsBySession>();
  for (const session of sessions) {
    for (const { exerciseKey, sets } of session.entries) {
      const { id } = getTarget(targets, exerciseKey);
      const setsBySession: SetsBySession = groups.get(id) ?? new Map();
      setsBySession.set(session, setsBySession.get(session)?.concat(sets) ?? sets);
      groups.set(id, setsBySession);
    }
  }
  return groups;
}

function listOutliers(
  sessions: readonly DraftSession[],
  targets: ExerciseTargets,
  history: ExerciseHistory,
): OutlierSet[] {
  const groups = groupSetsByTarget(sessions, targets);
  const exercisesById = new Map([...targets.values()].map((exercise) => [exercise.id, exercise]));
  return [...exercisesById.values()].flatMap((exercise) => {
    const setsBySession: SetsBySession = groups.get(exercise.id) ?? new Map();
    const storedSets = (history.get(exercise.id) ?? []).flatMap((entry) => entry.sets);
    const outliers = new Set(
      findOutlierSets([...setsBySession.values()], storedSets, exercise.measurementType),
    );
    return [...setsBySession].flatMap(([{ startTime }, sets]) =>
      sets
        .filter((set) => outliers.has(set))
        .map((set) => ({ ...set, exercise, date: getLocalDate(startTime) })),
    );
  });
}

/** Also removes each entry and session that has no set left. */
function removeSets(
  sessions: readonly DraftSession[],
  lineNumbers: ReadonlySet<number>,
): DraftSession[] {
  return sessions.flatMap((session) => {
    const entries = session.entries.flatMap((entry) => {
      const sets = entry.sets.filter((set) => !lineNumbers.has(set.lineNumber));
      return sets.length > 0 ? [{ ...entry, sets }] : [];
    });
    return entries.length > 0 ? [{ ...session, entries }] : [];
  });
}

function listMatches(
  draft: ImportDraft,
  sessions: readonly DraftSession[],
  targets: ExerciseTargets,
): ExerciseMatch[] {
  const setCounts = new Map<string, number>();
  for (const { exerciseKey, sets } of sessions.flatMap((session) => session.entries)) {
    setCounts.set(exerciseKey, (setCounts.get(exerciseKey) ?? 0) + sets.length);
  }
  // Ranked by the default target, so that a row stays in position when the user changes it.
  const getRank = ({ exercise }: ExerciseMatch): number =>
    getTarget(draft.defaultTargets, exercise.key).isCustom ? 0 : 1;
  return draft.exercises
    .map((exercise) => ({
      exercise,
      target: getTarget(targets, exercise.key),
      setCount: setCounts.get(exercise.key) ?? 0,
    }))
    .filter(({ setCount }) => setCount > 0)
    .sort((first, second) => getRank(first) - getRank(second) || second.setCount - first.setCount);
}

export function createImportPlan(
  draft: ImportDraft,
  choices: ImportChoices,
  history: ExerciseHistory,
): ImportPlan {
  const isIncluded = ({ status }: RecordIdentity): boolean =>
    status === 'new' || (status === 'deleted' && choices.shouldRestoreDeleted);
  const sessions = draft.sessions.filter(isIncluded);
  const targets = new Map([...draft.defaultTargets, ...choices.changedTargets]);

  // The logger has already asked about each unusual set of a Knurl export.
  const outliers = draft.source === 'Knurl' ? [] : listOutliers(sessions, targets, history);
  const excludedLineNumbers = outliers
    .map(({ lineNumber }) => lineNumber)
    .filter((lineNumber) => !choices.confirmedLineNumbers.includes(lineNumber));

  return {
    sessions: removeSets(sessions, new Set(excludedLineNumbers)),
    bodyWeights: draft.bodyWeights.filter(isIncluded),
    targets,
    matches: listMatches(draft, sessions, targets),
    outliers,
  };
}

export function countRecords({ sessions, bodyWeights }: DraftRecords): number {
  return sessions.length + bodyWeights.length;
}
