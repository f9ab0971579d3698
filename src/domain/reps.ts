import { parseDecimal, type ParseResult } from './inputParsing';
import { isWithinLimit, LIMITS } from './limits';
import { formatQuantity, roundToHalf } from './numbers';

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

/** Blank `text` parses to null. */
export function parseRpeInput(text: string): ParseResult<number | null> {
  if (text.trim() === '') return { ok: true, value: null };

  const rpe = parseDecimal(text);
  if (rpe === null || rpe !== roundToHalf(rpe) || !isWithinLimit(rpe, LIMITS.rpe)) {
    return {
      ok: false,
      message: `Enter an RPE between ${LIMITS.rpe.min} and ${LIMITS.rpe.max}, in steps of 0.5.`,
    };
  }
  return { ok: true, value: rpe };
}

export function formatRpe(rpe: number): string {
  return `RPE ${rpe}`;
}
