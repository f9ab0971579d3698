import { FAKE_CATALOGUE } from '../../../../dev/fakes/api/FakeApi';
import { createDuplicateTitle } from '../workoutRecords';
import { WORKOUT_TEMPLATES } from '../workoutTemplates';

test('every exercise of a template is in the catalogue', () => {
  const unknownItems = WORKOUT_TEMPLATES.flatMap(({ items }) => items).filter(
    ({ exerciseId }) => !FAKE_CATALOGUE.some(({ id }) => id === exerciseId),
  );

  expect(unknownItems).toEqual([]);
});

test('the title of a duplicate is truncated to 60 code points', () => {
  expect(createDuplicateTitle('💪'.repeat(60))).toBe(`${'💪'.repeat(55)} copy`);
});
