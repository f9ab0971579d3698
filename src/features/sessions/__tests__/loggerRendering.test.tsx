import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { FAKE_CATALOGUE } from '../../../../dev/fakes/api/FakeApi';
import * as appTextModule from '../../../components/AppText';
import * as exerciseHistoryModule from '../../../domain/exerciseHistory';
import { saveRecord } from '../../../sync/editRecords';
import { enterText, renderLogger, toggleSet } from '../../../testing/loggerActions';
import { buildSingleSetRecord } from '../../../testing/sessionHistory';
import { buildPlannedExercise, buildSessionPlan } from '../../../testing/sessionPlans';
import * as setRowModule from '../components/SetRow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Gives the virtualized list a viewport that holds all its items. */
async function mountAllExercises(): Promise<void> {
  const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  if (!scrollView) throw new Error('The logger has no ScrollView');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 390, height: 20_000 } } });
  fireEvent(scrollView, 'contentSizeChange', 390, 10_000);
  for (let batchIndex = 0; batchIndex < 5; batchIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

test('typing in a set of a 40-exercise session re-renders no other exercise', async () => {
  const renderSetRow = jest.spyOn(setRowModule, 'SetRow');
  const exercises = FAKE_CATALOGUE.slice(0, 40).map(({ name }) => buildPlannedExercise(name, [{}]));
  await renderLogger({ plan: buildSessionPlan(exercises) });
  await mountAllExercises();
  expect(screen.getAllByRole('checkbox')).toHaveLength(40);
  renderSetRow.mockClear();

  await enterText('Deadlift set 1 weight', '180');

  const renderedNames = renderSetRow.mock.calls.map(([props]) => props.exerciseName);
  expect(new Set(renderedNames)).toEqual(new Set(['Deadlift']));
});

test('the running timers re-render no text but their own', async () => {
  const renderText = jest.spyOn(appTextModule, 'AppText');
  await renderLogger();
  await toggleSet('Bench Press set 1');
  renderText.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(1000));

  const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual(['0:01', 'Rest', '1:29', '−15', '+15', 'Skip']);
});

test('completing a set does not list the history again', async () => {
  const listEntriesBefore = jest.spyOn(exerciseHistoryModule, 'listEntriesBefore');
  await renderLogger({ records: [buildSingleSetRecord('2026-01-05')] });
  expect(listEntriesBefore).toHaveBeenCalled();
  listEntriesBefore.mockClear();

  await toggleSet('Bench Press set 1');

  expect(listEntriesBefore).not.toHaveBeenCalled();
});

test('an added older session re-renders no set', async () => {
  const renderSetRow = jest.spyOn(setRowModule, 'SetRow');
  const { store } = await renderLogger({ records: [buildSingleSetRecord('2026-01-05')] });
  renderSetRow.mockClear();

  await act(() => store.dispatch(saveRecord(buildSingleSetRecord('2025-01-05'))));

  expect(renderSetRow).not.toHaveBeenCalled();
});
