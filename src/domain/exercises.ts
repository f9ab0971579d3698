import type { Equipment, ExerciseSummary, MuscleGroup } from '../api/generated';

export type ExercisesById = ReadonlyMap<string, ExerciseSummary>;

export const MUSCLE_GROUP_LABELS: Record<MuscleGroup, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  quadriceps: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  calves: 'Calves',
  core: 'Core',
  lower_back: 'Lower back',
  traps: 'Traps',
  forearms: 'Forearms',
  adductors: 'Adductors',
  neck: 'Neck',
  full_body: 'Full body',
  cardio: 'Cardio',
};

/** Every muscle group in display order. The cast restores the key type that `Object.keys` erases. */
export const MUSCLE_GROUPS = Object.keys(MUSCLE_GROUP_LABELS) as readonly MuscleGroup[];

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  machine: 'Machine',
  smith_machine: 'Smith machine',
  cable: 'Cable',
  band: 'Band',
  bodyweight: 'Bodyweight',
  other: 'Other',
};
