import type { Activity, PostType } from '../../api/generated';

const POST_NOUNS: Record<PostType, string> = {
  workout: 'workout',
  session: 'session',
  graph: 'graph of',
  timeline: 'check-in',
};

/** Returns the words between the actor's name and the activity's `title`, which may be null. */
export function formatActivityAction({ kind, postType }: Activity): string {
  const noun = POST_NOUNS[postType ?? 'workout'];
  switch (kind) {
    case 'follow':
      return 'started following you';
    case 'follow_request':
      return 'asked to follow you';
    case 'follow_accepted':
      return 'accepted your follow request';
    case 'like':
      return `liked your ${noun}`;
    case 'comment':
      return `commented on your ${noun}`;
    case 'save':
      return `saved your ${noun}`;
    case 'workout_assigned':
      return 'assigned you';
    case 'assignment_updated':
      return 'updated your workout';
    case 'assignment_withdrawn':
      return 'withdrew the workout';
    case 'assignment_conflict':
      return 'made a later change that replaced your edit of';
    case 'feedback':
      return 'left feedback on your session';
    case 'trainer_link_started':
      return 'joined as your client';
    case 'trainer_link_ended':
      return 'stopped training with you';
  }
}
