import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { selectSessions } from '../../../sync/selectors';
import { enterText, pressControl, renderLogger, toggleSet } from '../../../testing/loggerActions';
import { buildWorkout } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { selectActiveDraft } from '../activeSessionSlice';

async function completeAllSets(): Promise<void> {
  for (const setNumber of [1, 2, 3]) await toggleSet(`Bench Press set ${setNumber}`);
}

describe('going back', () => {
  test('minimizes the session and discards nothing', async () => {
    await renderLogger();
    await toggleSet('Bench Press set 1');
    await enterText('Bench Press set 2 reps', '303');

    await pressControl('Minimize session');
    await pressControl('Resume Heavy Push');

    expect(screen.getByLabelText('Bench Press set 1 done')).toBeChecked();
    expect(screen.getByLabelText('Bench Press set 2 reps')).toHaveDisplayValue('303');
  });

  test('releases the wake lock', async () => {
    const { services } = await renderLogger();
    expect(services.keepAwake.isWakeLockHeld).toBe(true);

    await pressControl('Minimize session');

    expect(services.keepAwake.isWakeLockHeld).toBe(false);
  });
});

describe('starting another session', () => {
  test.each([
    { choice: 'Resume it', expectedTitle: 'Heavy Push' },
    { choice: 'Discard it and start', expectedTitle: 'Leg Day' },
  ])('and choosing "$choice" opens $expectedTitle', async ({ choice, expectedTitle }) => {
    const workout = buildWorkout({ title: 'Leg Day' });
    const { store } = await renderLogger({ records: [{ kind: 'workout', data: workout }] });
    await pressControl('Minimize session');
    await act(async () => fireEvent.press(screen.getByLabelText('Library')));

    await pressControl('Start Leg Day');
    await pressControl(choice);

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
    expect(selectActiveDraft(store.getState())?.title).toBe(expectedTitle);
  });
});

describe('Finish', () => {
  test('opens the summary without confirmation if every set is done', async () => {
    await renderLogger();
    await completeAllSets();

    await pressControl('Finish');

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });

  test('asks for confirmation if sets are not done', async () => {
    await renderLogger();
    await toggleSet('Bench Press set 1');

    await pressControl('Finish');

    expect(screen.getByText('2 sets aren’t ticked')).toBeOnTheScreen();
  });

  test('offers to discard a session without a done set', async () => {
    const { store } = await renderLogger();

    await pressControl('Finish');
    await pressControl('Discard');

    expect(selectActiveDraft(store.getState())).toBeNull();
  });

  test('is refused while a done set has invalid text', async () => {
    await renderLogger();
    await completeAllSets();
    await enterText('Bench Press set 1 reps', '303');

    await pressControl('Finish');

    expect(screen.getByText('Correct the marked set of Bench Press first.')).toBeOnTheScreen();
  });

  test('pressed twice saves one session', async () => {
    const { store } = await renderLogger();
    await completeAllSets();
    const button = screen.getByRole('button', { name: 'Finish' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(selectSessions(store.getState())).toHaveLength(1);
  });

  test('two days after a process kill offers the time of the last set as the end', async () => {
    let currentTime = '2027-01-04T18:00:00Z';
    const services = { ...createFakeServices(), getCurrentTime: () => new Date(currentTime) };
    const firstLaunch = await renderLogger({ services });
    currentTime = '2027-01-04T18:20:00Z';
    await completeAllSets();
    screen.unmount();
    firstLaunch.store.close();
    currentTime = '2027-01-06T19:00:00Z';
    const { store } = await renderScreen('Tabs', undefined, { services });

    await pressControl('Resume Heavy Push');
    await pressControl('Finish');
    await pressControl('At my last set (20 min)');

    expect(selectSessions(store.getState())).toMatchObject([
      { endedAt: '2027-01-04T18:20:00.000Z', exercises: [{ sets: { length: 3 } }] },
    ]);
  });
});
