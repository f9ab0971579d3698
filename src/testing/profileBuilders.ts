import type {
  ExplorePage,
  UserListEntry,
  UserPage,
  UserProfile,
  UserSummary,
  WorkoutSummary,
} from '../api/generated';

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

/** Returns the last page of a list, with one entry for each argument. */
export function buildUserPage(...entries: Partial<UserListEntry>[]): UserPage {
  return { users: entries.map((overrides) => buildUserProfile(overrides)), nextCursor: null };
}

export function buildWorkoutPage(
  title: string,
  overrides: Partial<WorkoutSummary> = {},
): ExplorePage {
  const workout: WorkoutSummary = {
    id: title,
    author: OTHER_USER,
    title,
    exerciseCount: 5,
    setCount: 17,
    muscleGroups: ['chest'],
    saveCount: 1204,
    savedCopyId: null,
    ...overrides,
  };
  return { workouts: [workout], nextCursor: null };
}
