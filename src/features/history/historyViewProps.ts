import type { WeightUnit } from '../../api/generated';
import type { ExercisesById } from '../../domain/exercises';

/** The props shared by the views of a training history, whether the viewer's or another user's. */
export interface HistoryViewProps {
  exercisesById: ExercisesById;
  unit: WeightUnit;
  /** The start of the current day, from `useToday`. */
  today: Date;
  /** Must be a stable reference, because list rows are memoized. */
  onOpenSession: (sessionId: string) => void;
  isRefreshing?: boolean;
  onRefresh?: () => void;
}
