import { parseDecimal, type ParseResult } from './inputParsing';
import { isWithinLimit, LIMITS } from './limits';
import { formatQuantity } from './numbers';

/** Blank `text` parses to null. */
export function parseRepsInput(text: string): ParseResult<number | null> {
  if (text.trim() === '') return { ok: true, value: null };

  const reps = parseDecimal(text);
  if (reps === null || !Number.isInteger(reps) || !isWithinLimit(reps, LIMITS.reps)) {
    return { ok: false, message: `Enter between ${LIMITS.reps.min} and ${LIMITS.reps.max} reps.` };
  }
  return { ok: true, value: reps };
}

export function formatReps(reps: number): string {
  return formatQuantity(reps, 'rep');
}

export function formatRpe(rpe: number): string {
  return `RPE ${rpe}`;
}
