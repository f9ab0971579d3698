import { subHours } from 'date-fns';

import type { Post, PostType } from '../../../src/api/generated';
import { pushRecords } from '../../stack/apiUser';
import { createSeededId, getSeededFraction } from '../seeds';
import type { DemoUser } from '../types';

const WORKOUT_POST_COUNT_PER_USER = 2;
const MAX_WORKOUT_POST_AGE_HOURS = 7 * 24;

export async function loadPosts(users: DemoUser[], now: Date): Promise<void> {
  for (const user of users) {
    const posts = [...generateWorkoutPosts(user, now), ...generateSessionPosts(user)];
    await pushRecords(
      user,
      posts.map((data) => ({ kind: 'post', data })),
    );
  }
}

function generateWorkoutPosts(user: DemoUser, now: Date): Post[] {
  return user.workouts
    .filter(({ visibility }) => visibility === 'public')
    .slice(0, WORKOUT_POST_COUNT_PER_USER)
    .map((workout) => {
      const ageHours = getSeededFraction(workout.id, 'post') * MAX_WORKOUT_POST_AGE_HOURS;
      const post = createPost(user, 'workout', workout.id, subHours(now, ageHours).toISOString());
      return { ...post, caption: workout.description };
    });
}

function generateSessionPosts(user: DemoUser): Post[] {
  const { sessionCaptions } = user.lifter;
  return user.sessions
    .toReversed()
    .slice(0, sessionCaptions.length)
    .map((session, index) => ({
      ...createPost(user, 'session', session.id, session.endedAt),
      title: session.title,
      caption: sessionCaptions[index] ?? null,
    }));
}

export function createPost(
  author: DemoUser,
  type: PostType,
  refId: string,
  createdAt: string,
): Post {
  return {
    id: createSeededId(author.loginName, 'post', refId),
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    authorId: author.id,
    type,
    refId,
    visibility: 'public',
    caption: null,
    title: null,
    mediaId: null,
    graph: null,
    timelineParts: null,
  };
}
