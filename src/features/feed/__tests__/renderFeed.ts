import { FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { FeedPost, SyncRecord, Workout } from '../../../api/generated';
import { buildServerPost, buildWorkoutPostContent } from '../../../testing/postBuilders';
import { OTHER_USER } from '../../../testing/profileBuilders';
import { buildPost } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';

export function createFeedServices(posts: FeedPost[]): FakeServices {
  const services = createFakeServices();
  services.api.setRoute('get', '/feed', () => ({ posts, nextCursor: null }));
  return services;
}

export function renderFeed(services: FakeServices, records: SyncRecord[] = []) {
  return renderScreen('Tabs', { screen: 'Feed' }, { services, records });
}

/** Renders a Feed that lists the viewer's synced post of `workout`. */
export function renderOwnWorkoutPost(workout: Workout) {
  const post = buildPost({ type: 'workout', refId: workout.id });
  const serverPost = buildServerPost({
    id: post.id,
    author: { ...OTHER_USER, id: FAKE_USER_ID },
    workoutId: workout.id,
    content: buildWorkoutPostContent({ title: workout.title }),
  });
  return renderFeed(createFeedServices([serverPost]), [
    { kind: 'workout', data: workout },
    { kind: 'post', data: post },
  ]);
}
