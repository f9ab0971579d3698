import { pushRecords } from '../../../dev/stack/apiUser';
import { enableTrainerMode } from '../../../dev/stack/trainerLinks';
import { buildPost, buildSession } from '../../../src/testing/recordBuilders';
import type { RecordIds } from '../support/scenario';
import { createNamedUser, type DataSet } from './dataSet';

/** Creates a lifter and a trainer without records, and a stranger's post without reactions. */
export async function createEmptyDataSet(demoIds: RecordIds): Promise<DataSet> {
  const lifter = await createNamedUser('alex_new', { displayName: 'Alex Moreno' });
  const trainer = await createNamedUser('coach_kim', { displayName: 'Kim Larsen' });
  await enableTrainerMode(trainer, 'Newly qualified strength coach.');

  const author = await createNamedUser('robin_h', { displayName: 'Robin Hart' });
  const session = buildSession();
  const post = buildPost({ type: 'session', refId: session.id, title: session.title });
  await pushRecords(author, [
    { kind: 'session', data: session },
    { kind: 'post', data: post },
  ]);

  return {
    loginNames: { lifter: lifter.loginName, trainer: trainer.loginName },
    ids: { ...demoIds, userId: lifter.id, otherUserId: trainer.id, otherSessionPostId: post.id },
  };
}
