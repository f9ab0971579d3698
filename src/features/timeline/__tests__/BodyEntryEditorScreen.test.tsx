import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getUtcOffsetMinutes } from '../../../domain/dates';
import { saveRecord } from '../../../sync/editRecords';
import { selectBodyEntries } from '../../../sync/selectors';
import { renderScreen } from '../../../testing/renderScreen';
import { createFixedDateServices } from '../../../testing/sessionHistory';
import { setTimeZone } from '../../../testing/timeZone';
import { buildEntryRecord, pressText, renderTimeline, selectEntryAction } from './helpers';

async function draftEntry(weightText: string) {
  await pressText('Add entry');
  fireEvent.changeText(screen.getByLabelText('Weight'), weightText);
}

async function addPhoto() {
  await act(async () => fireEvent.press(screen.getByText('Add a photo')));
  await pressText('Choose a photo');
  await screen.findByText('Change');
}

async function saveEntry() {
  await pressText('Save');
  await screen.findByText('Entries');
}

test('172.4 lb is shown as 172.4 lb while the unit is lb', async () => {
  const services = createFixedDateServices();
  services.api.account.unit = 'lb';
  await renderTimeline([], services);

  await draftEntry('172.4');
  await saveEntry();

  expect(screen.getByLabelText(/^Body weight: 172\.4 lb,/)).toBeOnTheScreen();
});

test.each([
  ['America/Los_Angeles', -480],
  ['Pacific/Auckland', 780],
])('an entry for 3 March is listed on 3 March in %s', async (timeZone, expectedOffsetMinutes) => {
  setTimeZone(timeZone);
  const date = new Date(2026, 2, 3);
  expect(getUtcOffsetMinutes(date)).toBe(expectedOffsetMinutes);
  await renderTimeline();

  await draftEntry('80');
  fireEvent(screen.getByLabelText('Date'), 'change', date);
  await saveEntry();

  expect(screen.getByText('3 March 2026')).toBeOnTheScreen();
});

test('the selected unit is stored with the weight', async () => {
  const { store } = await renderTimeline();

  await draftEntry('180');
  await pressText('lb');
  await saveEntry();

  expect(selectBodyEntries(store.getState())).toMatchObject([
    { weightKg: 81.6466, enteredUnit: 'lb' },
  ]);
});

test('an entry opens with its weight as entered', async () => {
  await renderTimeline([buildEntryRecord({ weightKg: 78.1993, enteredUnit: 'lb' })]);

  await selectEntryAction('Edit entry');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('172.4');
});

test('an entry saved offline is labelled as waiting', async () => {
  const { services } = await renderTimeline();
  act(() => services.network.setOnline(false));

  await draftEntry('80');
  await saveEntry();

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('a new photo is private', async () => {
  await renderTimeline();
  await draftEntry('');

  await addPhoto();
  await saveEntry();

  expect(screen.getByText('Photo private')).toBeOnTheScreen();
});

test('pressing Save twice stores one entry', async () => {
  const { store } = await renderTimeline();
  await draftEntry('80');
  const saveButton = screen.getByText('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText('Entries');

  expect(selectBodyEntries(store.getState())).toHaveLength(1);
});

test('an invalid weight shows its error', async () => {
  await renderTimeline();
  await draftEntry('0');

  await pressText('Save');

  expect(await screen.findByText('Enter a weight above 0.')).toBeOnTheScreen();
});

test('selecting a unit before typing a weight shows no error', async () => {
  await renderTimeline();
  await pressText('Add entry');

  await act(async () => fireEvent.press(screen.getByText('lb')));

  expect(screen.queryByText('Enter your weight, or add a photo.')).not.toBeOnTheScreen();
});

test('adding a photo clears the error of a missing weight', async () => {
  await renderTimeline();
  await draftEntry('');
  await pressText('Save');
  const errorMessage = await screen.findByText('Enter your weight, or add a photo.');

  await addPhoto();

  await waitFor(() => expect(errorMessage).not.toBeOnTheScreen());
});

test('closing with a typed weight asks for confirmation', async () => {
  await renderTimeline();
  await draftEntry('80');

  fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('editing an imported entry clears its importId', async () => {
  const { store } = await renderTimeline([buildEntryRecord({ importId: 'import-1' })]);
  await selectEntryAction('Edit entry');

  fireEvent.changeText(screen.getByLabelText('Note'), 'Fasted');
  await saveEntry();

  expect(selectBodyEntries(store.getState())).toMatchObject([{ note: 'Fasted', importId: null }]);
});

test('Edit on the Sync screen opens a failed entry', async () => {
  const { services, store } = await renderScreen('SyncStatus', undefined);
  const error = {
    code: 'validation_failed' as const,
    message: 'weightKg is invalid',
    fieldErrors: [],
  };
  services.api.setRoute('post', '/sync', () => ({
    results: [{ status: 'invalid' as const, current: null, error }],
  }));
  await act(() => store.dispatch(saveRecord(buildEntryRecord({ weightKg: 82 }))));

  await pressText('Edit');

  await waitFor(() => expect(screen.getByLabelText('Weight')).toHaveDisplayValue('82'));
});
