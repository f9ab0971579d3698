import { normalizeName } from '../names';

it.each([
  ['  Bench   Press (Barbell) ', 'bench press barbell'],
  ['Développé-Couché', 'developpe couche'],
  ['Farmer’s Carry', 'farmers carry'],
  ['Тяга штанги', 'тяга штанги'],
  ['卧推', '卧推'],
  ['💪!', ''],
])('normalizes %p to %p', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});
