import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SyncRecord, WeightUnit } from '../../../api/generated';
import { saveRecord } from '../../../sync/editRecords';
import { getCatalogueId } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSingleSetRecord, createFixedDateServices } from '../../../testing/sessionHistory';

function renderExercise(exerciseName: string, records: SyncRecord[], unit: WeightUnit = 'kg') {
  const services = createFixedDateServices();
  services.api.account.unit = unit;
  const exerciseId = getCatalogueId(exerciseName);
  return renderScreen('ExerciseProgress', { exerciseId }, { services, records });
}

it.each([
  ['Bench Press', {}, 'Best estimated max, 3 months, 1 session: 116.7 kg'],
  ['Pull Up', { weightKg: null, reps: 12 }, 'Most reps, 3 months, 1 session: 12 reps'],
  ['Assisted Dip', { weightKg: 25 }, 'Least assistance, 3 months, 1 session: 25 kg'],
  [
    'Plank',
    { weightKg: null, reps: null, durationSec: 90 },
    'Longest time, 3 months, 1 session: 1:30',
  ],
  [
    'Running',
    { weightKg: null, reps: null, distanceMeters: 5000 },
    'Longest distance, 3 months, 1 session: 5 km',
  ],
])('plots the metric of %s', async (exerciseName, set, expectedSummary) => {
  await renderExercise(exerciseName, [buildSingleSetRecord('2027-01-04', set, exerciseName)]);

  expect(screen.getByLabelText(expectedSummary)).toBeOnTheScreen();
});

it('plots in the unit of the account', async () => {
  await renderExercise('Bench Press', [buildSingleSetRecord('2027-01-04')], 'lb');

  expect(screen.getByLabelText(/1 session: 257 lb/)).toBeOnTheScreen();
});

it('shows the gain over the selected range', async () => {
  await renderExercise('Bench Press', [
    buildSingleSetRecord('2026-06-01', { weightKg: 70 }),
    buildSingleSetRecord('2026-11-02', { weightKg: 90 }),
    buildSingleSetRecord('2027-01-04', { weightKg: 100 }),
  ]);

  fireEvent.press(screen.getByRole('tab', { name: '1Y' }));

  expect(screen.getByText('+35 kg since Jun 2026')).toBeOnTheScreen();
});

it('explains a range without sessions', async () => {
  await renderExercise('Bench Press', [buildSingleSetRecord('2026-06-01')]);

  fireEvent.press(screen.getByRole('tab', { name: '1M' }));

  expect(screen.getByText('Nothing logged in this period')).toBeOnTheScreen();
});

it('shows the empty state for an exercise without sessions', async () => {
  await renderExercise('Deadlift', [buildSingleSetRecord('2027-01-04')]);

  expect(screen.getByText('No history')).toBeOnTheScreen();
});

it('restores the earlier personal best when 750 kg is corrected to 75 kg', async () => {
  const mistypedRecord = buildSingleSetRecord('2027-01-06', { weightKg: 750 });
  const { exercises } = buildSingleSetRecord('2027-01-06', { weightKg: 75 }).data;
  const { store } = await renderExercise('Bench Press', [
    buildSingleSetRecord('2027-01-04', { weightKg: 80 }),
    mistypedRecord,
  ]);

  await act(() =>
    store.dispatch(saveRecord({ kind: 'session', data: { ...mistypedRecord.data, exercises } })),
  );

  expect(screen.getByLabelText('Heaviest weight: 80 kg, 80 kg × 5 · 4 January')).toBeOnTheScreen();
});
