import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Session, SyncRecord } from '../../../api/generated';
import { selectRecordData } from '../../../sync/selectors';
import { enterText, pressControl, toggleSet } from '../../../testing/loggerActions';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSingleSetRecord, createFixedDateServices } from '../../../testing/sessionHistory';

/** Returns a function that reads the stored session. */
async function renderEditor(
  record = buildSingleSetRecord('2027-01-06'),
  otherRecords: SyncRecord[] = [],
): Promise<() => Session | undefined> {
  const sessionId = record.data.id;
  const options = { services: createFixedDateServices(), records: [record, ...otherRecords] };
  const { store } = await renderScreen('SessionEditor', { sessionId }, options);
  return () => selectRecordData(store.getState(), 'session', sessionId);
}

function pickStart(timestamp: string): Promise<void> {
  return act(async () => fireEvent(screen.getByLabelText('Date'), 'change', new Date(timestamp)));
}

test('the title, note and duration are saved', async () => {
  const getSession = await renderEditor();
  await enterText('Title', 'Bench Day');
  await enterText('Session note', 'Slept well');
  await enterText('Duration', '45');

  await pressControl('Save');

  expect(getSession()).toMatchObject({
    title: 'Bench Day',
    note: 'Slept well',
    endedAt: '2027-01-06T12:45:00.000Z',
  });
});

test.each(['61.25', '87.5'])('%s kg is unchanged when saved and reopened', async (weightText) => {
  const record = buildSingleSetRecord('2026-01-06');
  await renderScreen('SessionSummary', { sessionId: record.data.id }, { records: [record] });
  await pressControl('Edit');
  await enterText('Bench Press set 1 weight', weightText);

  await pressControl('Save');
  await pressControl('Edit');

  expect(screen.getByLabelText('Bench Press set 1 weight')).toHaveDisplayValue(weightText);
});

test('backdating moves the end and the completion times with the start', async () => {
  const getSession = await renderEditor(
    buildSingleSetRecord('2027-01-06', { completedAt: '2027-01-06T12:10:00.000Z' }),
  );
  await pickStart('2027-01-02T09:00:00Z');

  await pressControl('Save');

  expect(getSession()).toMatchObject({
    startedAt: '2027-01-02T09:00:00.000Z',
    endedAt: '2027-01-02T10:00:00.000Z',
    exercises: [{ sets: [{ completedAt: '2027-01-02T09:10:00.000Z' }] }],
  });
});

test('a start in the future is not saved', async () => {
  const getSession = await renderEditor();
  await pickStart('2027-01-12T09:00:00Z');

  await pressControl('Save');

  expect(getSession()?.startedAt).toBe('2027-01-06T12:00:00.000Z');
});

test('correcting 750 kg to 77.5 kg derives the personal best from the earlier 75 kg', async () => {
  const getSession = await renderEditor(buildSingleSetRecord('2027-01-06', { weightKg: 750 }), [
    buildSingleSetRecord('2027-01-04', { weightKg: 75 }),
  ]);
  await enterText('Bench Press set 1 weight', '77.5');

  await pressControl('Save');

  expect(getSession()?.personalBests).toContainEqual(
    expect.objectContaining({ kind: 'weight', value: 77.5, previousValue: 75 }),
  );
});

test('correcting 750 kg to 75 kg removes its personal best over the earlier 80 kg', async () => {
  await renderEditor(buildSingleSetRecord('2027-01-06', { weightKg: 750 }), [
    buildSingleSetRecord('2027-01-04', { weightKg: 80 }),
  ]);
  expect(screen.getByText('NEW PR')).toBeOnTheScreen();

  await enterText('Bench Press set 1 weight', '75');

  expect(screen.queryByText('NEW PR')).toBeNull();
});

test('a session without a done set is not saved', async () => {
  await renderEditor();
  await toggleSet('Bench Press set 1');

  await pressControl('Save');

  expect(screen.getByText('Tick at least one set.')).toBeOnTheScreen();
});

test('closing with an edited set asks before discarding', async () => {
  await renderEditor();
  await enterText('Bench Press set 1 reps', '6');

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('an unknown session id shows an empty state', async () => {
  await renderScreen('SessionEditor', { sessionId: 'unknown' });

  expect(screen.getByText('Session not found')).toBeOnTheScreen();
});
