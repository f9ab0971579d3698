import { act, screen } from '@testing-library/react-native';

import { saveRecord } from '../../../sync/editRecords';
import { enterText, pressControl, renderLogger, toggleSet } from '../../../testing/loggerActions';
import { buildSingleSetRecord } from '../../../testing/sessionHistory';
import { buildPlannedExercise, buildSessionPlan } from '../../../testing/sessionPlans';

function renderBlankSet(exerciseName: string) {
  const exercise = buildPlannedExercise(exerciseName, [{ weightKg: null, reps: null }]);
  return renderLogger({ plan: buildSessionPlan([exercise]) });
}

function getCheckbox(setLabel: string) {
  return screen.getByRole('checkbox', { name: `${setLabel} done` });
}

describe('completing a set', () => {
  test('uses the text of a field that is still focused', async () => {
    await renderLogger();
    await enterText('Bench Press set 1 weight', '102,5');

    await toggleSet('Bench Press set 1');

    expect(screen.getByLabelText('Estimated max 119.6 kg')).toBeOnTheScreen();
  });

  test('is refused with a message while a field is invalid', async () => {
    await renderLogger();
    await enterText('Bench Press set 1 weight', '1001');

    await toggleSet('Bench Press set 1');

    expect(getCheckbox('Bench Press set 1')).not.toBeChecked();
    expect(screen.getByText('Enter a weight between 0 and 1,000 kg.')).toBeOnTheScreen();
  });

  test('asks for missing reps', async () => {
    await renderBlankSet('Bench Press');

    await toggleSet('Bench Press set 1');

    expect(screen.getByText('Enter the reps for this set.')).toBeOnTheScreen();
  });

  test.each([
    { name: 'Pull Up', fields: { reps: '12' }, expected: '12 reps' },
    { name: 'Pull Up', fields: { 'added weight': '10', reps: '5' }, expected: '+10 kg × 5' },
    { name: 'Assisted Dip', fields: { assistance: '25', reps: '8' }, expected: '−25 kg × 8' },
    { name: 'Plank', fields: { time: '130' }, expected: '1:30' },
    { name: 'Running', fields: { distance: '5', time: '2500' }, expected: '5 km in 25:00' },
  ])('logs $name as $expected', async ({ name, fields, expected }) => {
    await renderBlankSet(name);
    for (const [field, text] of Object.entries(fields)) {
      await enterText(`${name} set 1 ${field}`, text);
    }

    await toggleSet(`${name} set 1`);
    await pressControl('Finish');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('marks only the first of two equal personal bests', async () => {
    await renderLogger({ records: [buildSingleSetRecord('2026-01-05', { weightKg: 97.5 })] });

    await toggleSet('Bench Press set 1');
    await toggleSet('Bench Press set 2');

    expect(screen.getAllByText('NEW PR')).toHaveLength(1);
  });

  test('loses its mark when a better earlier session arrives', async () => {
    const records = [buildSingleSetRecord('2026-01-05', { weightKg: 97.5 })];
    const { store } = await renderLogger({ records });
    await toggleSet('Bench Press set 1');
    expect(screen.getByText('NEW PR')).toBeOnTheScreen();

    await act(() =>
      store.dispatch(saveRecord(buildSingleSetRecord('2026-01-06', { weightKg: 110 }))),
    );

    expect(screen.queryByText('NEW PR')).toBeNull();
  });

  test.each([
    { earlierWeightKg: 97.5, expectedCount: 1 },
    { earlierWeightKg: 100, expectedCount: 0 },
  ])(
    'of 100 kg after $earlierWeightKg kg plays the success haptic $expectedCount times',
    async ({ earlierWeightKg, expectedCount }) => {
      const records = [buildSingleSetRecord('2026-01-05', { weightKg: earlierWeightKg })];
      const { services } = await renderLogger({ records });
      const playSuccess = jest.spyOn(services.haptics, 'playSuccess');

      await toggleSet('Bench Press set 1');

      expect(playSuccess).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('750 kg typed for 75 kg', () => {
  const records = [buildSingleSetRecord('2026-01-05', { weightKg: 75 })];

  test('is not logged if the confirmation is declined', async () => {
    await renderLogger({ records });
    await enterText('Bench Press set 1 weight', '750');

    await toggleSet('Bench Press set 1');
    await pressControl('Change it');

    expect(getCheckbox('Bench Press set 1')).not.toBeChecked();
  });

  test('is confirmed once per exercise', async () => {
    await renderLogger({ records });
    await enterText('Bench Press set 1 weight', '750');
    await toggleSet('Bench Press set 1');
    await pressControl('Log 750 kg');

    await toggleSet('Bench Press set 2');

    expect(getCheckbox('Bench Press set 2')).toBeChecked();
  });

  test('in a set that is already done asks for confirmation on Finish', async () => {
    await renderLogger({ records });
    await toggleSet('Bench Press set 1');
    await enterText('Bench Press set 1 weight', '750');

    await pressControl('Finish');

    expect(screen.getByText('Is 750 kg right?')).toBeOnTheScreen();
  });
});

describe('the options of a set', () => {
  test('change its type', async () => {
    await renderLogger();
    await pressControl('Bench Press set 1 options');

    await pressControl('Warm-up', 'tab');

    expect(screen.getByLabelText('Bench Press warm-up 1 weight')).toBeOnTheScreen();
  });

  test('set its RPE', async () => {
    await renderLogger();
    await pressControl('Bench Press set 1 options');

    await pressControl('8.5', 'radio');

    expect(screen.getByText('@8.5')).toBeOnTheScreen();
  });

  test('show the plates for its weight', async () => {
    await renderLogger();
    await pressControl('Bench Press set 1 options');

    await pressControl('Plate calculator');

    expect(screen.getByText('Each side: 25 + 15')).toBeOnTheScreen();
  });

  test('remove it with an Undo that restores it at its index', async () => {
    await renderLogger();
    await enterText('Bench Press set 2 reps', '9');
    await pressControl('Bench Press set 2 options');
    await pressControl('Remove set');
    expect(screen.getByLabelText('Bench Press set 2 reps')).toHaveDisplayValue('5');

    await pressControl('Undo');

    expect(screen.getByLabelText('Bench Press set 2 reps')).toHaveDisplayValue('9');
  });
});

test('a failed write is shown until Retry succeeds', async () => {
  const { services } = await renderLogger();
  services.storage.shouldFailWrite = () => true;
  await toggleSet('Bench Press set 1');
  expect(screen.getByText(/Couldn’t save your latest changes/)).toBeOnTheScreen();

  services.storage.shouldFailWrite = () => false;
  await pressControl('Retry');

  expect(screen.queryByText(/Couldn’t save your latest changes/)).toBeNull();
});
