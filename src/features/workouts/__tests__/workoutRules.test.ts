import { FAKE_CATALOGUE } from '../../../../dev/fakes/api/FakeApi';
import { buildWorkout } from '../../../testing/recordBuilders';
import { createDuplicateTitle } from '../workoutRecords';
import { listScheduledWeekdays } from '../workoutSchedule';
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

test('a schedule saved on Wednesday excludes the Monday of that week', () => {
  const wednesday = new Date(2026, 2, 4, 18);
  const friday = new Date(2026, 2, 6);
  const workout = buildWorkout({
    scheduledWeekdays: [1, 3, 7],
    updatedAt: wednesday.toISOString(),
  });

  expect(listScheduledWeekdays([workout], friday)).toEqual([3, 7]);
});
