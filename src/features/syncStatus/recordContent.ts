import type { SyncRecord, WeightUnit } from '../../api/generated';
import { formatDuration } from '../../domain/duration';
import { type ExercisesById, MUSCLE_GROUP_LABELS } from '../../domain/exercises';
import { formatSetList } from '../../domain/setText';
import { formatWeight } from '../../domain/weight';

/** Returns a record's content as lines of text, so that the user can compare two copies. */
export function listContentLines(
  record: SyncRecord,
  exercisesById: ExercisesById,
  unit: WeightUnit,
): string[] {
  if (record.data.deleted) {
    return ['Deleted'];
  }
  return listOptionalLines(record, exercisesById, unit).filter((line) => line !== null);
}

function listOptionalLines(
  { kind, data }: SyncRecord,
  exercisesById: ExercisesById,
  unit: WeightUnit,
): (string | null)[] {
  switch (kind) {
    case 'workout':
      return [
        data.title,
        data.description,
        ...data.items.map(({ exerciseId, targetSets, targetReps, targetDurationSec }) => {
          const target = targetReps ?? formatDuration(targetDurationSec ?? 0);
          return `${exercisesById.get(exerciseId)?.name ?? 'Exercise'}: ${targetSets} × ${target}`;
        }),
      ];
    case 'session':
      return [
        data.title,
        data.note,
        ...data.exercises.map(({ exerciseId, sets }) => {
          const exercise = exercisesById.get(exerciseId);
          return exercise
            ? `${exercise.name}: ${formatSetList(sets, exercise.measurementType, unit)}`
            : null;
        }),
      ];
    case 'exercise':
      return [data.name, MUSCLE_GROUP_LABELS[data.muscleGroup], data.archived ? 'Archived' : null];
    case 'body_entry':
      return [
        data.weightKg === null ? null : formatWeight(data.weightKg, data.enteredUnit, unit),
        data.photoMediaId === null ? null : 'With a photo',
        data.note,
      ];
    case 'post':
      return [data.title, data.caption ?? 'No caption'];
  }
}
