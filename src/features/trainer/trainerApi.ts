import { baseApi } from '../../api/baseApi';

export const TRAINER_TAGS = ['TrainerHub', 'Client', 'OwnTrainer', 'Feedback'] as const;

/** A link also gives the trainer access to the client's followers-only posts and workouts. */
export const LINK_TAGS = [...TRAINER_TAGS, 'Post', 'Workout', 'User'] as const;

export const trainerApi = baseApi.enhanceEndpoints({ addTagTypes: TRAINER_TAGS });
