import type { Stat } from '../../components/StatRow';
import { formatCount } from '../../domain/numbers';

/** An undefined `count` is unknown, and is displayed as a dash. */
export function createCountStat(count: number | undefined, singular: string, plural: string): Stat {
  return {
    label: count === 1 ? singular : plural,
    value: count === undefined ? '–' : formatCount(count),
  };
}
