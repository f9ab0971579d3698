import * as v from 'valibot';

import { createEntryFormSchema, type EntryInput, type EntryValues } from '../entryFormSchema';

const TODAY = '2027-01-08';

function parseInput(input: Partial<EntryInput>, initialValues: Partial<EntryValues> = {}) {
  const commonValues = { date: TODAY, enteredUnit: 'kg', photoMediaId: null } as const;
  const schema = createEntryFormSchema(
    { ...commonValues, weightKg: null, note: null, ...initialValues },
    TODAY,
  );
  return v.parse(schema, { ...commonValues, weightText: '80', note: '', ...input });
}

test.each(['42,5', '42.5', ' 42.50 '])('the weight %p is 42.5 kg', (weightText) => {
  expect(parseInput({ weightText }).weightKg).toBe(42.5);
});

test('180 lb is stored as 81.6466 kg', () => {
  expect(parseInput({ weightText: '180', enteredUnit: 'lb' })).toMatchObject({
    weightKg: 81.6466,
    enteredUnit: 'lb',
  });
});

test('an unchanged weight keeps its stored precision', () => {
  expect(parseInput({ weightText: '81.65' }, { weightKg: 81.6466 }).weightKg).toBe(81.6466);
});

test.each([
  ['', 'Enter your weight, or add a photo.'],
  ['0', 'Enter a weight above 0.'],
  ['1000.5', 'Enter a weight between 0 and 1,000 kg.'],
  ['heavy', 'Enter a weight between 0 and 1,000 kg.'],
])('the weight %p is rejected', (weightText, expectedMessage) => {
  expect(() => parseInput({ weightText })).toThrow(expectedMessage);
});

test('an entry with a photo needs no weight', () => {
  expect(parseInput({ weightText: '', photoMediaId: 'photo-1' }).weightKg).toBeNull();
});

test('a blank note is stored as null', () => {
  expect(parseInput({ note: '  ' }).note).toBeNull();
});

test('a future date is rejected', () => {
  expect(() => parseInput({ date: '2027-01-09' })).toThrow('Choose today or an earlier date.');
});

test('a future date is accepted if the entry already has it', () => {
  expect(parseInput({ date: '2027-01-09' }, { date: '2027-01-09' }).date).toBe('2027-01-09');
});

test('a date before 1900 is rejected', () => {
  expect(() => parseInput({ date: '1899-12-31' })).toThrow('Choose a later date.');
});
