import type { ExerciseHistoryEntry } from './exerciseHistory';

type Entries = readonly ExerciseHistoryEntry[];

function haveSameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * Caches the last result of `calculate` for each exercise. Any change to a session rebuilds every
 * list of entries, so the lists are compared item by item, and `options` by identity.
 */
export function memoizeByEntries<Options extends unknown[], Result>(
  calculate: (entries: Entries, ...options: Options) => Result,
): (entries: Entries, ...options: Options) => Result {
  // The oldest entry identifies the exercise, and is released with its user's store.
  const lastCalls = new WeakMap<
    ExerciseHistoryEntry,
    { entries: Entries; options: Options; result: Result }
  >();

  return (entries, ...options) => {
    const oldestEntry = entries.at(-1);
    if (!oldestEntry) return calculate(entries, ...options);

    const last = lastCalls.get(oldestEntry);
    if (last && haveSameItems(last.entries, entries) && haveSameItems(last.options, options)) {
      return last.result;
    }
    const result = calculate(entries, ...options);
    lastCalls.set(oldestEntry, { entries, options, result });
    return result;
  };
}
