import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntryRecord, pressText, renderTimeline, selectEntryAction } from './helpers';

const RECORDS = [
  buildEntryRecord({ date: '2027-01-01', weightKg: 84, photoMediaId: 'photo-1' }),
  buildEntryRecord({ date: '2027-01-05', weightKg: 82, photoMediaId: 'photo-2' }),
  buildEntryRecord({ date: '2027-01-08', weightKg: 81.6, photoMediaId: 'photo-3' }),
];

beforeEach(() => renderTimeline(RECORDS));

test('the oldest and the newest photo are compared by default', async () => {
  await pressText('Compare photos');

  expect(await screen.findByText('7 days')).toBeOnTheScreen();
});

test('the menu of an entry compares its photo with the newest', async () => {
  await selectEntryAction('Compare this photo');

  expect(await screen.findByText('3 days')).toBeOnTheScreen();
});

test('selecting another photo updates the change in weight', async () => {
  await pressText('Compare photos');

  fireEvent.press(screen.getByLabelText('Right photo: 5 January'));

  expect(await screen.findByText('−2 kg')).toBeOnTheScreen();
});

test('selecting the photo of the other side swaps the sides', async () => {
  await pressText('Compare photos');

  fireEvent.press(screen.getByLabelText('Left photo: 8 January'));

  expect(await screen.findByLabelText('Right photo: 1 January')).toBeChecked();
});
