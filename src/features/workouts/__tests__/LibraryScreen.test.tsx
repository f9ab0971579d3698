import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import type { SyncRecord, Workout } from '../../../api/generated';
import { saveRecord } from '../../../sync/editRecords';
import { pullProgressStored } from '../../../sync/syncSlice';
import { buildSession, buildWorkout } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import {
  listPushedWorkouts,
  performAccessibilityAction,
  pressButton,
  waitForPushedWorkout,
} from './helpers';

const SOURCE_ID = '00000000-0000-7000-8000-0000000000aa';
const TRAINER_ID = '00000000-0000-7000-8000-0000000000bb';

function renderLibrary(...workouts: Partial<Workout>[]) {
  const records = workouts.map((workout): SyncRecord => ({
    kind: 'workout',
    data: buildWorkout(workout),
  }));
  return renderScreen('Tabs', { screen: 'Library' }, { records });
}

test('an empty Library shows the empty state', async () => {
  await renderLibrary();

  expect(screen.getByText('Create your first workout')).toBeOnTheScreen();
});

test('a template opens in the Builder with its targets', async () => {
  await renderLibrary();

  await pressButton('Push template');

  expect(screen.getByRole('button', { name: 'Reps for Bench Press: 6 reps' })).toBeOnTheScreen();
});

test('a skeleton replaces the empty state until the first pull ends', async () => {
  const { store } = await renderLibrary();

  act(() => void store.dispatch(pullProgressStored({ cursor: 0, hasReachedEnd: false })));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('Create your first workout')).toBeNull();
});

test('going offline before the first pull ends replaces the skeleton with an error', async () => {
  const { services, store } = await renderLibrary();
  act(() => void store.dispatch(pullProgressStored({ cursor: 0, hasReachedEnd: false })));

  act(() => services.network.setOnline(false));

  expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
});

test('renaming a workout offline keeps its missed days', async () => {
  const services = createFakeServices();
  services.getCurrentTime = () => new Date('2026-03-05T12:00:00');
  const workout = buildWorkout({ scheduledWeekdays: [3], updatedAt: '2026-02-01T12:00:00.000Z' });
  const records: SyncRecord[] = [{ kind: 'workout', data: workout }];
  const { store } = await renderScreen('Tabs', { screen: 'Library' }, { services, records });
  act(() => services.network.setOnline(false));

  await act(() =>
    store.dispatch(saveRecord({ kind: 'workout', data: { ...workout, title: 'Renamed' } })),
  );

  expect(screen.getByLabelText('This week: Wednesday missed')).toBeOnTheScreen();
});

test('the week card shows the streak and the done, missed and planned days', async () => {
  const services = createFakeServices();
  services.getCurrentTime = () => new Date('2026-03-05T12:00:00');
  const workout = buildWorkout({
    scheduledWeekdays: [1, 3, 6],
    updatedAt: '2026-02-01T12:00:00.000Z',
  });
  const records: SyncRecord[] = [
    { kind: 'workout', data: workout },
    { kind: 'session', data: buildSession({ startedAt: '2026-02-25T12:00:00.000Z' }) },
    { kind: 'session', data: buildSession({ startedAt: '2026-03-02T12:00:00.000Z' }) },
  ];

  await renderScreen('Tabs', { screen: 'Library' }, { services, records });

  expect(await screen.findByText('2-week streak')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('This week: Monday done, Wednesday missed, Saturday planned'),
  ).toBeOnTheScreen();
});

test('assigned workouts are listed in their own section, first', async () => {
  await renderLibrary(
    { title: 'Upper B' },
    { title: 'Lower A', assignedById: TRAINER_ID, assignedByName: 'Lena Marx' },
  );

  const texts = screen.getAllByText(/^(From your trainer|Your workouts|Lower A|Upper B)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'From your trainer',
    'Lower A',
    'Your workouts',
    'Upper B',
  ]);
});

test('a client with only assigned workouts is told how to add their own', async () => {
  await renderLibrary({ assignedById: TRAINER_ID, assignedByName: 'Lena Marx' });

  expect(screen.getByText('Tap + to build one of your own.')).toBeOnTheScreen();
});

test.each([
  ['nadia', 'Saved from @nadia'],
  [null, 'Source unavailable'],
])('a copy whose source handle is %s is labelled "%s"', async (sourceAuthorHandle, label) => {
  await renderLibrary({ sourceWorkoutId: SOURCE_ID, sourceAuthorHandle });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test.each(['Start Heavy Push', 'Start empty'])('"%s" opens the logger', async (buttonName) => {
  await renderLibrary({ title: 'Heavy Push' });

  await pressButton(buttonName);

  expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('a confirmed deletion pushes a tombstone', async () => {
  const { services } = await renderLibrary({ title: 'Heavy Push' });

  await performAccessibilityAction(/^Heavy Push/, 'Delete');
  await pressButton('Delete workout');

  expect(await waitForPushedWorkout(services)).toMatchObject({ deleted: true });
});

test('a cancelled deletion keeps the workout', async () => {
  const { services } = await renderLibrary({ title: 'Heavy Push' });

  await performAccessibilityAction(/^Heavy Push/, 'Delete');
  await pressButton('Cancel');

  expect(screen.getByText('Heavy Push')).toBeOnTheScreen();
  expect(listPushedWorkouts(services)).toEqual([]);
});

test('a duplicate is private and unscheduled', async () => {
  const { services } = await renderLibrary({
    title: 'Heavy Push',
    visibility: 'public',
    scheduledWeekdays: [1],
  });

  await performAccessibilityAction(/^Heavy Push/, 'Duplicate');

  expect(await waitForPushedWorkout(services)).toMatchObject({
    title: 'Heavy Push copy',
    visibility: 'private',
    scheduledWeekdays: [],
  });
  expect(screen.getByText('Heavy Push')).toBeOnTheScreen();
});
