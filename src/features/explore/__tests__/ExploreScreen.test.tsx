import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';

import { FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { ExplorePage } from '../../../api/generated';
import { saveRecord } from '../../../sync/editRecords';
import { buildWorkout } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildUserPage, buildWorkoutPage, OTHER_USER } from '../../../testing/profileBuilders';

const EMPTY_PAGE: ExplorePage = { workouts: [], nextCursor: null };

async function renderExplore(firstPage = buildWorkoutPage('Heavy Push')): Promise<FakeServices> {
  const services = createFakeServices();
  services.api.setRoute('get', '/explore', () => firstPage);
  await renderScreen('Tabs', { screen: 'Explore' }, { services });
  await screen.findByText('Most saved');
  return services;
}

function listQueries(services: FakeServices): Record<string, string>[] {
  return services.api.listRequests('get', '/explore').map(({ query }) => Object.fromEntries(query));
}

function enterSearchText(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Search workouts and people'), text);
}

describe('list', () => {
  test('shows the totals, author and save count of a workout', async () => {
    await renderExplore();

    expect(screen.getByText('5 exercises · 17 sets')).toBeOnTheScreen();
    expect(screen.getByText('@nadia · 1,204 saves')).toBeOnTheScreen();
  });

  test('appends the page at nextCursor', async () => {
    const services = await renderExplore({
      ...buildWorkoutPage('Heavy Push'),
      nextCursor: 'page-2',
    });
    services.api.setRoute('get', '/explore', () => buildWorkoutPage('Leg Day'));

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    expect(await screen.findByText('Leg Day')).toBeOnTheScreen();
    expect(screen.getByText('Heavy Push')).toBeOnTheScreen();
    expect(listQueries(services)).toEqual([{}, { cursor: 'page-2' }]);
  });

  test('keeps the loaded rows when the next page fails', async () => {
    const services = await renderExplore({
      ...buildWorkoutPage('Heavy Push'),
      nextCursor: 'page-2',
    });
    services.api.setRoute('get', '/explore', () => createErrorResponse(500, 'internal'));

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    expect(await screen.findByText(/load more/)).toBeOnTheScreen();
    expect(screen.getByText('Heavy Push')).toBeOnTheScreen();
  });

  test('replaces the rows on pull to refresh', async () => {
    const services = await renderExplore();
    services.api.setRoute('get', '/explore', () => buildWorkoutPage('Leg Day'));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Leg Day')).toBeOnTheScreen();
    expect(screen.queryByText('Heavy Push')).toBeNull();
  });

  test('refetches after a workout of the viewer is pushed', async () => {
    const services = createFakeServices();
    const { store } = await renderScreen('Tabs', { screen: 'Explore' }, { services });
    await screen.findByText('No public workouts yet');
    services.api.setRoute('get', '/explore', () => buildWorkoutPage('Leg Day'));

    await act(() => store.dispatch(saveRecord({ kind: 'workout', data: buildWorkout() })));

    expect(await screen.findByText('Leg Day')).toBeOnTheScreen();
  });

  test('shows a banner above the loaded rows when offline', async () => {
    const services = await renderExplore();

    await act(async () => services.network.setOnline(false));

    expect(screen.getByText(/These results may be out of date/)).toBeOnTheScreen();
    expect(screen.getByText('Heavy Push')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('sends one request with trimmed text for consecutive keystrokes', async () => {
    const services = await renderExplore();
    services.api.setRoute('get', '/explore', () => buildWorkoutPage('Leg Day'));

    ['s', 'sq', 'squat '].forEach(enterSearchText);

    await screen.findByText('Leg Day');
    expect(listQueries(services)).toEqual([{}, { q: 'squat' }]);
  });

  test('keeps the previous results while loading', async () => {
    const services = await renderExplore();
    services.api.setRoute('get', '/explore', () => new Promise(() => {}));

    enterSearchText('squat');

    expect(await screen.findByLabelText('Searching')).toBeOnTheScreen();
    expect(screen.getByText('Heavy Push')).toBeOnTheScreen();
  });

  test('replaces the previous results with an error on failure', async () => {
    const services = await renderExplore();
    services.api.setRoute('get', '/explore', () => createErrorResponse(500, 'internal'));

    enterSearchText('squat');

    expect(await screen.findByText('Couldn’t load workouts')).toBeOnTheScreen();
    expect(screen.queryByText('Heavy Push')).toBeNull();
  });

  test('accepts 100 code points', async () => {
    const services = await renderExplore();
    services.api.setRoute('get', '/explore', () => buildWorkoutPage('Leg Day'));

    enterSearchText('💪'.repeat(100));

    await screen.findByText('Leg Day');
    expect(listQueries(services)).toContainEqual({ q: '💪'.repeat(100) });
  });

  test('reports the limit at 101 characters and keeps the text', async () => {
    await renderExplore();

    enterSearchText('a'.repeat(101));

    expect(screen.getByText('Use 100 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search workouts and people')).toHaveDisplayValue('a'.repeat(101));
  });
});

describe('suggested terms', () => {
  test('searches for the selected term', async () => {
    const services = await renderExplore();
    services.api.setRoute('get', '/explore', ({ query }) =>
      query.get('q') === 'squat' ? buildWorkoutPage('Squat Volume') : EMPTY_PAGE,
    );
    const suggestions = { terms: ['squat'], isCorrection: true };
    services.api.setRoute('get', '/explore/suggestions', () => suggestions);
    enterSearchText('sqaut');

    fireEvent.press(await screen.findByLabelText('squat'));

    expect(await screen.findByText('Squat Volume')).toBeOnTheScreen();
  });

  test('requests terms under the active filters', async () => {
    const services = await renderExplore();
    services.api.setRoute('get', '/explore', () => EMPTY_PAGE);
    services.api.setRoute('get', '/explore/suggestions', ({ query }) => ({
      terms: query.get('muscle') === 'chest' ? ['Bench Press'] : [],
      isCorrection: false,
    }));

    fireEvent.press(screen.getByLabelText('Chest'));
    enterSearchText('zzz');

    expect(await screen.findByLabelText('Bench Press')).toBeOnTheScreen();
  });
});

describe('people', () => {
  test('keeps a suggested user listed after a follow', async () => {
    const services = createFakeServices();
    services.api.setRoute('get', '/explore/suggested-users', () => buildUserPage({}));
    services.api.setRoute('post', '/follows', () => ({ followState: 'following' as const }));
    await renderScreen('Tabs', { screen: 'Explore' }, { services });
    await screen.findByText('1.2k followers');
    services.api.setRoute('get', '/explore/suggested-users', () => buildUserPage());
    services.api.setRoute('get', '/explore', () => buildWorkoutPage('Leg Day'));

    fireEvent.press(screen.getByLabelText('Follow Nadia Okafor'));

    await screen.findByText('Leg Day');
    expect(screen.getByLabelText('Following Nadia Okafor')).toBeOnTheScreen();
  });

  test('shows matching users beside the workouts', async () => {
    const services = await renderExplore();
    services.api.setRoute('get', '/explore/users', () => buildUserPage({}));

    enterSearchText('east');

    expect(await screen.findByText('@nadia · Eastside Barbell')).toBeOnTheScreen();
    expect(screen.getByText('Heavy Push')).toBeOnTheScreen();
  });

  test('lists the fourth user behind See all', async () => {
    const services = await renderExplore();
    const entries = ['Ana', 'Ben', 'Cem', 'Dee'].map((name) => ({
      user: { ...OTHER_USER, id: name, displayName: name },
    }));
    services.api.setRoute('get', '/explore/users', () => buildUserPage(...entries));
    enterSearchText('east');
    await screen.findByText('Cem');
    expect(screen.queryByText('Dee')).toBeNull();

    fireEvent.press(screen.getByLabelText('See all'));

    expect(await screen.findByText('Dee')).toBeOnTheScreen();
  });

  test('keeps the workouts when the people search fails', async () => {
    const services = await renderExplore();
    services.api.setRoute('get', '/explore/users', () => createErrorResponse(500, 'internal'));

    enterSearchText('east');

    expect(await screen.findByText('Couldn’t load people')).toBeOnTheScreen();
    expect(screen.getByText('Heavy Push')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('combines the muscle group and the exercise count', async () => {
    const services = await renderExplore();
    services.api.setRoute('get', '/explore', ({ query }) =>
      buildWorkoutPage(query.has('count') ? 'Bench Day' : 'Heavy Push'),
    );

    fireEvent.press(screen.getByLabelText('Chest'));
    fireEvent.press(screen.getByLabelText('Any length'));
    fireEvent.press(await screen.findByLabelText('4–6 exercises'));

    await screen.findByText('Bench Day');
    expect(listQueries(services).at(-1)).toEqual({ muscle: 'chest', count: 'four_to_six' });
  });

  test('restores the results on Clear filters', async () => {
    const services = await renderExplore();
    services.api.setRoute('get', '/explore', ({ query }) =>
      query.has('muscle') ? EMPTY_PAGE : buildWorkoutPage('Heavy Push'),
    );
    fireEvent.press(screen.getByLabelText('Calves'));

    fireEvent.press(await screen.findByLabelText('Clear filters'));

    expect(await screen.findByText('Heavy Push')).toBeOnTheScreen();
  });
});

describe('save button', () => {
  test('counts the save before the response', async () => {
    const services = await renderExplore();
    services.api.setRoute('post', '/workouts/{id}/save', () => new Promise(() => {}));

    fireEvent.press(screen.getByLabelText('Save Heavy Push'));

    expect(await screen.findByText('@nadia · 1,205 saves')).toBeOnTheScreen();
  });

  test('does not count an earlier save twice', async () => {
    await renderExplore(buildWorkoutPage('Heavy Push', { savedCopyId: 'copy-id' }));

    expect(screen.getByLabelText('Open your saved copy of Heavy Push')).toBeOnTheScreen();
    expect(screen.getByText('@nadia · 1,204 saves')).toBeOnTheScreen();
  });

  test('is absent on a workout of the viewer', async () => {
    await renderExplore(
      buildWorkoutPage('Heavy Push', { author: { ...OTHER_USER, id: FAKE_USER_ID } }),
    );

    expect(screen.queryByLabelText('Save Heavy Push')).toBeNull();
  });
});
