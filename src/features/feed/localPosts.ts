// Derives what a post shows from its author's own records, without the server.
import type {
  Account,
  FeedPost,
  Post,
  PostContent,
  PostDetail,
  UserSummary,
  Workout,
} from '../../api/generated';
import type { ExercisesById } from '../../domain/exercises';
import {
  buildSessionContent,
  buildTimelineContent,
  buildWorkoutContent,
} from '../../domain/postContent';
import type { RootState } from '../../store/types';

type Records = RootState['records'];

export interface PostSources {
  account: Account;
  records: Records;
  exercisesById: ExercisesById;
}

/** Returns the workout that a post of the session links to: its own, unless private or deleted. */
export function findLinkedWorkout(sessionId: string, records: Records): Workout | undefined {
  const workoutId = records.session[sessionId]?.data.workoutId;
  const workout = workoutId ? records.workout[workoutId]?.data : undefined;
  return workout && !isWorkoutHidden(workout) ? workout : undefined;
}

/** Returns null if the record that `post.refId` names is not on the device. */
export function buildFeedPost(post: Post, sources: PostSources): FeedPost | null {
  const { account, records } = sources;
  const content = buildPostContent(post, sources);
  if (content === null) {
    return null;
  }
  const workout = records.workout[post.refId]?.data ?? findLinkedWorkout(post.refId, records);
  const bodyPhotoId = records.body_entry[post.refId]?.data.photoMediaId ?? null;
  return {
    id: post.id,
    author: buildAuthor(account),
    createdAt: post.createdAt,
    visibility: getEffectiveVisibility(post, workout),
    caption: post.caption,
    mediaId: post.timelineParts?.photo ? bodyPhotoId : post.mediaId,
    imageUrl: null,
    workoutId: workout?.id ?? null,
    savedCopyId: null,
    likeCount: 0,
    commentCount: 0,
    likedByViewer: false,
    content,
  };
}

export function buildPostDetail(post: Post, sources: PostSources): PostDetail | null {
  const feedPost = buildFeedPost(post, sources);
  if (feedPost === null) {
    return null;
  }
  const session = sources.records.session[post.refId]?.data;
  const sessionExercises = (session?.exercises ?? [])
    .map((exercise) => ({
      ...exercise,
      note: null,
      sets: exercise.sets.filter(({ done }) => done),
    }))
    .filter(({ sets }) => sets.length > 0);
  return {
    post: feedPost,
    sessionExercises,
    personalBests: session?.personalBests ?? [],
    exercises: sessionExercises.flatMap(
      ({ exerciseId }) => sources.exercisesById.get(exerciseId) ?? [],
    ),
  };
}

/** Returns true if the viewer's own records hide the post, which the server may not know yet. */
export function isPostHidden({ id, workoutId }: FeedPost, records: Records): boolean {
  const post = records.post[id]?.data;
  if (post === undefined) {
    return false;
  }
  const workout = workoutId ? records.workout[workoutId]?.data : undefined;
  const session = records.session[post.refId]?.data;
  const bodyEntry = records.body_entry[post.refId]?.data;
  return (
    [post, session, bodyEntry].some((record) => record?.deleted) ||
    bodyEntry?.shared === false ||
    (workout !== undefined && isWorkoutHidden(workout))
  );
}

function isWorkoutHidden(workout: Workout): boolean {
  return workout.deleted || workout.visibility === 'private';
}

function getEffectiveVisibility(post: Post, workout: Workout | undefined): Post['visibility'] {
  const hasWorkoutVisibility = post.type === 'workout' || post.visibility === 'public';
  return workout && hasWorkoutVisibility ? workout.visibility : post.visibility;
}

export function buildAuthor(account: Account): UserSummary {
  const { id, handle, displayName, avatarMediaId, avatarUrl, gym, isTrainer } = account;
  return { id, handle: handle ?? '', displayName, avatarMediaId, avatarUrl, gym, isTrainer };
}

function buildPostContent(
  { type, refId, title, graph, timelineParts }: Post,
  { records, exercisesById }: PostSources,
): PostContent | null {
  switch (type) {
    case 'workout': {
      const workout = records.workout[refId]?.data;
      return workout ? { type, ...buildWorkoutContent(workout, exercisesById) } : null;
    }
    case 'session': {
      const session = records.session[refId]?.data;
      return session ? { type, ...buildSessionContent(session, title ?? '', exercisesById) } : null;
    }
    case 'graph': {
      const exercise = exercisesById.get(refId);
      return exercise && graph ? { type, exerciseName: exercise.name, graph } : null;
    }
    case 'timeline': {
      const entry = records.body_entry[refId]?.data;
      return entry && timelineParts
        ? { type, ...buildTimelineContent(entry, timelineParts) }
        : null;
    }
  }
}
