import type { Exercise, WorkoutItem } from '../../../src/api/generated';
import { createRecordBase } from '../../../src/sync/localRecord';
import { pushRecords } from '../../stack/apiUser';
import { uploadImage } from '../../stack/mediaUpload';
import { renderSquat } from '../artwork';
import { createSeededId } from '../seeds';
import type { DemoUser } from '../types';

const AUTHOR_LOGIN_NAME = 'maya';
/** The training step pushed the workout with mutation id 1. */
const EDIT_MUTATION_ID = 2;

/** Appends a custom exercise with images to a public workout. */
export async function loadCustomExercise(users: DemoUser[], now: Date): Promise<void> {
  const author = users.find(({ loginName }) => loginName === AUTHOR_LOGIN_NAME);
  const workout = author?.workouts[0];
  if (!author || !workout) {
    throw new Error(`The demo data has no workout of ${AUTHOR_LOGIN_NAME}.`);
  }

  const exercise: Exercise = {
    ...createRecordBase(createSeededId(author.loginName, 'exercise'), now),
    ownerId: author.id,
    name: 'Anderson Squat',
    muscleGroup: 'quadriceps',
    secondaryMuscles: ['glutes', 'core'],
    equipment: 'barbell',
    measurementType: 'weight_reps',
    mediaIds: await uploadSquatImages(author),
    isCustom: true,
    sourceExerciseId: null,
    archived: false,
  };
  const item: WorkoutItem = {
    id: createSeededId(exercise.id, 'item'),
    exerciseId: exercise.id,
    position: workout.items.length,
    targetSets: 3,
    targetReps: 2,
    targetDurationSec: null,
    targetWeightKg: 80,
    enteredUnit: 'kg',
    restSec: 180,
    note: 'Every rep starts from a dead stop on the pins.',
    supersetGroup: null,
  };
  await pushRecords(
    author,
    [
      { kind: 'exercise', data: exercise },
      { kind: 'workout', data: { ...workout, items: [...workout.items, item] } },
    ],
    EDIT_MUTATION_ID,
  );
}

function uploadSquatImages(author: DemoUser): Promise<string[]> {
  return Promise.all(
    (['bottom', 'halfway', 'top'] as const).map(async (phase) => {
      const mediaId = createSeededId(author.loginName, 'squat', phase);
      await uploadImage(author, mediaId, renderSquat(phase));
      return mediaId;
    }),
  );
}
