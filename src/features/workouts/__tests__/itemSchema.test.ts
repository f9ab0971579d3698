import * as v from 'valibot';

import type { WeightUnit, WorkoutItem } from '../../../api/generated';
import { buildWorkoutItem } from '../../../testing/recordBuilders';
import { createItemSchema, getItemFormValues, type ItemFormValues } from '../itemSchema';

function parseChanges(
  changes: Partial<ItemFormValues>,
  unit: WeightUnit = 'kg',
  item: WorkoutItem = buildWorkoutItem(),
) {
  return v.safeParse(createItemSchema(item, unit), {
    ...getItemFormValues(item, unit),
    ...changes,
  });
}

test.each([
  [{ sets: '' }, 'Enter between 1 and 20 sets.'],
  [{ sets: '0' }, 'Enter between 1 and 20 sets.'],
  [{ sets: '21' }, 'Enter between 1 and 20 sets.'],
  [{ sets: '2.5' }, 'Enter between 1 and 20 sets.'],
  [{ reps: '0' }, 'Enter between 1 and 100 reps.'],
  [{ weight: '1000.5' }, 'Enter a weight between 0 and 1,000 kg.'],
  [{ minutes: '1.5' }, 'Enter a whole number.'],
  [{ minutes: '0', seconds: '0' }, 'Enter a time between 1 second and 24 hours.'],
  [{ minutes: '1440', seconds: '1' }, 'Enter a time between 1 second and 24 hours.'],
])('%j is rejected with "%s"', (changes, expectedMessage) => {
  expect(parseChanges(changes).issues?.map(({ message }) => message)).toEqual([expectedMessage]);
});

test('a note of 2,001 characters is rejected', () => {
  expect(parseChanges({ note: 'a'.repeat(2001) }).issues?.[0].message).toBe(
    'Use 2,000 characters or fewer.',
  );
});

test.each([
  [
    { sets: '20', reps: '100' },
    { targetSets: 20, targetReps: 100 },
  ],
  [{ reps: '' }, { targetReps: null }],
  [{ minutes: '1', seconds: '30' }, { targetDurationSec: 90 }],
  [{ seconds: '90' }, { targetDurationSec: 90 }],
  [{ note: '  ' }, { note: null }],
])('%j parses to %j', (changes, expected) => {
  expect(parseChanges(changes)).toMatchObject({ success: true, output: expected });
});

test('a weight typed in lb is stored in kg', () => {
  expect(parseChanges({ weight: '135' }, 'lb').output).toMatchObject({
    targetWeightKg: 61.235,
    enteredUnit: 'lb',
  });
});

test('an unchanged weight displayed in another unit keeps its stored value', () => {
  const item = buildWorkoutItem({ targetWeightKg: 61.25, enteredUnit: 'kg' });

  expect(parseChanges({ sets: '4' }, 'lb', item).output).toMatchObject({
    targetWeightKg: 61.25,
    enteredUnit: 'kg',
  });
});
