import type { FeedPost } from '../../../src/api/generated';
import { requireSuccess } from '../../stack/apiUser';
import { createSeededId, getSeededFraction } from '../seeds';
import type { DemoUser } from '../types';

const LIKE_PROBABILITY = 0.6;
const THREAD_PROBABILITY = 0.75;

/** A comment, the post author's reply, and optionally a comment by a third user. */
type CommentThread = readonly [string, string, string?];

const PERSONAL_BEST_THREADS: CommentThread[] = [
  [
    'Huge! That record has been coming for weeks.',
    'Thanks! Sleeping properly finally paid off.',
    'Next stop: another plate 💪',
  ],
  ['Congrats! Did you have another rep in you?', 'Maybe half of one 😅'],
  [
    'What did you change this block?',
    'Fewer sets and longer rests. That’s honestly it.',
    'Stealing that.',
  ],
];

const SESSION_THREADS: CommentThread[] = [
  ['How long do you rest between the heavy sets?', 'About three minutes. Less on the accessories.'],
  [
    'Tried this with my numbers. Humbling.',
    'It gets easier by week three, promise.',
    'Can confirm.',
  ],
  ['You never miss a week.', 'Showing up is most of it.'],
];

const WORKOUT_THREADS: CommentThread[] = [
  ['Saved. Does it fit in an hour?', 'Just about, if you stay off your phone.'],
  [
    'Would this work for a beginner?',
    'Yes. Drop one set from each exercise at first.',
    'That’s how I started it. Worked well.',
  ],
];

const GRAPH_THREADS: CommentThread[] = [
  ['That line only knows one direction.', 'You can spot every deload, though.'],
  ['Same programme the whole way?', 'Same lifts, a little more weight each month.'],
];

const TIMELINE_THREADS: CommentThread[] = [
  ['The consistency shows. Strength holding up?', 'So far, yes. Protein and sleep.'],
];

/** Users like and discuss each other's public posts. */
export async function loadReactions(users: DemoUser[]): Promise<void> {
  for (const author of users) {
    const otherUsers = users.filter(({ id }) => id !== author.id);
    const { posts } = await requireSuccess(
      author.api.GET('/users/{id}/posts', { params: { path: { id: author.id } } }),
    );
    for (const post of posts.filter(({ visibility }) => visibility === 'public')) {
      await addLikes(post, otherUsers);
      await addComments(post, author, otherUsers);
    }
  }
}

async function addLikes({ id }: FeedPost, users: DemoUser[]): Promise<void> {
  for (const user of users) {
    if (getSeededFraction(id, 'like', user.loginName) < LIKE_PROBABILITY) {
      await requireSuccess(user.api.PUT('/posts/{id}/like', { params: { path: { id } } }));
    }
  }
}

async function addComments(
  post: FeedPost,
  author: DemoUser,
  otherUsers: DemoUser[],
): Promise<void> {
  const getRank = ({ loginName }: DemoUser): number =>
    getSeededFraction(post.id, 'rank', loginName);
  const [firstUser, secondUser] = otherUsers.toSorted(
    (first, second) => getRank(first) - getRank(second),
  );
  const thread = selectThread(post);
  for (const [index, user] of [firstUser, author, secondUser].entries()) {
    const body = thread?.[index];
    if (user && body) {
      await requireSuccess(
        user.api.POST('/posts/{id}/comments', {
          params: { path: { id: post.id } },
          body: { id: createSeededId(post.id, 'comment', index), body },
        }),
      );
    }
  }
}

function selectThread(post: FeedPost): CommentThread | undefined {
  if (getSeededFraction(post.id, 'hasThread') >= THREAD_PROBABILITY) return undefined;
  const threads = listThreads(post);
  return threads[Math.floor(getSeededFraction(post.id, 'thread') * threads.length)];
}

function listThreads({ content }: FeedPost): CommentThread[] {
  if (content.type === 'workout') return WORKOUT_THREADS;
  if (content.type === 'graph') return GRAPH_THREADS;
  if (content.type === 'timeline') return TIMELINE_THREADS;
  return content.personalBest ? PERSONAL_BEST_THREADS : SESSION_THREADS;
}
