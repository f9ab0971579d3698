import type { Session } from '../../../api/generated';
import type { ExerciseHistory } from '../../../domain/exerciseHistory';
import type { ExercisesById } from '../../../domain/exercises';
import { listFirstTimeExerciseIds } from '../../../domain/firstTimeExercises';
import { calculateWeeklyStreak } from '../../../domain/streaks';
import { calculateVolumeKg } from '../../../domain/totals';

export interface SessionAchievements {
  personalBestCount: number;
  firstTimeExerciseIds: string[];
  streakWeekCount: number;
  /** The volume above that of the previous session of the same workout, or 0. */
  volumeGainKg: number;
}

const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

function calculateVolumeGainKg(
  session: Session,
  sessions: readonly Session[],
  exercisesById: ExercisesById,
): number {
  const previousSession = sessions.find(
    ({ workoutId, startedAt }) => workoutId === session.workoutId && startedAt < session.startedAt,
  );
  if (session.workoutId === null || !previousSession) return 0;
  const gainKg =
    calculateVolumeKg(session.exercises, exercisesById) -
    calculateVolumeKg(previousSession.exercises, exercisesById);
  // A smaller gain would be displayed as 0.
  return gainKg >= 1 ? gainKg : 0;
}

/** `sessions` is newest first, and includes `session`. */
export function calculateAchievements(
  session: Session,
  sessions: readonly Session[],
  history: ExerciseHistory,
  exercisesById: ExercisesById,
): SessionAchievements {
  return {
    personalBestCount: session.personalBests.length,
    firstTimeExerciseIds: listFirstTimeExerciseIds(session, history),
    streakWeekCount: calculateWeeklyStreak(sessions, new Date(session.startedAt)),
    volumeGainKg: calculateVolumeGainKg(session, sessions, exercisesById),
  };
}

export function formatHeadline({ personalBestCount }: SessionAchievements): string {
  if (personalBestCount === 0) return 'Session complete';
  const countText = COUNT_WORDS[personalBestCount - 1] ?? personalBestCount;
  return `${countText} new ${personalBestCount === 1 ? 'record' : 'records'}`;
}
