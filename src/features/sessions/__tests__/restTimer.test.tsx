import { act, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { enterText, pressControl, renderLogger, toggleSet } from '../../../testing/loggerActions';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T18:00:00Z') }));
afterEach(() => jest.useRealTimers());

/** Starts the default rest of 90 s at 18:00:00. */
async function startRest(services = createFakeServices()): Promise<FakeServices> {
  await renderLogger({ services });
  await toggleSet('Bench Press set 1');
  return services;
}

function advanceSeconds(seconds: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

function listAlertTimes({ notifications }: FakeServices): string[] {
  return notifications.scheduledNotifications.map(({ date }) => date.toISOString());
}

test('a rest of 90 s has its alert scheduled at 90 s when the phone locks at 30 s', async () => {
  const services = await startRest();

  await advanceSeconds(30);

  expect(listAlertTimes(services)).toEqual(['2027-01-08T18:01:30.000Z']);
});

test('the countdown includes the time for which the app was suspended', async () => {
  await startRest();

  jest.setSystemTime(new Date('2027-01-08T18:01:09Z'));
  await advanceSeconds(1);

  expect(screen.getByText('0:20')).toBeOnTheScreen();
});

test('editing reps leaves the timer unchanged', async () => {
  await startRest();
  await advanceSeconds(20);

  await enterText('Bench Press set 1 reps', '6');

  expect(screen.getByText('1:10')).toBeOnTheScreen();
});

test.each([
  { label: 'Rest 15 seconds more', expected: ['2027-01-08T18:01:45.000Z'] },
  { label: 'Rest 15 seconds less', expected: ['2027-01-08T18:01:15.000Z'] },
  { label: 'Skip rest', expected: [] },
])('"$label" changes the alerts to $expected', async ({ label, expected }) => {
  const services = await startRest();

  await pressControl(label);

  expect(listAlertTimes(services)).toEqual(expected);
});

test('unticking the set cancels its rest', async () => {
  const services = await startRest();

  await toggleSet('Bench Press set 1');

  expect(listAlertTimes(services)).toEqual([]);
});

test('with notifications denied, the app signals the end of the rest', async () => {
  const services = createFakeServices();
  services.notifications.isPermissionGranted = false;
  const playSuccess = jest.spyOn(services.haptics, 'playSuccess');
  await startRest(services);

  await advanceSeconds(90);

  expect(screen.getByText('Rest is over')).toBeOnTheScreen();
  expect(playSuccess).toHaveBeenCalledTimes(1);
});
