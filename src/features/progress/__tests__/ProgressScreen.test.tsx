import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SyncRecord } from '../../../api/generated';
import { buildExercise } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSingleSetRecord, createFixedDateServices } from '../../../testing/sessionHistory';
import { historyStatusChanged, pullProgressStored } from '../../../sync/syncSlice';

const UNFINISHED_PULL = pullProgressStored({ cursor: 0, hasReachedEnd: false });

function renderProgress(records: SyncRecord[] = []) {
  const services = createFixedDateServices();
  return renderScreen('Tabs', { screen: 'Progress' }, { services, records });
}

describe('exercise picker', () => {
  async function openPicker(otherRecords: SyncRecord[] = []) {
    await renderProgress([
      buildSingleSetRecord('2027-01-04', { weightKg: 140 }, 'Back Squat'),
      buildSingleSetRecord('2027-01-07', { weightKg: 180 }, 'Deadlift'),
      ...otherRecords,
    ]);
    fireEvent.press(screen.getByRole('button', { name: 'Deadlift, change exercise' }));
  }

  it('lists recently trained exercises first', async () => {
    await openPicker();

    const [first, second, third] = screen.getAllByRole('radio');
    expect(first).toHaveAccessibleName('Deadlift, 210 kg · Yesterday');
    expect(second).toHaveAccessibleName('Back Squat, 163.3 kg · 4 January');
    expect(third).toHaveAccessibleName('Bench Press, No history');
  });

  it('filters by the search text', async () => {
    await openPicker();

    fireEvent.changeText(screen.getByLabelText('Search exercises'), 'squat');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Back Squat/);
  });

  it('omits an archived exercise without history', async () => {
    await openPicker([{ kind: 'exercise', data: buildExercise({ name: 'Zzz', archived: true }) }]);

    fireEvent.changeText(screen.getByLabelText('Search exercises'), 'zzz');

    expect(screen.getByText('No exercises found')).toBeOnTheScreen();
  });

  it('shows the graph of the selected exercise', async () => {
    await openPicker();

    fireEvent.press(screen.getByRole('radio', { name: /^Back Squat/ }));

    expect(screen.getByLabelText(/1 session: 163.3 kg/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows the empty state without sessions', async () => {
    await renderProgress();

    expect(screen.getByText('Watch your strength grow')).toBeOnTheScreen();
  });

  it('shows a skeleton while history loads', async () => {
    const { store } = await renderProgress();

    await act(async () => store.dispatch(historyStatusChanged('loading')));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows the graph after a failed history read is retried', async () => {
    const { store } = await renderProgress([buildSingleSetRecord('2027-01-04')]);
    await act(async () => store.dispatch(historyStatusChanged('failed')));

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByLabelText(/1 session: 116.7 kg/)).toBeOnTheScreen();
  });

  it('shows a skeleton instead of the empty state before the first pull ends', async () => {
    const { store } = await renderProgress();

    await act(async () => store.dispatch(UNFINISHED_PULL));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows an error if the device is offline before the first pull ends', async () => {
    const { store, services } = await renderProgress();

    await act(async () => services.network.setOnline(false));
    await act(async () => store.dispatch(UNFINISHED_PULL));

    expect(screen.getByText('Can’t reach Knurl')).toBeOnTheScreen();
  });

  it('marks a partly pulled history as incomplete', async () => {
    const { store } = await renderProgress([buildSingleSetRecord('2027-01-04')]);

    await act(async () => store.dispatch(UNFINISHED_PULL));

    expect(screen.getByText(/some sessions may be missing/)).toBeOnTheScreen();
  });
});
