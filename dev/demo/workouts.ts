import { subWeeks } from 'date-fns';

import type { Workout, WorkoutItem } from '../../src/api/generated';
import type { ExercisesById } from '../../src/domain/exercises';
import { createSeededId } from './seeds';
import type { DemoLifter, WorkoutTemplate } from './types';
import { roundToAvailableWeight } from './weights';

export function generateWorkouts(
  lifter: DemoLifter,
  ownerId: string,
  exercisesById: ExercisesById,
  now: Date,
): Workout[] {
  const createdAt = subWeeks(now, lifter.historyWeekCount + 1).toISOString();
  return lifter.workouts.map((template) => ({
    id: createSeededId(lifter.loginName, template.title),
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ownerId,
    title: template.title,
    description: template.description ?? null,
    visibility: template.visibility ?? 'public',
    scheduledWeekdays: [template.weekday],
    items: generateItems(lifter, template, exercisesById),
    sourceWorkoutId: null,
    sourcePostId: null,
    sourceAuthorHandle: null,
    visibilityLocked: false,
    assignedById: null,
    assignedByName: null,
  }));
}

function generateItems(
  lifter: DemoLifter,
  template: WorkoutTemplate,
  exercisesById: ExercisesById,
): WorkoutItem[] {
  const { unit } = lifter.profile;
  return template.items.map((item, position) => {
    const exercise = [...exercisesById.values()].find(({ name }) => name === item.name);
    if (!exercise) {
      throw new Error(`The catalogue has no exercise named "${item.name}".`);
    }
    return {
      id: createSeededId(lifter.loginName, template.title, position),
      exerciseId: exercise.id,
      position,
      targetSets: item.sets,
      targetReps: item.reps ?? null,
      targetDurationSec: item.durationSec ?? null,
      targetWeightKg: item.weightKg
        ? roundToAvailableWeight(item.weightKg * lifter.strengthRatio, exercise.equipment, unit)
        : null,
      enteredUnit: unit,
      restSec: exercise.equipment === 'barbell' ? 180 : 90,
      note: item.note ?? null,
      supersetGroup: item.supersetGroup ?? null,
    };
  });
}
