import { screen, waitFor } from '@testing-library/react-native';

import { baseApi } from '../../api/baseApi';
import type { SyncRecord } from '../../api/generated';
import { OTHER_USER } from '../../testing/profileBuilders';
import {
  buildBodyEntry,
  buildSession,
  buildWorkout,
  getCatalogueId,
} from '../../testing/recordBuilders';
import { renderScreen } from '../../testing/renderScreen';
import type { RootRoutes } from '../types';

const UNKNOWN_ID = '00000000-0000-7000-8000-00000000dead';

const workout = buildWorkout();
const session = buildSession();
const bodyEntry = buildBodyEntry();
const exerciseId = getCatalogueId('Bench Press');
const records: SyncRecord[] = [
  { kind: 'workout', data: workout },
  { kind: 'session', data: session },
  { kind: 'body_entry', data: bodyEntry },
];

// The type requires an entry for each new route. The tabs and the logger have their own tests.
const ROUTE_PARAMS: Omit<RootRoutes, 'Tabs' | 'SessionLogger'> = {
  Activity: undefined,
  AssignmentBuilder: undefined,
  AssignmentEditor: { clientId: UNKNOWN_ID, workoutId: UNKNOWN_ID },
  AssignWorkout: {},
  BlockedUsers: undefined,
  BodyEntryEditor: { entryId: bodyEntry.id },
  ClientDetail: { clientId: UNKNOWN_ID },
  ClientSession: { clientId: UNKNOWN_ID, sessionId: UNKNOWN_ID },
  CustomExercises: undefined,
  DeleteAccount: undefined,
  EditProfile: undefined,
  ExerciseEditor: { exerciseId: UNKNOWN_ID },
  ExercisePicker: { requestId: 'request', maxCount: 40 },
  ExerciseProgress: { exerciseId },
  Export: undefined,
  FollowList: { userId: UNKNOWN_ID, kind: 'followers' },
  FollowRequests: undefined,
  Import: undefined,
  InvalidLink: undefined,
  JoinTrainer: undefined,
  MediaViewer: { title: 'Pin Press', mediaIds: [UNKNOWN_ID] },
  OwnTrainer: undefined,
  PeopleSearch: { text: 'nadia' },
  PhotoComparison: {},
  PostComments: { postId: UNKNOWN_ID },
  PostComparison: { postId: UNKNOWN_ID },
  PostDetail: { postId: UNKNOWN_ID },
  PostGraph: {
    exerciseId,
    mediaId: UNKNOWN_ID,
    graph: { metric: 'estimated_max', range: 'one_year', latestValue: 116.7, gain: 5 },
  },
  PostLikes: { postId: UNKNOWN_ID },
  Report: { target: 'post', targetId: UNKNOWN_ID, user: OTHER_USER },
  SessionDetail: { sessionId: session.id },
  SessionEditor: { sessionId: session.id },
  SessionSummary: { sessionId: session.id },
  Settings: undefined,
  ShareBodyEntry: { entryId: bodyEntry.id },
  ShareGraph: { exerciseId, range: 'one_year' },
  ShareSession: { sessionId: session.id },
  ShareWorkout: { workoutId: workout.id },
  SyncStatus: undefined,
  TrainerHub: undefined,
  TrainerMode: undefined,
  UserProfile: { userId: UNKNOWN_ID },
  WorkoutBuilder: { workoutId: workout.id },
  WorkoutDetail: { workoutId: workout.id },
};

const routeNames = Object.keys(ROUTE_PARAMS) as (keyof typeof ROUTE_PARAMS)[];

test.each(routeNames)('%s renders with a button that closes it', async (name) => {
  const { store } = await renderScreen(name, ROUTE_PARAMS[name], { records });
  await waitFor(() => expect(store.dispatch(baseApi.util.getRunningQueriesThunk())).toEqual([]));

  const closeButtons = await screen.findAllByRole('button', { name: /^(Back|Close|Done)$/ });

  expect(closeButtons[0]).toBeEnabled();
});
