import { act, fireEvent, screen } from '@testing-library/react-native';

import type { UserStore } from '../../../store/userStore';
import { selectSessions } from '../../../sync/selectors';
import { getCatalogueId } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildStrongCsv } from '../../../testing/strongCsv';
import { readFixture } from './helpers';

const FILE_WITH_TYPO = buildStrongCsv({ Weight: '75' }, { Weight: '750' });

async function pressButton(label: string): Promise<void> {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
}

async function pickFile(text: string): Promise<UserStore> {
  const { services, store } = await renderScreen('Import', undefined);
  services.documents.setPickedText(text);
  await pressButton('Choose a file');
  return store;
}

async function importSession(store: UserStore) {
  await pressButton('Import 1 session');
  await screen.findByText('1 session imported');
  return selectSessions(store.getState())[0]?.exercises[0];
}

test('a file without a unit is imported in the unit that the user chooses', async () => {
  const store = await pickFile(buildStrongCsv({ Weight: '185' }));

  await pressButton('Pounds');

  expect(await importSession(store)).toMatchObject({
    sets: [{ weightKg: 83.9146, enteredUnit: 'lb' }],
  });
});

test('a file that states its unit opens the preview with its date range', async () => {
  await pickFile(readFixture('hevy.csv'));

  expect(await screen.findByText('9 Mar 2024 – 16 Mar 2024')).toBeOnTheScreen();
});

test('a flagged set is left out by default', async () => {
  const store = await pickFile(FILE_WITH_TYPO);
  await pressButton('Kilograms');

  await pressButton('Check 1 possible typo');
  await pressButton('Done');

  expect(await importSession(store)).toMatchObject({ sets: [{ weightKg: 75 }] });
});

test('a flagged set is imported once the user confirms it', async () => {
  const store = await pickFile(FILE_WITH_TYPO);
  await pressButton('Kilograms');

  await pressButton('Check 1 possible typo');
  fireEvent.press(await screen.findByLabelText('750 kg × 5'));
  await pressButton('Done');

  expect(await importSession(store)).toMatchObject({ sets: [{ weightKg: 75 }, { weightKg: 750 }] });
});

test('the user can match an unknown name to a catalogue exercise', async () => {
  const store = await pickFile(buildStrongCsv({ 'Exercise Name': 'Kniebeuge' }));
  await pressButton('Kilograms');

  await pressButton('Kniebeuge, 1 set, imported as New custom exercise');
  fireEvent.press(await screen.findByText('Choose an exercise'));
  fireEvent.press(await screen.findByText('Back Squat'));
  await screen.findByLabelText('Kniebeuge, 1 set, imported as Back Squat');

  expect(await importSession(store)).toMatchObject({ exerciseId: getCatalogueId('Back Squat') });
});

test('a refused file shows the cause', async () => {
  await pickFile(buildStrongCsv({ Date: '01/02/2024' }));

  expect(await screen.findByText(/could have the day or the month first/)).toBeOnTheScreen();
});
