import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Workout } from '../../../api/generated';
import { syncRecords } from '../../../sync/syncRecords';
import { buildWorkout, buildWorkoutItem, getCatalogueId } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import {
  listPushedWorkouts,
  performAccessibilityAction,
  pressButton,
  pressControl,
  typeText,
  waitForPushedWorkout,
} from './helpers';

function buildItems(...exerciseNames: string[]) {
  return exerciseNames.map((name) => buildWorkoutItem({ exerciseId: getCatalogueId(name) }));
}

async function renderEditor(overrides: Partial<Workout> = {}) {
  const workout = buildWorkout(overrides);
  const rendered = await renderScreen(
    'WorkoutBuilder',
    { workoutId: workout.id },
    { records: [{ kind: 'workout', data: workout }] },
  );
  return { ...rendered, workout };
}

async function addPullUp() {
  await pressButton('Add exercises');
  await pressControl('checkbox', 'Pull Up');
  await pressButton('Add 1 exercise');
}

describe('saving', () => {
  test('a new workout is private and titled after its muscles', async () => {
    const { services } = await renderScreen('WorkoutBuilder', {});
    await addPullUp();

    await pressButton('Save');

    expect(await waitForPushedWorkout(services)).toMatchObject({
      title: 'Back',
      visibility: 'private',
    });
  });

  test('adding an exercise keeps a typed title', async () => {
    await renderScreen('WorkoutBuilder', {});
    await typeText('Title', 'Upper B');

    await addPullUp();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Upper B');
  });

  test('a line break in the title is saved as a space', async () => {
    const { services } = await renderEditor();
    await typeText('Title', 'Upper\nB');

    await pressButton('Save');

    expect(await waitForPushedWorkout(services)).toMatchObject({ title: 'Upper B' });
  });

  test('an offline save leads to Library, where the workout is pending', async () => {
    const { services } = await renderEditor();
    act(() => services.network.setOnline(false));

    await pressButton('Save');

    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  });

  test('a double press saves once', async () => {
    const { services } = await renderScreen('WorkoutBuilder', { templateId: 'pull' });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await waitForPushedWorkout(services);
    expect(listPushedWorkouts(services)).toHaveLength(1);
  });

  test('the description, visibility and weekdays are saved', async () => {
    const { services } = await renderEditor();
    await typeText('Description', ' Pause every rep. ');
    await pressControl('tab', 'Followers');
    await pressControl('checkbox', 'Thursday');
    await pressControl('checkbox', 'Monday');

    await pressButton('Save');

    expect(await waitForPushedWorkout(services)).toMatchObject({
      description: 'Pause every rep.',
      visibility: 'followers',
      scheduledWeekdays: [1, 4],
    });
  });

  test('the push carries the version from when the Builder opened', async () => {
    const { services, store, workout } = await renderEditor();
    services.api.storeRecord({ kind: 'workout', data: { ...workout, title: 'Other device' } });
    await act(() => store.dispatch(syncRecords()));

    await pressButton('Save');

    await waitForPushedWorkout(services);
    expect(services.api.listRequests('post', '/sync')[0]?.body.mutations[0]?.baseVersion).toBe(1);
  });

  test('a failed local write shows an error and keeps the input', async () => {
    const { services } = await renderEditor();
    await typeText('Title', 'Upper B');
    services.storage.shouldFailWrite = () => true;

    await pressButton('Save');

    expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Upper B');
  });

  test('closing with unsaved changes asks for confirmation', async () => {
    await renderEditor();
    await typeText('Title', 'Upper B');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a locked visibility cannot be changed', async () => {
    await renderEditor({ visibilityLocked: true });

    expect(screen.getByText(/The original wasn’t public/)).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Public' })).toBeNull();
  });
});

describe('limits', () => {
  test('an empty form names the missing title and exercise', async () => {
    await renderScreen('WorkoutBuilder', {});

    await pressButton('Save');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one exercise.')).toBeOnTheScreen();
  });

  test.each([
    ['Title', 61, 'Use 60 characters or fewer.'],
    ['Description', 2001, 'Use 2,000 characters or fewer.'],
  ])('a %s of %i characters shows the limit and keeps the text', async (label, length, message) => {
    await renderEditor();
    await typeText(label, 'a'.repeat(length));

    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('a'.repeat(length));
  });

  test('a workout with 40 exercises accepts no more', async () => {
    await renderEditor({ items: Array.from({ length: 40 }, () => buildWorkoutItem()) });

    expect(screen.getByRole('button', { name: 'Add exercises' })).toBeDisabled();
    expect(screen.getByText('A workout can have up to 40 exercises.')).toBeOnTheScreen();
  });

  test('invalid targets keep the sheet open with their error', async () => {
    await renderEditor();
    await pressButton('Reps for Bench Press: 5 reps');
    await typeText('Reps', '101');

    await pressButton('Done');

    expect(await screen.findByText('Enter between 1 and 100 reps.')).toBeOnTheScreen();
  });
});

describe('items', () => {
  test('the targets entered in the sheet are saved', async () => {
    const { services } = await renderEditor();
    await pressButton('Sets for Bench Press: 3 sets');
    await typeText('Sets', '4');
    await typeText('Weight (kg)', '61,25');
    await typeText('Note', 'Close grip');
    await pressButton('Increase Rest');
    await pressButton('Done');

    await pressButton('Save');

    expect((await waitForPushedWorkout(services))?.items).toMatchObject([
      { targetSets: 4, targetReps: 5, targetWeightKg: 61.25, restSec: 105, note: 'Close grip' },
    ]);
  });

  test('the accessibility action moves an item up', async () => {
    const { services } = await renderEditor({ items: buildItems('Bench Press', 'Deadlift') });

    await performAccessibilityAction('Reorder Deadlift', 'Move up');
    await pressButton('Save');

    expect((await waitForPushedWorkout(services))?.items).toMatchObject([
      { exerciseId: getCatalogueId('Deadlift'), position: 0 },
      { exerciseId: getCatalogueId('Bench Press'), position: 1 },
    ]);
  });

  test('a superset groups an item with the next one', async () => {
    const { services } = await renderEditor({
      items: buildItems('Bench Press', 'Pull Up', 'Deadlift'),
    });

    await pressButton('Options for Pull Up');
    await pressButton('Superset with next exercise');
    await pressButton('Save');

    const workout = await waitForPushedWorkout(services);
    expect(workout?.items.map((item) => item.supersetGroup)).toEqual([null, 1, 1]);
  });

  test('removing one of two linked items ends the superset', async () => {
    const items = buildItems('Bench Press', 'Pull Up').map((item) => ({
      ...item,
      supersetGroup: 1,
    }));
    const { services } = await renderEditor({ items });

    await pressButton('Options for Bench Press');
    await pressButton('Remove exercise');
    await pressButton('Save');

    expect((await waitForPushedWorkout(services))?.items).toMatchObject([
      { exerciseId: getCatalogueId('Pull Up'), position: 0, supersetGroup: null },
    ]);
  });

  test('replacing an exercise with a timed one changes reps to a duration', async () => {
    await renderEditor();
    await pressButton('Options for Bench Press');
    await pressButton('Replace exercise');

    await typeText('Search exercises', 'plank');
    await pressControl('checkbox', 'Plank');

    expect(await screen.findByRole('button', { name: 'Time for Plank: 1:00' })).toBeOnTheScreen();
  });
});
