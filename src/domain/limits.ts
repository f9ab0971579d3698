/** An inclusive range. */
export interface Limit {
  min: number;
  max: number;
}

/** Lengths of text fields, as counted by `getTextLength`. The server enforces the same limits. */
export const TEXT_LIMITS = {
  handle: { min: 3, max: 20 },
  displayName: { min: 1, max: 50 },
  gym: { min: 0, max: 80 },
  title: { min: 1, max: 60 },
  description: { min: 0, max: 2000 },
  note: { min: 0, max: 2000 },
  exerciseName: { min: 1, max: 80 },
  bio: { min: 1, max: 500 },
  comment: { min: 1, max: 500 },
  feedback: { min: 1, max: 500 },
  caption: { min: 0, max: 500 },
  search: { min: 0, max: 100 },
} as const satisfies Record<string, Limit>;

/** Ranges of numeric inputs and list sizes. */
export const LIMITS = {
  weightKg: { min: 0, max: 1000 },
  reps: { min: 1, max: 100 },
  rpe: { min: 1, max: 10 },
  durationSec: { min: 1, max: 86_400 },
  distanceMeters: { min: 1, max: 1_000_000 },
  restSec: { min: 0, max: 3600 },
  setsPerExercise: { min: 1, max: 20 },
  exercisesPerWorkout: { min: 1, max: 40 },
  exercisesPerSession: { min: 1, max: 100 },
} as const satisfies Record<string, Limit>;

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const FILE_LIMITS = {
  maxImagesPerExercise: 4,
  maxImageBytes: 10 * BYTES_PER_MEGABYTE,
  maxImageSidePixels: 4096,
  maxVideoBytes: 100 * BYTES_PER_MEGABYTE,
  maxVideoDurationSec: 60,
  maxImportBytes: 25 * BYTES_PER_MEGABYTE,
} as const;

export function isWithinLimit(value: number, limit: Limit): boolean {
  return value >= limit.min && value <= limit.max;
}

/** Like `String.prototype.trim`, but also trims U+0085, which is white space to the server. */
export function trimText(text: string): string {
  return text.replace(/^[\s\u0085]+|[\s\u0085]+$/g, '');
}

/** Returns the number of Unicode code points in `text` after trimming. */
export function getTextLength(text: string): number {
  return Array.from(trimText(text)).length;
}
