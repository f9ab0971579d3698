import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SyncRecord } from '../../../api/generated';
import { saveRecord } from '../../../sync/editRecords';
import { buildSession } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSingleSetRecord, createFixedDateServices } from '../../../testing/sessionHistory';

const RECORDS = [
  buildSingleSetRecord('2026-12-30', { weightKg: 140 }, 'Back Squat'),
  buildSingleSetRecord('2027-01-04', { weightKg: 100 }),
  buildSingleSetRecord('2027-01-06', { weightKg: 110 }),
];

async function renderHistory(records: SyncRecord[] = RECORDS) {
  const services = createFixedDateServices();
  const result = await renderScreen('Tabs', { screen: 'Progress' }, { services, records });
  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  return result;
}

function listDisplayedStarts() {
  return screen.getAllByText(/ · \d\d:\d\d$/).map((element) => element.props.children);
}

it('lists sessions newest first', async () => {
  await renderHistory();

  expect(listDisplayedStarts()).toEqual([
    'Wednesday 6 January · 12:00',
    'Monday 4 January · 12:00',
    'Wednesday 30 December 2026 · 12:00',
  ]);
});

it('lists a session started at 00:20 in UTC+5:30 on that local day', async () => {
  const data = buildSession({ startedAt: '2027-01-04T18:50:00.000Z', utcOffsetMinutes: 330 });
  await renderHistory([{ kind: 'session', data }]);

  fireEvent.press(screen.getByLabelText('5 January, 1 session'));

  expect(listDisplayedStarts()).toEqual(['Tuesday 5 January · 00:20']);
});

it('limits the list to the selected day', async () => {
  await renderHistory();

  fireEvent.press(screen.getByLabelText('4 January, 1 session'));

  expect(listDisplayedStarts()).toEqual(['Monday 4 January · 12:00']);
});

it('starts the list at the displayed month', async () => {
  await renderHistory();

  fireEvent.press(screen.getByLabelText('Previous month'));

  expect(listDisplayedStarts()).toEqual(['Wednesday 30 December 2026 · 12:00']);
});

it('stops the calendar at the month of the oldest session', async () => {
  await renderHistory();

  fireEvent.press(screen.getByLabelText('Previous month'));

  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

it('marks only the session with a personal best', async () => {
  await renderHistory();

  expect(screen.getByLabelText(/^Heavy Push, Wednesday 6 January/)).toContainElement(
    screen.getByLabelText('Record badge'),
  );
});

it('announces the totals and the personal best of a session', async () => {
  await renderHistory();

  expect(
    screen.getByLabelText('Heavy Push, Wednesday 6 January · 12:00, 550 kg, 1 set, new record'),
  ).toBeOnTheScreen();
});

it('shows the volume of the current week', async () => {
  await renderHistory();

  expect(screen.getByLabelText('Weekly volume, 1,050 kg this week')).toBeOnTheScreen();
});

it('shows the muscle groups of an earlier week', async () => {
  await renderHistory();
  fireEvent.press(screen.getByLabelText(/^Weekly volume/));

  fireEvent.press(screen.getByLabelText('Previous week'));

  expect(screen.getByLabelText('Muscles worked: quadriceps')).toBeOnTheScreen();
});

it('labels a pending session', async () => {
  const { store, services } = await renderHistory([]);
  await act(async () => services.network.setOnline(false));

  await act(() => store.dispatch(saveRecord(buildSingleSetRecord('2027-01-08'))));

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

it('shows the empty state without sessions', async () => {
  await renderHistory([]);

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});
