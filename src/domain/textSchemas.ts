import * as v from 'valibot';

import { getTextLength, isWithinLimit, TEXT_LIMITS, trimText, type Limit } from './limits';
import { formatCount } from './numbers';

type TextSchema = v.GenericSchema<string, string>;

/** Returns false if `text` contains U+0000 or an unpaired surrogate, which the server rejects. */
function isStorableText(text: string): boolean {
  // String iteration yields a surrogate pair as one element of length 2.
  return !Array.from(text).some((codePoint) => /^[\0\ud800-\udfff]$/.test(codePoint));
}

function createTextSchema(limit: Limit): TextSchema {
  return v.pipe(
    v.string(),
    v.transform(trimText),
    v.check(isStorableText, 'This has a character that can’t be saved. Try typing it again.'),
    v.check(
      (text) => getTextLength(text) <= limit.max,
      `Use ${formatCount(limit.max)} characters or fewer.`,
    ),
  );
}

function createRequiredTextSchema(limit: Limit, emptyMessage: string): TextSchema {
  return v.pipe(
    createTextSchema(limit),
    v.check((text) => getTextLength(text) >= limit.min, emptyMessage),
  );
}

export const handleSchema: TextSchema = v.pipe(
  v.string(),
  v.transform(trimText),
  v.regex(/^[A-Za-z0-9_]*$/, 'Use only letters A to Z, numbers and underscores.'),
  v.check(
    (handle) => isWithinLimit(handle.length, TEXT_LIMITS.handle),
    `Use between ${TEXT_LIMITS.handle.min} and ${TEXT_LIMITS.handle.max} characters.`,
  ),
);
export const displayNameSchema = createRequiredTextSchema(
  TEXT_LIMITS.displayName,
  'Enter your name.',
);
export const gymSchema = createTextSchema(TEXT_LIMITS.gym);
/** The title of a workout, session or session post. */
export const titleSchema = createRequiredTextSchema(TEXT_LIMITS.title, 'Enter a title.');
export const descriptionSchema = createTextSchema(TEXT_LIMITS.description);
export const noteSchema = createTextSchema(TEXT_LIMITS.note);
export const exerciseNameSchema = createRequiredTextSchema(
  TEXT_LIMITS.exerciseName,
  'Enter a name for the exercise.',
);
export const bioSchema = createRequiredTextSchema(TEXT_LIMITS.bio, 'Write a short bio.');
export const commentSchema = createRequiredTextSchema(TEXT_LIMITS.comment, 'Write a comment.');
export const feedbackSchema = createRequiredTextSchema(
  TEXT_LIMITS.feedback,
  'Write your feedback.',
);
export const captionSchema = createTextSchema(TEXT_LIMITS.caption);
export const searchTextSchema = createTextSchema(TEXT_LIMITS.search);
