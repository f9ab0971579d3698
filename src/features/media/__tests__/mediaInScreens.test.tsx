import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { selectCustomExercises } from '../../../sync/selectors';
import { pressControl, renderLogger } from '../../../testing/loggerActions';
import { buildMedia, saveExerciseWithPhoto } from '../../../testing/mediaBuilders';
import { openTestStore } from '../../../testing/openTestStore';
import { buildExercise, buildSession, buildSetLog } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSessionPlan } from '../../../testing/sessionPlans';
import type { Upload } from '../queue/upload';
import { updateUpload } from '../queue/uploadStorage';

async function addPhoto() {
  await pressControl('Add a photo');
  await pressControl('Choose a photo');
  await screen.findByRole('button', { name: 'Change photo' });
}

describe('the Sync screen', () => {
  async function renderFailedUpload(rejectionReason: Upload['rejectionReason'] = null) {
    const services = createFakeServices();
    const store = await openTestStore(services);
    const mediaId = await saveExerciseWithPhoto(store);
    await store.dispatch(updateUpload(mediaId, { status: 'failed', rejectionReason }));
    return renderScreen('SyncStatus', undefined, { services });
  }

  test('Retry sends a failed upload', async () => {
    await renderFailedUpload();

    await pressControl('Retry');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  test('a rejected upload shows the reason instead of Retry', async () => {
    await renderFailedUpload('unsupported_format');

    expect(screen.getByText('Knurl can’t read that photo. Choose another one.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('Edit on a rejected upload opens the editor of its exercise', async () => {
    await renderFailedUpload('unsupported_format');

    await pressControl('Edit');

    expect(await screen.findByText('Edit exercise')).toBeOnTheScreen();
  });

  test('Remove keeps the exercise without the photo', async () => {
    const { store } = await renderFailedUpload();

    await pressControl('Remove');
    await pressControl('Remove photo');

    await screen.findByText('Everything is synced');
    expect(selectCustomExercises(store.getState())).toMatchObject([{ mediaIds: [] }]);
  });
});

describe('Edit profile', () => {
  test('a chosen avatar is uploaded after Save', async () => {
    const { services } = await renderScreen('EditProfile', undefined);
    await addPhoto();

    await pressControl('Save');

    await waitFor(() =>
      expect(services.mediaFiles.uploadUrls).toEqual([
        `http://storage.knurl.test/staging/${services.api.account.avatarMediaId}`,
      ]),
    );
  });

  test('Remove photo clears the avatar', async () => {
    const services = createFakeServices();
    services.api.account.avatarMediaId = 'avatar';
    await renderScreen('EditProfile', undefined, { services });
    await pressControl('Change photo');
    await pressControl('Remove photo');

    await pressControl('Save');

    await waitFor(() => expect(services.api.account.avatarMediaId).toBeNull());
  });
});

describe('a session post', () => {
  function renderComposer() {
    const data = buildSession();
    const records = [{ kind: 'session', data } as const];
    return renderScreen('ShareSession', { sessionId: data.id }, { records });
  }

  test('shows its local photo in Feed while it is queued', async () => {
    const { services } = await renderComposer();
    await act(async () => services.network.setOnline(false));
    await addPhoto();

    await pressControl('Post');

    await screen.findByText('Waiting to upload');
    const [source] = screen.getByLabelText('Session photo by Sam Keller').props.source;
    expect(source.uri).toMatch(/^file:\/\/\/documents\/media\//);
  });

  test('asks before discarding a chosen photo', async () => {
    await renderComposer();
    await addPhoto();

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the logger', () => {
  async function renderExerciseWithVideo() {
    const services = createFakeServices();
    services.api.setRoute('get', '/media/{id}', () => buildMedia({ kind: 'video', url: 'first' }));
    const data = buildExercise({ name: 'Garage Squat', mediaIds: ['video'] });
    const plan = buildSessionPlan([{ exerciseId: data.id, sets: [buildSetLog()] }]);
    await renderLogger({ plan, services, records: [{ kind: 'exercise', data }] });
    await screen.findByLabelText('Play video of Garage Squat');
    return services;
  }

  async function playVideo() {
    await pressControl('Play video of Garage Squat');
    return (await screen.findByTestId('video')).props.player.uri;
  }

  afterEach(() => jest.useRealTimers());

  test('plays the video of an exercise', async () => {
    await renderExerciseWithVideo();

    expect(await playVideo()).toBe('first');
  });

  test('plays it from a new URL after 30 minutes', async () => {
    const services = await renderExerciseWithVideo();
    services.api.setRoute('get', '/media/{id}', () => buildMedia({ kind: 'video', url: 'second' }));

    jest.useFakeTimers({
      now: Date.now() + 30 * 60_000,
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask'],
    });

    expect(await playVideo()).toBe('second');
  });
});
