import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCatalogueId } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSingleSetRecord, createFixedDateServices } from '../../../testing/sessionHistory';

const exerciseId = getCatalogueId('Bench Press');

function createOptions() {
  const records = [
    buildSingleSetRecord('2026-03-02', { weightKg: 80, reps: 1 }),
    buildSingleSetRecord('2026-11-02', { weightKg: 90, reps: 1 }),
    buildSingleSetRecord('2026-11-30', { weightKg: 100, reps: 1 }),
  ];
  return { services: createFixedDateServices(), records };
}

function renderShareGraph() {
  return renderScreen('ShareGraph', { exerciseId, range: null }, createOptions());
}

test('Share on Progress opens the displayed exercise with the selected range', async () => {
  await renderScreen('Tabs', { screen: 'Progress' }, createOptions());
  fireEvent.press(await screen.findByText('1Y'));

  fireEvent.press(screen.getByLabelText('Share graph'));

  expect(
    screen.getByLabelText('Bench Press. Best estimated max, 1 year, 3 sessions: 80 kg to 100 kg'),
  ).toBeOnTheScreen();
});

test('Share on ExerciseProgress keeps the selected range', async () => {
  await renderScreen('ExerciseProgress', { exerciseId }, createOptions());
  fireEvent.press(await screen.findByText('All'));

  fireEvent.press(screen.getByLabelText('Share graph'));

  expect(screen.getByText('Best estimated max · All time')).toBeOnTheScreen();
});

test('an exercise without history has no Share button', async () => {
  await renderScreen(
    'ExerciseProgress',
    { exerciseId: getCatalogueId('Deadlift') },
    createOptions(),
  );
  await screen.findByText('No history');

  expect(screen.queryByLabelText('Share graph')).not.toBeOnTheScreen();
});

test('a range without a session cannot be posted', async () => {
  await renderShareGraph();

  fireEvent.press(screen.getByText('1M'));

  expect(screen.getByLabelText('Post to Feed')).toBeDisabled();
});

test('the text of the card ignores the system text size', async () => {
  await renderShareGraph();

  expect(screen.getByText('+10 kg')).toHaveProp('allowFontScaling', false);
});

test('Share image passes the captured file to the share sheet', async () => {
  const { services } = await renderShareGraph();

  fireEvent.press(screen.getByText('Share image'));

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toEqual([
      { uri: 'file:///cache/capture.png', mimeType: 'image/png' },
    ]),
  );
});

test('a failed capture is reported', async () => {
  const { services } = await renderShareGraph();
  jest.spyOn(services.viewCapture, 'capturePng').mockRejectedValue(new Error('Injected failure'));

  fireEvent.press(screen.getByText('Post to Feed'));

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('a graph posted offline is queued with its image and figures', async () => {
  const { services, store } = await renderShareGraph();
  act(() => services.network.setOnline(false));

  fireEvent.press(screen.getByText('Post to Feed'));
  fireEvent.press(await screen.findByText('Post'));
  await screen.findByText('Your post will go out when you’re back online.');

  expect(Object.values(store.getState().records.post)).toMatchObject([
    {
      syncState: 'pending',
      data: {
        refId: exerciseId,
        mediaId: expect.any(String),
        graph: { metric: 'estimated_max', range: 'three_months', latestValue: 100, gain: 10 },
      },
    },
  ]);
});
