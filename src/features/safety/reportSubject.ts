import type { BlockedUser } from '../../api/generated';

/** What a report is about. `user` is the author, or the owner of the profile. */
export interface ReportSubject {
  target: 'user' | 'post' | 'comment' | 'workout';
  targetId: string;
  user: BlockedUser;
}
