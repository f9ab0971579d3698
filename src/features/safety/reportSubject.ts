import type { BlockedUser, ReportTarget } from '../../api/generated';

/** What a report is about. `user` is the author, or the owner of the profile. */
export interface ReportSubject {
  target: ReportTarget;
  targetId: string;
  user: BlockedUser;
}

export const REPORT_TITLES: Record<ReportTarget, string> = {
  post: 'Report post',
  comment: 'Report comment',
  user: 'Report profile',
  workout: 'Report workout',
};
