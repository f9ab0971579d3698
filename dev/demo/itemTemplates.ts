import type { ItemTemplate } from './types';

export const PUSH_ITEMS: ItemTemplate[] = [
  { name: 'Bench Press', sets: 4, reps: 5, weightKg: 90, note: 'Pause the first rep.' },
  { name: 'Overhead Press', sets: 3, reps: 6, weightKg: 52.5 },
  { name: 'Incline Dumbbell Press', sets: 3, reps: 10, weightKg: 30 },
  { name: 'Lateral Raise', sets: 3, reps: 14, weightKg: 10, supersetGroup: 1 },
  { name: 'Triceps Pushdown', sets: 3, reps: 12, weightKg: 32.5, supersetGroup: 1 },
];

export const PULL_ITEMS: ItemTemplate[] = [
  { name: 'Deadlift', sets: 3, reps: 4, weightKg: 160 },
  { name: 'Pull Up', sets: 4, reps: 11 },
  { name: 'Barbell Row', sets: 3, reps: 8, weightKg: 75 },
  { name: 'Face Pull', sets: 3, reps: 15, weightKg: 22.5 },
  { name: 'Hammer Curl', sets: 3, reps: 10, weightKg: 16 },
];

export const LEG_ITEMS: ItemTemplate[] = [
  { name: 'Back Squat', sets: 4, reps: 5, weightKg: 125 },
  { name: 'Romanian Deadlift', sets: 3, reps: 8, weightKg: 105 },
  { name: 'Leg Press', sets: 3, reps: 12, weightKg: 190 },
  { name: 'Seated Leg Curl', sets: 3, reps: 12, weightKg: 50 },
  { name: 'Standing Calf Raise', sets: 3, reps: 14, weightKg: 80 },
  { name: 'Plank', sets: 2, durationSec: 90 },
];

export const UPPER_BODY_ITEMS: ItemTemplate[] = [
  { name: 'Incline Bench Press', sets: 4, reps: 8, weightKg: 70 },
  { name: 'Lat Pulldown', sets: 4, reps: 10, weightKg: 70 },
  { name: 'Dumbbell Shoulder Press', sets: 3, reps: 10, weightKg: 24 },
  { name: 'Seated Cable Row', sets: 3, reps: 12, weightKg: 65 },
  { name: 'Dumbbell Curl', sets: 3, reps: 12, weightKg: 14 },
];

export const HEAVY_SQUAT_ITEMS: ItemTemplate[] = [
  { name: 'Back Squat', sets: 5, reps: 3, weightKg: 135, note: 'Leave two reps in reserve.' },
  { name: 'Pause Squat', sets: 3, reps: 4, weightKg: 105 },
  { name: 'Deadlift', sets: 3, reps: 3, weightKg: 165 },
  { name: 'Hanging Leg Raise', sets: 3, reps: 12 },
];

export const HEAVY_BENCH_ITEMS: ItemTemplate[] = [
  { name: 'Bench Press', sets: 5, reps: 3, weightKg: 92.5 },
  { name: 'Close Grip Bench Press', sets: 3, reps: 6, weightKg: 75 },
  { name: 'Chest Supported Row', sets: 4, reps: 10, weightKg: 55 },
  { name: 'Skull Crusher', sets: 3, reps: 10, weightKg: 32.5 },
];

export const CHEST_ITEMS: ItemTemplate[] = [
  { name: 'Incline Dumbbell Press', sets: 4, reps: 10, weightKg: 32 },
  { name: 'Bench Press', sets: 3, reps: 8, weightKg: 80 },
  { name: 'Machine Chest Press', sets: 3, reps: 12, weightKg: 75 },
  { name: 'Cable Crossover', sets: 3, reps: 15, weightKg: 17.5, note: 'Hold the stretch.' },
  { name: 'Chest Dip', sets: 3, reps: 14 },
  { name: 'Rope Pushdown', sets: 3, reps: 15, weightKg: 25 },
  { name: 'Overhead Cable Extension', sets: 3, reps: 12, weightKg: 25 },
];

export const ARM_ITEMS: ItemTemplate[] = [
  { name: 'EZ Bar Curl', sets: 4, reps: 10, weightKg: 35, supersetGroup: 1 },
  { name: 'Skull Crusher', sets: 4, reps: 10, weightKg: 32.5, supersetGroup: 1 },
  { name: 'Incline Curl', sets: 3, reps: 12, weightKg: 12 },
  { name: 'Rope Pushdown', sets: 3, reps: 15, weightKg: 25 },
  { name: 'Cable Lateral Raise', sets: 4, reps: 15, weightKg: 7.5 },
];

export const GLUTE_ITEMS: ItemTemplate[] = [
  { name: 'Hip Thrust', sets: 4, reps: 8, weightKg: 170 },
  { name: 'Bulgarian Split Squat', sets: 3, reps: 10, weightKg: 24 },
  { name: 'Romanian Deadlift', sets: 3, reps: 10, weightKg: 100 },
  { name: 'Hip Abduction', sets: 3, reps: 15, weightKg: 75 },
  { name: 'Back Extension', sets: 3, reps: 15 },
];

export const SNATCH_ITEMS: ItemTemplate[] = [
  { name: 'Snatch', sets: 6, reps: 2, weightKg: 80, note: 'Reset between reps.' },
  { name: 'Snatch Pull', sets: 4, reps: 3, weightKg: 95 },
  { name: 'Overhead Squat', sets: 3, reps: 3, weightKg: 75 },
];

export const CLEAN_ITEMS: ItemTemplate[] = [
  { name: 'Clean and Jerk', sets: 5, reps: 2, weightKg: 100 },
  { name: 'Front Squat', sets: 4, reps: 3, weightKg: 115 },
  { name: 'Push Press', sets: 3, reps: 5, weightKg: 70 },
  { name: 'Pull Up', sets: 3, reps: 8 },
];

export const FULL_BODY_ITEMS: ItemTemplate[] = [
  { name: 'Back Squat', sets: 5, reps: 5, weightKg: 115 },
  { name: 'Bench Press', sets: 5, reps: 5, weightKg: 85 },
  { name: 'Barbell Row', sets: 5, reps: 5, weightKg: 75 },
];

export const BEGINNER_ITEMS: ItemTemplate[] = [
  { name: 'Goblet Squat', sets: 3, reps: 10, weightKg: 40 },
  { name: 'Dumbbell Bench Press', sets: 3, reps: 10, weightKg: 30 },
  { name: 'Assisted Pull Up', sets: 3, reps: 8, weightKg: 45 },
  { name: 'Dumbbell Romanian Deadlift', sets: 3, reps: 10, weightKg: 36 },
  { name: 'Plank', sets: 3, durationSec: 50 },
];
