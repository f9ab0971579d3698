import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { pressControl } from '../../../testing/loggerActions';
import { buildSession } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { selectIsPickingMedia } from '../queue/uploadsSlice';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  // The pick never settles, as while iOS downloads the file from iCloud.
  services.mediaPicker.pickFiles = () => new Promise(jest.fn());
});

async function startPick(fieldLabel = 'Add a photo') {
  await pressControl(fieldLabel);
  await pressControl('Choose a photo');
}

test('an exercise cannot be saved during a pick', async () => {
  await renderScreen('ExerciseEditor', { exerciseId: 'new-exercise' }, { services });

  await startPick('Add photos or a video');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a body entry cannot be saved during a pick', async () => {
  await renderScreen('BodyEntryEditor', {}, { services });

  await startPick();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the profile cannot be saved during a pick', async () => {
  await renderScreen('EditProfile', undefined, { services });

  await startPick();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a session cannot be posted during a pick', async () => {
  const data = buildSession();
  const records = [{ kind: 'session', data } as const];
  await renderScreen('ShareSession', { sessionId: data.id }, { services, records });

  await startPick();

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test('closing the form ends its pick', async () => {
  const { store } = await renderScreen('BodyEntryEditor', {}, { services });
  await startPick();

  await pressControl('Close');

  expect(selectIsPickingMedia(store.getState())).toBe(false);
});
