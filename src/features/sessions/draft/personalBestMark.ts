import type { PersonalBest, PersonalBestKind } from '../../../api/generated';
import type { SetField } from './setFields';

/** The label on the input that a personal best was achieved with. */
export interface PersonalBestMark {
  field: SetField;
  text: string;
  hue: 'accent' | 'gain';
}

const MARKED_FIELDS: Record<PersonalBestKind, SetField> = {
  estimated_max: 'weight',
  weight: 'weight',
  assistance: 'weight',
  reps: 'reps',
  reps_at_weight: 'reps',
  duration: 'duration',
  distance: 'distance',
};

/** Returns one mark for the personal bests of a set: its gain in reps if it has one. */
export function getPersonalBestMark(
  personalBests: readonly PersonalBest[],
): PersonalBestMark | null {
  const repsBest = personalBests.find(({ kind }) => MARKED_FIELDS[kind] === 'reps');
  if (repsBest) {
    return { field: 'reps', text: `PR +${repsBest.value - repsBest.previousValue}`, hue: 'gain' };
  }
  const [firstBest] = personalBests;
  return firstBest ? { field: MARKED_FIELDS[firstBest.kind], text: 'NEW PR', hue: 'accent' } : null;
}
