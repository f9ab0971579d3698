import { subDays } from 'date-fns/subDays';

import type { ExerciseSummary, PostDetail, SetLog, WeightUnit } from '../../api/generated';
import { groupDoneSetsByExercise, type ExerciseHistory } from '../../domain/exerciseHistory';
import type { ExercisesById } from '../../domain/exercises';
import { findBestSet } from '../../domain/progressMetric';
import { scaleWeight } from '../../domain/weightScaling';
import { planAddedExercise } from '../sessions/draft/prefill';
import type { PlannedExercise, PlannedSet } from '../sessions/draft/sessionPlan';

export const SCALING_PERIOD_DAYS = 90;

type PostedSession = Pick<PostDetail, 'exercises' | 'sessionExercises'>;

interface ViewerTraining {
  /** The viewer's equivalent of each posted exercise, by the id that the post uses. */
  matchingExercises: ExercisesById;
  history: ExerciseHistory;
  unit: WeightUnit;
  now: Date;
}

/**
 * Plans the posted sets, with each weight scaled by the viewer's recent best estimated max divided
 * by the author's best in the post. A set that cannot be scaled gets the viewer's previous values.
 */
export function planScaledExercises(
  session: PostedSession,
  viewer: ViewerTraining,
): PlannedExercise[] {
  const { matchingExercises, history, unit } = viewer;
  return session.sessionExercises.map(({ exerciseId, sets, restSec, supersetGroup }) => {
    const match = matchingExercises.get(exerciseId);
    if (match === undefined) {
      throw new Error(`matchingExercises has no entry for exercise ${exerciseId}`);
    }
    const viewerMaxKg = findViewerMaxKg(match, viewer);
    const authorMaxKg = findAuthorMaxKg(exerciseId, session);
    const ratio = viewerMaxKg === null || authorMaxKg === null ? null : viewerMaxKg / authorMaxKg;
    const previousSets = planAddedExercise(match.id, history.get(match.id) ?? [], unit, 0).sets;
    return {
      exerciseId: match.id,
      restSec,
      supersetGroup,
      sets: sets.map((set) => scaleSet(set, ratio, unit) ?? prefillSet(set, sets, previousSets)),
    };
  });
}

function findViewerMaxKg(exercise: ExerciseSummary, viewer: ViewerTraining): number | null {
  const periodStart = subDays(viewer.now, SCALING_PERIOD_DAYS).toISOString();
  const recentSets = (viewer.history.get(exercise.id) ?? [])
    .filter(({ session }) => session.startedAt >= periodStart)
    .flatMap(({ sets }) => sets);
  return findEstimatedMaxKg(exercise, recentSets);
}

function findAuthorMaxKg(exerciseId: string, session: PostedSession): number | null {
  return findEstimatedMaxKg(
    session.exercises.find(({ id }) => id === exerciseId),
    groupDoneSetsByExercise(session.sessionExercises).get(exerciseId) ?? [],
  );
}

function findEstimatedMaxKg(
  exercise: ExerciseSummary | undefined,
  sets: readonly SetLog[],
): number | null {
  if (exercise?.measurementType !== 'weight_reps') return null;
  return findBestSet(sets, 'estimated_max')?.value ?? null;
}

function scaleSet(set: SetLog, ratio: number | null, unit: WeightUnit): PlannedSet | null {
  if (ratio === null || set.weightKg === null) return null;
  const weightKg = scaleWeight(set.weightKg, ratio, unit);
  return weightKg === null ? null : { ...set, weightKg, enteredUnit: unit };
}

/**
 * Pairs warm-ups with warm-ups and working sets with working sets, by index. Without a previous
 * set, the posted reps, duration and distance apply, but never the author's weight.
 */
function prefillSet(
  set: SetLog,
  postedSets: readonly SetLog[],
  previousSets: readonly PlannedSet[],
): PlannedSet {
  const isSameKind = ({ setType }: PlannedSet): boolean =>
    (setType === 'warmup') === (set.setType === 'warmup');
  const candidates = previousSets.filter(isSameKind);
  const previousSet =
    candidates[postedSets.filter(isSameKind).indexOf(set)] ??
    candidates.filter(({ setType }) => setType !== 'drop').at(-1);
  return previousSet ? { ...previousSet, setType: set.setType } : { ...set, weightKg: null };
}
