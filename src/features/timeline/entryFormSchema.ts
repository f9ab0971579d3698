import * as v from 'valibot';

import type { BodyEntry } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import type { ParseResult } from '../../domain/inputParsing';
import { noteSchema } from '../../domain/textSchemas';
import { parsePrefilledWeightInput, type StoredWeight } from '../../domain/weight';

/** The earliest date that the server accepts. */
const MIN_DATE: CalendarDate = '1900-01-01';

export interface EntryInput extends Pick<BodyEntry, 'date' | 'enteredUnit' | 'photoMediaId'> {
  weightText: string;
  note: string;
}

export type EntryValues = Pick<
  BodyEntry,
  'date' | 'weightKg' | 'enteredUnit' | 'photoMediaId' | 'note'
>;

function parseBodyWeight(input: EntryInput, stored: StoredWeight): ParseResult<StoredWeight> {
  const result = parsePrefilledWeightInput(input.weightText, input.enteredUnit, stored);
  if (result.ok && result.value.weightKg === 0) {
    return { ok: false, message: 'Enter a weight above 0.' };
  }
  if (result.ok && result.value.weightKg === null && input.photoMediaId === null) {
    return { ok: false, message: 'Enter your weight, or add a photo.' };
  }
  return result;
}

export function createEntryFormSchema(
  initialValues: EntryValues,
  today: CalendarDate,
): v.GenericSchema<EntryInput, EntryValues> {
  return v.pipe(
    v.object({
      date: v.pipe(
        v.string(),
        v.minValue(MIN_DATE, 'Choose a later date.'),
        // An entry that was added further east can be dated tomorrow.
        v.check(
          (date) => date <= today || date === initialValues.date,
          'Choose today or an earlier date.',
        ),
      ),
      weightText: v.string(),
      enteredUnit: v.picklist(['kg', 'lb']),
      photoMediaId: v.nullable(v.string()),
      note: noteSchema,
    }),
    v.rawTransform(({ dataset: { value: input }, addIssue, NEVER }) => {
      const { date, photoMediaId, note, weightText } = input;
      const weight = parseBodyWeight(input, initialValues);
      if (!weight.ok) {
        addIssue({
          message: weight.message,
          path: [{ type: 'unknown', origin: 'value', input, key: 'weightText', value: weightText }],
        });
        return NEVER;
      }
      return { date, ...weight.value, photoMediaId, note: note || null };
    }),
  );
}
