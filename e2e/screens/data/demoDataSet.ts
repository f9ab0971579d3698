import assert from 'node:assert';

import { createSeededId } from '../../../dev/demo/seeds';
import { type ApiUser, requireSuccess } from '../../../dev/stack/apiUser';
import { getCatalogueId } from '../../../src/testing/recordBuilders';
import { listServerSessions } from '../../support/dataTransfer';
import { type DataSet, signInLogin } from './dataSet';

/** Finds the demo records that scenarios open. */
export async function readDemoDataSet(): Promise<DataSet> {
  const lifter = await signInLogin('sam');
  const otherUser = await signInLogin('maya');
  const trainer = await signInLogin('lena');
  const client = await signInLogin('ravi');

  const session = (await listServerSessions(lifter)).findLast(
    ({ personalBests }) => personalBests.length > 1,
  );
  const clientSession = (await listServerSessions(client)).at(-1);
  const { posts } = await requireSuccess(
    lifter.api.GET('/users/{id}/posts', { params: { path: { id: otherUser.id } } }),
  );
  const [sessionPost] = posts
    .filter(({ content }) => content.type === 'session')
    .sort((first, second) => second.commentCount - first.commentCount);
  const [invite] = (await requireSuccess(trainer.api.GET('/trainer/hub'))).invites;
  assert(session, 'sam has no session with two personal bests');
  assert(clientSession, 'ravi has no session');
  assert(sessionPost, 'maya has no session post');
  assert(invite, 'lena has no open invite');

  const otherWorkoutId = createSeededId('maya', 'Meet Prep: Squat');
  return {
    loginNames: { lifter: lifter.loginName, trainer: trainer.loginName },
    ids: {
      userId: lifter.id,
      workoutId: createSeededId('sam', 'Push Day'),
      sessionId: session.id,
      exerciseId: getCatalogueId('Bench Press'),
      entryId: createSeededId('sam', 'timeline', 0),
      otherUserId: otherUser.id,
      otherWorkoutId,
      otherSessionPostId: sessionPost.id,
      otherWorkoutPostId: createSeededId('maya', 'post', otherWorkoutId),
      clientId: client.id,
      newClientId: (await signInLogin('jonas')).id,
      clientSessionId: clientSession.id,
      clientWorkoutId: await getAssignedWorkoutId(trainer, client),
      inviteCode: invite.code,
    },
  };
}

export async function getAssignedWorkoutId(trainer: ApiUser, client: ApiUser): Promise<string> {
  const { assignments } = await requireSuccess(
    trainer.api.GET('/trainer/clients/{id}', { params: { path: { id: client.id } } }),
  );
  assert(assignments[0], `${client.loginName} has no assigned workout`);
  return assignments[0].workout.id;
}
