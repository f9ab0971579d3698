import type { UserProfile, UserSummary } from '../api/generated';

export const OTHER_USER: UserSummary = {
  id: '00000000-0000-7000-8000-000000000002',
  handle: 'nadia',
  displayName: 'Nadia Okafor',
  avatarMediaId: null,
  avatarUrl: null,
  gym: 'Eastside Barbell',
  isTrainer: false,
};

export function buildUserProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    user: OTHER_USER,
    trainerBio: null,
    followerCount: 1204,
    followingCount: 96,
    workoutCount: 7,
    approvesFollowers: false,
    followState: 'none',
    followsViewer: false,
    ...overrides,
  };
}
