import { act, screen } from '@testing-library/react-native';

import { historyStatusChanged } from '../../../sync/syncSlice';
import { buildEntryRecord, pressText, renderTimeline, selectEntryAction } from './helpers';

function listEntryLines() {
  return screen.getAllByText(/^\d+ January/).map((line) => line.children.join(''));
}

test('entries are listed by date, newest first', async () => {
  await renderTimeline(
    ['2027-01-03', '2027-01-07', '2027-01-01'].map((date) => buildEntryRecord({ date })),
  );

  expect(listEntryLines()).toEqual(['7 January', '3 January', '1 January']);
});

test('of two entries for one day, the one created later is listed first', async () => {
  await renderTimeline([
    buildEntryRecord({ note: 'Morning', createdAt: '2027-01-05T07:00:00.000Z' }),
    buildEntryRecord({ note: 'Evening', createdAt: '2027-01-05T20:00:00.000Z' }),
  ]);

  expect(listEntryLines()).toEqual(['5 January · Evening', '5 January · Morning']);
});

test('the change in weight covers the selected range', async () => {
  await renderTimeline([
    buildEntryRecord({ date: '2026-03-03', weightKg: 90 }),
    buildEntryRecord({ date: '2026-12-01', weightKg: 84 }),
    buildEntryRecord({ weightKg: 81.6 }),
  ]);

  await pressText('1Y');

  expect(screen.getByText('−8.4 kg since 3 March 2026')).toBeOnTheScreen();
});

test('the graph omits an entry without a weight', async () => {
  await renderTimeline([
    buildEntryRecord({ date: '2027-01-07', weightKg: null, photoMediaId: 'photo-1' }),
    buildEntryRecord({ weightKg: 81.6 }),
  ]);

  expect(
    await screen.findByLabelText('Body weight: 81.6 kg, 1 entry in this period'),
  ).toBeOnTheScreen();
});

test('deleting the only entry shows the empty state', async () => {
  await renderTimeline([buildEntryRecord()]);

  await selectEntryAction('Delete entry');
  await pressText('Delete entry');

  expect(await screen.findByText('Start your timeline')).toBeOnTheScreen();
});

describe('before the stored records have loaded', () => {
  async function renderWithHistoryStatus(status: 'loading' | 'failed') {
    const { store } = await renderTimeline([buildEntryRecord()]);
    await screen.findByText('5 January');
    await act(async () => store.dispatch(historyStatusChanged(status)));
  }

  test('a skeleton replaces the entries', async () => {
    await renderWithHistoryStatus('loading');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('5 January')).toBeNull();
  });

  test('a failed read shows its cause', async () => {
    await renderWithHistoryStatus('failed');

    expect(screen.getByText(/^Couldn’t read your training history/)).toBeOnTheScreen();
  });

  test('Retry after a failed read shows the entries', async () => {
    await renderWithHistoryStatus('failed');

    await pressText('Retry');

    expect(await screen.findByText('5 January')).toBeOnTheScreen();
  });
});
