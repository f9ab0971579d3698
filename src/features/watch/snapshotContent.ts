import { createSelector } from '@reduxjs/toolkit';

import type { Account, Session } from '../../api/generated';
import { formatDateWithWeekday, getSessionDate } from '../../domain/dates';
import type { ExercisesById } from '../../domain/exercises';
import { LIMITS } from '../../domain/limits';
import { formatSetList } from '../../domain/setText';
import type { RootState } from '../../store/types';
import { selectSessions } from '../../sync/selectors';
import { selectHistoryStatus } from '../../sync/syncSlice';
import { selectAccount } from '../account/accountSlice';
import { selectExercisesById } from '../exercises/catalogueSlice';
import { getExerciseName } from '../history/historyText';
import { selectActiveSession, type ActiveSession } from '../sessions/activeSessionSlice';
import { getMeasurementType } from '../sessions/draft/setFields';
import type {
  Acknowledgement,
  LastSession,
  SnapshotExercise,
  SnapshotSession,
  SnapshotUser,
} from './protocol';
import { selectAcknowledgements } from './watchSlice';

/** WatchConnectivity refuses a message above about 64 KB. This length holds about 250 sets. */
const MAX_EXERCISES_JSON_LENGTH = 40_000;

interface SnapshotSource {
  account: Account;
  exercisesById: ExercisesById;
  lastSession: Session | undefined;
  activeSession: ActiveSession | null;
  acknowledgements: Acknowledgement[];
}

/** The state that a snapshot depends on, or null while the last session is being read. */
export const selectSnapshotSource = createSelector(
  [
    (state: RootState) => selectAccount(state),
    (state: RootState) => selectExercisesById(state),
    (state: RootState) => selectSessions(state)[0],
    (state: RootState) => selectActiveSession(state),
    (state: RootState) => selectAcknowledgements(state),
    (state: RootState) => selectHistoryStatus(state),
  ],
  (
    account,
    exercisesById,
    lastSession,
    activeSession,
    acknowledgements,
    historyStatus,
  ): SnapshotSource | null => {
    if (lastSession === undefined && historyStatus === 'loading') return null;
    return { account, exercisesById, lastSession, activeSession, acknowledgements };
  },
);

export function createSnapshotUser(source: SnapshotSource, now: Date): SnapshotUser {
  const { account, lastSession, activeSession, acknowledgements } = source;
  return {
    id: account.id,
    unit: account.unit,
    lastSession: lastSession ? describeLastSession(lastSession, source, now) : null,
    activeSession: activeSession && describeActiveSession(activeSession, source),
    acknowledgements,
  };
}

function describeLastSession(
  session: Session,
  { account, exercisesById }: SnapshotSource,
  now: Date,
): LastSession {
  return {
    title: session.title,
    dateText: formatDateWithWeekday(getSessionDate(session), now),
    exercises: session.exercises.slice(0, LIMITS.exercisesPerWorkout.max).map((exercise) => ({
      name: getExerciseName(exercisesById.get(exercise.exerciseId)),
      setsText: formatSetList(
        exercise.sets.filter((set) => set.done),
        getMeasurementType(exercise, exercisesById),
        account.unit,
      ),
    })),
  };
}

function describeActiveSession(
  { draft, rest }: ActiveSession,
  { account, exercisesById }: SnapshotSource,
): SnapshotSession {
  const exercises = draft.exercises.map((exercise) => ({
    id: exercise.id,
    exerciseId: exercise.exerciseId,
    name: getExerciseName(exercisesById.get(exercise.exerciseId)),
    measurementType: getMeasurementType(exercise, exercisesById),
    restSec: exercise.restSec ?? account.defaultRestSec,
    supersetGroup: exercise.supersetGroup,
    sets: exercise.sets.map(({ id, setType, weightKg, enteredUnit, reps, completedAt }) => ({
      id,
      setType,
      weightKg,
      enteredUnit,
      reps,
      completedAt,
    })),
  }));
  return {
    id: draft.id,
    title: draft.title,
    restEndsAt: rest?.endsAt ?? null,
    exercises: limitExercises(exercises),
  };
}

/** Omits finished exercises, and then the last ones, until the others fit in a message. */
function limitExercises(exercises: SnapshotExercise[]): SnapshotExercise[] {
  const isFinished = ({ sets }: SnapshotExercise): boolean =>
    sets.every((set) => set.completedAt !== null);
  const exercisesByPriority = [
    ...exercises.filter((exercise) => !isFinished(exercise)),
    ...exercises.filter(isFinished).reverse(),
  ];

  const includedExercises = new Set<SnapshotExercise>();
  let jsonLength = 0;
  for (const exercise of exercisesByPriority) {
    jsonLength += JSON.stringify(exercise).length;
    if (jsonLength > MAX_EXERCISES_JSON_LENGTH) break;
    includedExercises.add(exercise);
  }
  return exercises.filter((exercise) => includedExercises.has(exercise));
}
