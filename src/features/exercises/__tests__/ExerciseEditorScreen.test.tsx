import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { Exercise, SyncRecord } from '../../../api/generated';
import type { UserStore } from '../../../store/userStore';
import { selectCustomExercises } from '../../../sync/selectors';
import { enterText, pressControl } from '../../../testing/loggerActions';
import {
  buildVideoFile,
  PHOTO_FILE,
  saveExerciseWithPhoto,
  stallUpload,
} from '../../../testing/mediaBuilders';
import { openTestStore } from '../../../testing/openTestStore';
import {
  buildExercise,
  buildSession,
  buildSessionExercise,
  buildSetLog,
} from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSessionPlan } from '../../../testing/sessionPlans';
import { updateUpload } from '../../media/queue/uploadStorage';
import { startActiveSession } from '../../sessions/sessionThunks';

let services: FakeServices;
let store: UserStore;

beforeEach(() => {
  services = createFakeServices();
});

async function openEditor(exerciseId: string, records: SyncRecord[] = []) {
  const initialValues = { name: 'Garage Squat', muscleGroup: 'quadriceps' } as const;
  ({ store } = await renderScreen(
    'ExerciseEditor',
    { exerciseId, initialValues },
    { services, records },
  ));
}

function openNewExercise() {
  return openEditor('new-exercise');
}

function openExercise(data: Exercise, otherRecords: SyncRecord[] = []) {
  return openEditor(data.id, [{ kind: 'exercise', data }, ...otherRecords]);
}

async function pickMedia(menuLabel: string) {
  await pressControl('Add photos or a video');
  await pressControl(menuLabel);
}

function listExercises() {
  return selectCustomExercises(store.getState());
}

describe('fields', () => {
  test('Save stores the chosen values', async () => {
    await openNewExercise();
    await pressControl('Muscle group: Quads');
    await pressControl('Core', 'radio');
    await pressControl('What you log: Weight and reps');
    await pressControl('Time');

    await pressControl('Save');

    expect(listExercises()).toMatchObject([
      { name: 'Garage Squat', muscleGroup: 'core', measurementType: 'duration' },
    ]);
  });

  test('a name and a muscle group are required', async () => {
    await renderScreen('ExerciseEditor', { exerciseId: 'new-exercise' });

    await pressControl('Save');

    expect(screen.getByText('Enter a name for the exercise.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the muscle group it trains most.')).toBeOnTheScreen();
  });

  test('the name of a catalogue exercise is refused', async () => {
    await openNewExercise();
    await enterText('Name', 'bench-press');

    await pressControl('Save');

    expect(screen.getByText('There’s already an exercise with this name.')).toBeOnTheScreen();
  });

  test('a measurement type that makes it equal to a catalogue exercise is refused', async () => {
    await openExercise(buildExercise({ name: 'Plank', measurementType: 'weight_reps' }));
    await pressControl('What you log: Weight and reps');
    await pressControl('Time');

    await pressControl('Save');

    expect(screen.getByText('There’s already an exercise with this name.')).toBeOnTheScreen();
  });

  test.each([
    ['Archive', true],
    ['Restore', false],
  ])('%s sets archived to %s', async (buttonLabel, archived) => {
    await openExercise(buildExercise({ archived: !archived }));

    await pressControl(buttonLabel);

    expect(listExercises()).toMatchObject([{ archived }]);
  });
});

describe('the measurement type', () => {
  function getTypeButton() {
    return screen.getByRole('button', { name: 'What you log: Weight and reps' });
  }

  test('can change while nothing uses the exercise', async () => {
    await openExercise(buildExercise());

    expect(getTypeButton()).toBeEnabled();
  });

  test('is locked by a past session', async () => {
    const exercise = buildExercise();
    const session = buildSession({
      exercises: [buildSessionExercise({ exerciseId: exercise.id })],
    });

    await openExercise(exercise, [{ kind: 'session', data: session }]);

    expect(getTypeButton()).toBeDisabled();
  });

  test('is locked by the active session', async () => {
    const exercise = buildExercise();
    const plan = buildSessionPlan([{ exerciseId: exercise.id, sets: [buildSetLog()] }]);
    await (await openTestStore(services)).dispatch(startActiveSession(plan));

    await openExercise(exercise);

    expect(getTypeButton()).toBeDisabled();
  });
});

describe('media', () => {
  test('the toast after a camera denial opens the system settings', async () => {
    services.mediaPicker.isPermissionGranted = false;
    await openNewExercise();
    await pickMedia('Take a photo');

    await pressControl('Settings');

    expect(services.mediaPicker.hasOpenedSettings).toBe(true);
  });

  test('only 4 of 5 picked photos are saved', async () => {
    services.mediaPicker.pickedFiles = Array.from({ length: 5 }, () => PHOTO_FILE);
    await openNewExercise();
    await pickMedia('Choose a photo');

    await pressControl('Save');

    expect(listExercises()[0]?.mediaIds).toHaveLength(4);
  });

  test('a video cannot be added to a photo', async () => {
    await openNewExercise();
    await pickMedia('Choose a photo');

    await pressControl('Add photos');

    expect(screen.queryByText('Choose a video')).toBeNull();
  });

  test('nothing can be added to a video', async () => {
    services.mediaPicker.pickedFiles = [buildVideoFile(30)];
    await openNewExercise();

    await pickMedia('Choose a video');

    expect(screen.queryByRole('button', { name: /^Add photos/ })).toBeNull();
  });

  test('the picker’s copy, which may contain GPS tags, is deleted', async () => {
    await openNewExercise();

    await pickMedia('Choose a photo');

    expect(services.mediaFiles.deletedTemporaryUris).toContain('file:///cache/photo.heic');
  });

  test('a pick that Android interrupted is offered in the menu', async () => {
    services.mediaPicker.interruptedFiles = [PHOTO_FILE];
    await openNewExercise();

    await pickMedia('Use what you just picked');

    expect(screen.getByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
  });

  test('the retry button of a failed upload is replaced by its progress', async () => {
    const exercise = buildExercise();
    const earlierStore = await openTestStore(services);
    const mediaId = await saveExerciseWithPhoto(earlierStore, exercise);
    await earlierStore.dispatch(updateUpload(mediaId, { status: 'failed' }));
    services.mediaFiles.handleUpload = stallUpload;
    await openEditor(exercise.id);

    await pressControl('Retry upload');

    await waitFor(() =>
      expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 }),
    );
  });
});

test('an exercise created from a search without results is selected in the picker', async () => {
  await renderScreen('ExercisePicker', { requestId: 'request', maxCount: 40 });
  await pressControl('Calves', 'radio');
  await enterText('Search exercises', 'Qqq Hop');
  await pressControl('Create this exercise');

  await pressControl('Save');

  expect(await screen.findByRole('checkbox', { name: 'Qqq Hop' })).toBeChecked();
});

test('the list of custom exercises is sorted by name, with archived ones last', async () => {
  const records = [
    buildExercise({ name: 'Garage Row' }),
    buildExercise({ name: 'Garage Curl', archived: true }),
    buildExercise({ name: 'Garage Press' }),
  ].map((data): SyncRecord => ({ kind: 'exercise', data }));

  await renderScreen('CustomExercises', undefined, { records });

  const texts = screen.getAllByText(/^Garage|^Archived/).map(({ props }) => props.children);
  expect(texts).toEqual(['Garage Press', 'Garage Row', 'Archived', 'Garage Curl']);
});
