import { subMinutes } from 'date-fns';

import type { GraphRange } from '../../../src/api/generated';
import { buildExerciseHistory } from '../../../src/domain/exerciseHistory';
import { buildCardContent } from '../../../src/features/graphSharing/cardContent';
import { pushRecords, requireSuccess } from '../../stack/apiUser';
import { uploadImage } from '../../stack/mediaUpload';
import { renderGraphCard } from '../graphArtwork';
import { createSeededId } from '../seeds';
import type { DemoUser } from '../types';
import { createPost } from './posts';

interface GraphPostTemplate {
  exerciseName: string;
  range: GraphRange;
  caption: string;
  ageMinutes: number;
}

/** By login name. */
const GRAPH_POSTS: Record<string, GraphPostTemplate> = {
  maya: {
    exerciseName: 'Back Squat',
    range: 'all_time',
    caption: 'Seven months of triples. Boring works.',
    ageMinutes: 190,
  },
  priya: {
    exerciseName: 'Hip Thrust',
    range: 'three_months',
    caption: 'Running out of plates at my gym.',
    ageMinutes: 1750,
  },
};

export async function loadGraphPosts(users: DemoUser[], now: Date): Promise<void> {
  for (const user of users) {
    const template = GRAPH_POSTS[user.loginName];
    if (template) {
      await postGraph(user, template, now);
    }
  }
}

async function postGraph(user: DemoUser, template: GraphPostTemplate, now: Date): Promise<void> {
  const { exerciseName, range, caption, ageMinutes } = template;
  const postedAt = subMinutes(now, ageMinutes);
  const { exercises } = await requireSuccess(user.api.GET('/exercises'));
  const exercise = exercises.find(({ name }) => name === exerciseName);
  const sessions = user.sessions.filter(({ endedAt }) => endedAt <= postedAt.toISOString());
  const entries = exercise && buildExerciseHistory(sessions).get(exercise.id);
  const content =
    entries &&
    buildCardContent({ exercise, entries, range, account: user.lifter.profile, today: postedAt });
  if (!content) {
    throw new Error(`${user.loginName} has no session of ${exerciseName} in range ${range}`);
  }

  const mediaId = createSeededId(user.loginName, 'graph', exercise.id);
  await uploadImage(user, mediaId, renderGraphCard(content));
  const post = createPost(user, 'graph', exercise.id, postedAt.toISOString());
  await pushRecords(user, [
    { kind: 'post', data: { ...post, caption, mediaId, graph: content.summary } },
  ]);
}
