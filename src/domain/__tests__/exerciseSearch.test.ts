import catalogueJson from '../../../server/data/catalogue.json';
import type { CatalogueExercise } from '../../api/generated';
import { searchExercises } from '../exerciseSearch';

// A JSON import widens enum values to `string`.
const catalogue = catalogueJson as CatalogueExercise[];

function searchNames(query: string): string[] {
  return searchExercises(catalogue, query).map(({ name }) => name);
}

it.each([
  ['a prefix', 'ben', 'Bench Press'],
  ['prefixes in any order', 'dumb inc', 'Incline Dumbbell Press'],
  ['an exact name over a more common exercise', 'clean', 'Clean'],
  ['an alias', 'rdl', 'Romanian Deadlift'],
  ['any case and accents', 'DÉADLIFT', 'Deadlift'],
  ['a plural', 'hammer curls', 'Hammer Curl'],
  ['a split compound word', 'lat pull down', 'Lat Pulldown'],
  ['a name with its equipment', 'barbell bench', 'Bench Press'],
])('ranks first by %s', (_description, query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

it('ranks every exercise first for its own name', () => {
  const names = catalogue.map(({ name }) => name);

  expect(names.map((name) => searchNames(name)[0])).toEqual(names);
});

it('returns every exercise in order for a blank query', () => {
  expect(searchExercises(catalogue, ' ')).toEqual(catalogue);
});

it.each(['quat', '.*'])('finds nothing for %p, which starts no word', (query) => {
  expect(searchNames(query)).toEqual([]);
});
