import { screen } from '@testing-library/react-native';

import type { SyncRecord } from '../../../api/generated';
import {
  buildExercise,
  buildSession,
  buildSessionExercise,
  buildWorkout,
  buildWorkoutItem,
  getCatalogueId,
} from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { pressButton, pressControl, typeText } from './helpers';

async function openPicker(records: SyncRecord[] = [], workoutId?: string) {
  await renderScreen('WorkoutBuilder', { workoutId }, { records });
  await pressButton('Add exercises');
}

function listLabels(role: string, name?: RegExp): string[] {
  return screen.getAllByRole(role, { name }).map((element) => element.props.accessibilityLabel);
}

function buildSessionRecord(exerciseName: string, startedAt: string): SyncRecord {
  const exercises = [buildSessionExercise({ exerciseId: getCatalogueId(exerciseName) })];
  return { kind: 'session', data: buildSession({ startedAt, exercises }) };
}

test('recently trained exercises come first, newest first', async () => {
  await openPicker([
    buildSessionRecord('Leg Press', '2026-03-01T12:00:00.000Z'),
    buildSessionRecord('Face Pull', '2026-03-02T12:00:00.000Z'),
  ]);

  expect(listLabels('checkbox').slice(0, 3)).toEqual(['Face Pull', 'Leg Press', 'Bench Press']);
});

test('search finds custom exercises, except archived ones', async () => {
  await openPicker([
    { kind: 'exercise', data: buildExercise({ name: 'Garage Row' }) },
    { kind: 'exercise', data: buildExercise({ name: 'Garage Press', archived: true }) },
  ]);

  await typeText('Search exercises', 'garage');

  expect(listLabels('checkbox')).toEqual(['Garage Row']);
});

test('the muscle filter excludes other muscle groups', async () => {
  await openPicker();

  await pressControl('radio', 'Calves');

  expect(listLabels('checkbox')).toContain('Standing Calf Raise');
  expect(listLabels('checkbox')).not.toContain('Bench Press');
});

test('a search without results can be cleared', async () => {
  await openPicker();
  await typeText('Search exercises', 'qqq');

  await pressButton('Show all exercises');

  expect(listLabels('checkbox')).toContain('Bench Press');
});

test('exercises are added in selection order, across searches', async () => {
  await openPicker();
  await pressControl('checkbox', 'Deadlift');
  await typeText('Search exercises', 'bench');
  await pressControl('checkbox', 'Bench Press');

  await pressButton('Add 2 exercises');

  expect(listLabels('button', /^Reorder/)).toEqual(['Reorder Deadlift', 'Reorder Bench Press']);
});

test('closing the picker adds nothing', async () => {
  await openPicker();
  await pressControl('checkbox', 'Deadlift');

  await pressButton('Close');

  expect(screen.getByText('0 of 40')).toBeOnTheScreen();
});

test('the selection is limited to the remaining capacity of the workout', async () => {
  const workout = buildWorkout({ items: Array.from({ length: 38 }, () => buildWorkoutItem()) });
  await openPicker([{ kind: 'workout', data: workout }], workout.id);
  await pressControl('checkbox', 'Deadlift');
  await pressControl('checkbox', 'Back Squat');

  await pressControl('checkbox', 'Pull Up');

  expect(screen.getByText('There’s only room for 2 more exercises.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Pull Up' })).not.toBeChecked();
});

test('an exercise that is created in the picker is added to the workout', async () => {
  await openPicker();
  await pressControl('radio', 'Back');
  await typeText('Search exercises', 'Garage Row');
  await pressButton('Create this exercise');
  await pressButton('Save');

  await pressButton('Add 1 exercise');

  expect(screen.getByRole('button', { name: 'Options for Garage Row' })).toBeOnTheScreen();
});
