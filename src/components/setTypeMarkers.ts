import type { SetType } from '../api/generated';
import type { Tone } from '../theme';

interface SetTypeMarker {
  name: string;
  /** Displayed instead of the set number. */
  letter?: string;
  tone: Tone;
}

export const SET_TYPE_MARKERS: Record<SetType, SetTypeMarker> = {
  normal: { name: 'Set', tone: 'secondary' },
  warmup: { name: 'Warm-up', letter: 'W', tone: 'streak' },
  drop: { name: 'Drop set', letter: 'D', tone: 'accent' },
  failure: { name: 'To failure', letter: 'F', tone: 'destructive' },
};
