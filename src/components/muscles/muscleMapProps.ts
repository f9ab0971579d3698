import type { MuscleGroup } from '../../api/generated';

export interface MuscleMapProps {
  primary: readonly MuscleGroup[];
  secondary?: readonly MuscleGroup[];
  /** The width and height of the front and back figures together. */
  size?: number;
}

export function formatMuscleMapLabel(primary: readonly MuscleGroup[]): string {
  const names = [...new Set(primary)].map((muscleGroup) => muscleGroup.replace('_', ' '));
  return `Muscles worked: ${names.join(', ') || 'none'}`;
}
