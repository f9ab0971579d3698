import { minutesInDay } from 'date-fns/constants';
import * as v from 'valibot';

import { formatCount } from '../../../domain/numbers';
import { noteSchema, titleSchema } from '../../../domain/textSchemas';

export interface SessionFormValues {
  title: string;
  note: string;
  durationMinutes: string;
}

/** A session can have been left running for days, so `storedMinutes` is always accepted. */
export function createSessionFormSchema(
  storedMinutes: number,
): v.GenericSchema<SessionFormValues, SessionFormValues> {
  function isValidDuration(text: string): boolean {
    const minutes = /^\d+$/.test(text.trim()) ? Number(text) : 0;
    return minutes === storedMinutes || (minutes >= 1 && minutes <= minutesInDay);
  }

  return v.object({
    title: titleSchema,
    note: noteSchema,
    durationMinutes: v.pipe(
      v.string(),
      v.check(isValidDuration, `Enter between 1 and ${formatCount(minutesInDay)} minutes.`),
    ),
  });
}
