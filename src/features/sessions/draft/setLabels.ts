import type { SetLog, SetType } from '../../../api/generated';
import { formatQuantity } from '../../../domain/numbers';
import { countWorkingSets } from '../../../domain/totals';
import { listSetLocations, type SessionDraft } from './sessionDraft';

export const SET_TYPE_OPTIONS: readonly { value: SetType; label: string }[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'warmup', label: 'Warm-up' },
  { value: 'drop', label: 'Drop' },
  { value: 'failure', label: 'Failure' },
];

/** Returns the number of the set at `index`, from 1. Warm-ups are numbered separately. */
export function getSetNumber(sets: readonly SetLog[], index: number): number {
  const isWarmup = sets[index]?.setType === 'warmup';
  return sets.slice(0, index + 1).filter((set) => (set.setType === 'warmup') === isWarmup).length;
}

/** Formats a name that is unique within an exercise: "Set 2" or "Warm-up 1". */
export function formatSetName(setType: SetType, setNumber: number): string {
  return `${setType === 'warmup' ? 'Warm-up' : 'Set'} ${setNumber}`;
}

/** Returns "3 of 17 sets" and its fraction. Like every set count, it omits warm-ups. */
export function getSetProgress(draft: SessionDraft): { text: string; fraction: number } {
  const totalCount = listSetLocations(draft).filter(({ set }) => set.setType !== 'warmup').length;
  if (totalCount === 0) return { text: '0 sets', fraction: 0 };
  const doneCount = countWorkingSets(draft.exercises);
  return {
    text: `${doneCount} of ${formatQuantity(totalCount, 'set')}`,
    fraction: doneCount / totalCount,
  };
}
