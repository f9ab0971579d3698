import * as v from 'valibot';

import {
  bioSchema,
  captionSchema,
  commentSchema,
  descriptionSchema,
  displayNameSchema,
  exerciseNameSchema,
  gymSchema,
  handleSchema,
  noteSchema,
  titleSchema,
} from '../textSchemas';

function getErrorMessage(schema: v.GenericSchema, text: string): string | undefined {
  return v.safeParse(schema, text).issues?.[0].message;
}

describe('handleSchema', () => {
  it('accepts letters, digits and underscores, trimmed', () => {
    expect(v.parse(handleSchema, ' Lift_ok1 ')).toBe('Lift_ok1');
  });

  it.each(['ab', 'a'.repeat(21)])('rejects the length of %p', (handle) => {
    expect(getErrorMessage(handleSchema, handle)).toBe('Use between 3 and 20 characters.');
  });

  it.each(['lift ok', 'zoë_lifts', '@lifter'])('rejects the characters of %p', (handle) => {
    expect(getErrorMessage(handleSchema, handle)).toBe(
      'Use only letters A to Z, numbers and underscores.',
    );
  });
});

describe.each([
  { field: 'display name', schema: displayNameSchema, maxLength: 50 },
  { field: 'gym', schema: gymSchema, maxLength: 80 },
  { field: 'title', schema: titleSchema, maxLength: 60 },
  { field: 'description', schema: descriptionSchema, maxLength: 2000 },
  { field: 'note', schema: noteSchema, maxLength: 2000 },
  { field: 'exercise name', schema: exerciseNameSchema, maxLength: 80 },
  { field: 'bio', schema: bioSchema, maxLength: 500 },
  { field: 'comment', schema: commentSchema, maxLength: 500 },
  { field: 'caption', schema: captionSchema, maxLength: 500 },
])('$field', ({ schema, maxLength }) => {
  it('counts code points after trimming', () => {
    expect(getErrorMessage(schema, ` ${'💪'.repeat(maxLength)}\n`)).toBeUndefined();
  });

  it('rejects one code point over the limit', () => {
    expect(getErrorMessage(schema, 'a'.repeat(maxLength + 1))).toMatch(/characters or fewer/);
  });
});

it.each(['', ' \n', '\u0085'])('rejects the blank title %j', (title) => {
  expect(getErrorMessage(titleSchema, title)).toBe('Enter a title.');
});

it('accepts a blank optional field', () => {
  expect(v.parse(gymSchema, '  ')).toBe('');
});

it.each(['a\u0000b', 'a\ud83d', '\udcaaa'])('rejects the unstorable text %j', (text) => {
  expect(getErrorMessage(noteSchema, text)).toMatch(/can’t be saved/);
});
