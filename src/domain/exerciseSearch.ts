import type { ExerciseSummary } from '../api/generated';
import { splitNormalizedWords } from './names';

type SearchableExercise = Pick<ExerciseSummary, 'name' | 'equipment' | 'muscleGroup'> & {
  aliases?: readonly string[];
};

type Words = readonly string[];

/** Removes a final "s", so that "curls" is a prefix of both "curl" and "curls". */
function removePluralSuffix(word: string): string {
  return word.length > 2 ? word.replace(/s$/, '') : word;
}

function isExactMatch(words: Words, queryWords: Words): boolean {
  return removePluralSuffix(words.join('')) === removePluralSuffix(queryWords.join(''));
}

/** Each query word must start a word, in any order. */
function isPrefixMatch(words: Words, queryWords: Words): boolean {
  return queryWords
    .map(removePluralSuffix)
    .every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Ignores spaces, so that "pull down" matches "Lat Pulldown" and "benchpr" "Bench Press". */
function isCompoundMatch(words: Words, queryWords: Words): boolean {
  const prefix = removePluralSuffix(queryWords.join(''));
  return words.some((_word, index) => words.slice(index).join('').startsWith(prefix));
}

/** Returns 0 for the best kind of match, a greater rank for a weaker one, and -1 for none. */
function getMatchRank(exercise: SearchableExercise, queryWords: Words): number {
  const name = splitNormalizedWords(exercise.name);
  const aliases = (exercise.aliases ?? []).map(splitNormalizedWords);
  const attributes = splitNormalizedWords(`${exercise.equipment} ${exercise.muscleGroup}`);
  return [
    isExactMatch(name, queryWords),
    aliases.some((alias) => isExactMatch(alias, queryWords)),
    isPrefixMatch(name, queryWords) || isCompoundMatch(name, queryWords),
    aliases.some((alias) => isPrefixMatch(alias, queryWords)),
    [name, ...aliases].some((words) => isPrefixMatch([...words, ...attributes], queryWords)),
  ].indexOf(true);
}

/**
 * Returns the exercises that match `query`, best match first. Equal matches keep their order in
 * `exercises`, and a blank `query` matches all of them.
 */
export function searchExercises<Candidate extends SearchableExercise>(
  exercises: readonly Candidate[],
  query: string,
): Candidate[] {
  const queryWords = splitNormalizedWords(query);
  if (queryWords.length === 0) return exercises.filter(({ name }) => name.includes(query.trim()));

  return exercises
    .map((exercise, index) => ({ exercise, index, rank: getMatchRank(exercise, queryWords) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank || first.index - second.index)
    .map(({ exercise }) => exercise);
}
