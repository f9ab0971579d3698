import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressControl, renderLogger, toggleSet } from '../../../testing/loggerActions';
import { buildSession, buildSessionExercise } from '../../../testing/recordBuilders';
import { buildSingleSetRecord } from '../../../testing/sessionHistory';
import { buildPlannedExercise, buildSessionPlan } from '../../../testing/sessionPlans';

const plan = buildSessionPlan([
  buildPlannedExercise('Bench Press', [{}]),
  buildPlannedExercise('Barbell Row', [{}]),
]);

function listExerciseNames(): string[] {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

async function selectBenchPressOption(label: string): Promise<void> {
  await pressControl('Bench Press options');
  await pressControl(label);
}

test('an added exercise is prefilled with its previous sets', async () => {
  await renderLogger({
    plan,
    records: [buildSingleSetRecord('2026-01-05', { weightKg: 180 }, 'Deadlift')],
  });

  await pressControl('Add exercises');
  await pressControl(/^Deadlift/, 'checkbox');
  await pressControl('Add 1 exercise');

  expect(screen.getByLabelText('Deadlift set 1 weight')).toHaveDisplayValue('180');
});

test('a replacement takes the index of the replaced exercise', async () => {
  await renderLogger({ plan });

  await selectBenchPressOption('Replace exercise');
  await pressControl(/^Overhead Press/, 'checkbox');

  expect(listExerciseNames()).toEqual(['Overhead Press', 'Barbell Row']);
});

test('an exercise without done sets is removed at once', async () => {
  await renderLogger({ plan });

  await selectBenchPressOption('Remove exercise');

  expect(listExerciseNames()).toEqual(['Barbell Row']);
});

test('removing an exercise with a done set asks for confirmation', async () => {
  await renderLogger({ plan });
  await toggleSet('Bench Press set 1');

  await selectBenchPressOption('Remove exercise');

  expect(screen.getByText('Remove Bench Press?')).toBeOnTheScreen();
});

test('an accessibility action reorders the exercises', async () => {
  await renderLogger({ plan });
  await selectBenchPressOption('Reorder exercises');

  await act(async () =>
    fireEvent(screen.getByLabelText('Reorder Bench Press'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move down' },
    }),
  );
  await pressControl('Done');

  expect(listExerciseNames()).toEqual(['Barbell Row', 'Bench Press']);
});

test('linking labels both exercises as one superset', async () => {
  await renderLogger({ plan });

  await selectBenchPressOption('Superset with next exercise');

  expect(screen.getAllByText('Superset A')).toHaveLength(2);
});

test('the menu adds a warm-up set', async () => {
  await renderLogger({ plan });

  await selectBenchPressOption('Add warm-up set');

  expect(screen.getByLabelText('Bench Press warm-up 1 weight')).toBeOnTheScreen();
});

test('an exercise with only a warm-up in its history is not labelled "First time"', async () => {
  await renderLogger({ records: [buildSingleSetRecord('2026-01-05', { setType: 'warmup' })] });

  expect(screen.queryByText('First time')).toBeNull();
});

test('the note of the previous session is shown', async () => {
  const exercises = [buildSessionExercise({ note: 'Rack pin 7' })];
  const session = buildSession({ startedAt: '2026-01-05T12:00:00.000Z', exercises });

  await renderLogger({ records: [{ kind: 'session', data: session }] });

  expect(screen.getByText('Last note: Rack pin 7')).toBeOnTheScreen();
});

test('a note is kept when its sheet is dismissed', async () => {
  await renderLogger({ plan });
  await selectBenchPressOption('Add note');
  await enterText('Note', 'Pause on the chest');

  await pressControl('Close');

  expect(screen.getByText('Pause on the chest')).toBeOnTheScreen();
});

test('Finish warns that an exercise without a done set loses its note', async () => {
  await renderLogger({ plan });
  await toggleSet('Barbell Row set 1');
  await selectBenchPressOption('Add note');
  await enterText('Note', 'Sore shoulder');
  await pressControl('Done');

  await pressControl('Finish');

  expect(screen.getByText(/also loses its note/)).toBeOnTheScreen();
});

test('a note above the limit keeps its sheet open', async () => {
  await renderLogger({ plan });
  await selectBenchPressOption('Add note');
  await enterText('Note', 'x'.repeat(2001));

  await pressControl('Done');

  expect(screen.getByHintText('Use 2,000 characters or fewer.')).toHaveDisplayValue(
    'x'.repeat(2001),
  );
});

test('a session title above the limit shows its message', async () => {
  await renderLogger({ plan });
  await pressControl('Title and note');

  await enterText('Title', 'x'.repeat(61));

  expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});
