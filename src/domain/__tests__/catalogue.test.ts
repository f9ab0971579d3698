import catalogue from '../../../server/data/catalogue.json';
import { splitNormalizedWords } from '../names';

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

it('has unique ids', () => {
  expect(findDuplicates(catalogue.map(({ id }) => id))).toEqual([]);
});

it('gives no two exercises the same set of words, with or without their equipment', () => {
  const wordSets = catalogue.flatMap(({ name, aliases, equipment }) => {
    const names = [name, ...aliases].flatMap((text) => [text, `${text} ${equipment}`]);
    const keys = names.map((text) => [...new Set(splitNormalizedWords(text))].sort().join(' '));
    return [...new Set(keys)];
  });

  expect(findDuplicates(wordSets)).toEqual([]);
});
