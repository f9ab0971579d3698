import * as v from 'valibot';

import type { WeightUnit, WorkoutItem } from '../../api/generated';
import type { ParseResult } from '../../domain/inputParsing';
import { isWithinLimit, LIMITS } from '../../domain/limits';
import { parseRepsInput } from '../../domain/reps';
import { noteSchema } from '../../domain/textSchemas';
import { getDisplayWeight, parsePrefilledWeightInput } from '../../domain/weight';

export interface ItemFormValues {
  sets: string;
  reps: string;
  minutes: string;
  seconds: string;
  weight: string;
  restSec: number | null;
  note: string;
}

export function getItemFormValues(item: WorkoutItem, unit: WeightUnit): ItemFormValues {
  const { targetDurationSec: durationSec, targetWeightKg: weightKg } = item;
  return {
    sets: String(item.targetSets),
    reps: String(item.targetReps ?? ''),
    minutes: durationSec === null ? '' : String(Math.floor(durationSec / 60)),
    seconds: durationSec === null ? '' : String(durationSec % 60),
    weight: weightKg === null ? '' : String(getDisplayWeight(weightKg, item.enteredUnit, unit)),
    restSec: item.restSec,
    note: item.note ?? '',
  };
}

/** Returns a schema whose output is `item` with the form's values applied. */
export function createItemSchema(
  item: WorkoutItem,
  unit: WeightUnit,
): v.GenericSchema<ItemFormValues, WorkoutItem> {
  const storedWeight = { weightKg: item.targetWeightKg, enteredUnit: item.enteredUnit };
  return v.pipe(
    v.object({
      sets: createFieldSchema(parseSetCountInput),
      reps: createFieldSchema(parseRepsInput),
      minutes: createFieldSchema(parseDurationPart),
      seconds: createFieldSchema(parseDurationPart),
      weight: createFieldSchema((text) => parsePrefilledWeightInput(text, unit, storedWeight)),
      restSec: v.nullable(v.number()),
      note: noteSchema,
    }),
    v.forward(
      v.check(
        ({ minutes, seconds }) => {
          const durationSec = sumDurationParts(minutes, seconds);
          return durationSec === null || isWithinLimit(durationSec, LIMITS.durationSec);
        },
        `Enter a time between ${LIMITS.durationSec.min} second and ${LIMITS.durationSec.max / 3600} hours.`,
      ),
      ['minutes'],
    ),
    v.transform(({ sets, reps, minutes, seconds, weight, restSec, note }) => ({
      ...item,
      targetSets: sets,
      targetReps: reps,
      targetDurationSec: sumDurationParts(minutes, seconds),
      targetWeightKg: weight.weightKg,
      enteredUnit: weight.weightKg === null ? item.enteredUnit : weight.enteredUnit,
      restSec,
      note: note || null,
    })),
  );
}

function createFieldSchema<Value>(
  parseInput: (text: string) => ParseResult<Value>,
): v.GenericSchema<string, Value> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseInput(dataset.value);
      if (result.ok) {
        return result.value;
      }
      addIssue({ message: result.message });
      return NEVER;
    }),
  );
}

function parseSetCountInput(text: string): ParseResult<number> {
  const { min, max } = LIMITS.setsPerExercise;
  if (!/^\d+$/.test(text.trim()) || !isWithinLimit(Number(text), LIMITS.setsPerExercise)) {
    return { ok: false, message: `Enter between ${min} and ${max} sets.` };
  }
  return { ok: true, value: Number(text) };
}

/** Parses a number of minutes or seconds. Blank `text` parses to null. */
function parseDurationPart(text: string): ParseResult<number | null> {
  if (!/^\d*$/.test(text.trim())) {
    return { ok: false, message: 'Enter a whole number.' };
  }
  return { ok: true, value: text.trim() === '' ? null : Number(text) };
}

function sumDurationParts(minutes: number | null, seconds: number | null): number | null {
  return minutes === null && seconds === null ? null : (minutes ?? 0) * 60 + (seconds ?? 0);
}
