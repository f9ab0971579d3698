import { formatSuperset, normalizeSupersets, setSupersetLink } from '../supersets';

function buildItems(...groups: (number | null)[]) {
  return groups.map((supersetGroup) => ({ supersetGroup }));
}

test('linking two items creates a group', () => {
  expect(setSupersetLink(buildItems(null, null, null), 1, true)).toEqual(buildItems(null, 1, 1));
});

test('linking two groups merges them', () => {
  expect(setSupersetLink(buildItems(1, 1, 2, 2), 1, true)).toEqual(buildItems(1, 1, 1, 1));
});

test('removing a link leaves no group of one', () => {
  expect(setSupersetLink(buildItems(1, 1, 1), 0, false)).toEqual(buildItems(null, 1, 1));
});

test('the last item has no next item to link to', () => {
  expect(setSupersetLink(buildItems(null, null), 1, true)).toEqual(buildItems(null, null));
});

test('normalizing dissolves a group whose members are not adjacent', () => {
  expect(normalizeSupersets(buildItems(1, 7, 7, 1))).toEqual(buildItems(null, 1, 1, null));
});

test('groups are labelled with letters', () => {
  expect(formatSuperset(2)).toBe('Superset B');
});
