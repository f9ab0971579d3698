import { v7 as generateId } from 'uuid';

import type { FeedPost, PostContent, SessionContent, WorkoutContent } from '../api/generated';
import { OTHER_USER } from './profileBuilders';

export function buildWorkoutPostContent(overrides: Partial<WorkoutContent> = {}): PostContent {
  return {
    type: 'workout',
    title: 'Squat Volume',
    exerciseCount: 1,
    setCount: 4,
    muscleGroups: ['quadriceps'],
    secondaryMuscles: ['glutes'],
    exercises: [{ name: 'Back Squat', targetSets: 4, targetReps: 8, targetDurationSec: null }],
    ...overrides,
  };
}

export function buildSessionPostContent(overrides: Partial<SessionContent> = {}): PostContent {
  return {
    type: 'session',
    title: 'Heavy Push',
    durationSec: 3480,
    volumeKg: 1700,
    exerciseCount: 1,
    setCount: 4,
    muscleGroups: ['chest'],
    secondaryMuscles: ['triceps'],
    exercises: [
      {
        name: 'Bench Press',
        measurementType: 'weight_reps',
        setCount: 4,
        bestSet: {
          weightKg: 85,
          enteredUnit: 'kg',
          reps: 5,
          durationSec: null,
          distanceMeters: null,
        },
      },
    ],
    personalBest: null,
    ...overrides,
  };
}

/** By default, a public session post by `OTHER_USER`. */
export function buildServerPost(overrides: Partial<FeedPost> = {}): FeedPost {
  return {
    id: generateId(),
    author: OTHER_USER,
    createdAt: new Date().toISOString(),
    visibility: 'public',
    caption: null,
    mediaId: null,
    imageUrl: null,
    workoutId: null,
    savedCopyId: null,
    likeCount: 0,
    commentCount: 0,
    likedByViewer: false,
    content: buildSessionPostContent(),
    ...overrides,
  };
}
