import * as v from 'valibot';

import type { MeasurementType } from '../../../api/generated';
import { MUSCLE_GROUPS } from '../../../domain/exercises';
import { exerciseNameSchema } from '../../../domain/textSchemas';
import { exerciseEntries } from '../../../sync/storedSchemas';

export const exerciseFormSchema = v.object({
  name: exerciseNameSchema,
  muscleGroup: v.pipe(
    v.nullable(exerciseEntries.muscleGroup),
    v.picklist(MUSCLE_GROUPS, 'Choose the muscle group it trains most.'),
  ),
  secondaryMuscles: exerciseEntries.secondaryMuscles,
  equipment: exerciseEntries.equipment,
  measurementType: exerciseEntries.measurementType,
  mediaIds: v.array(v.string()),
});

export type ExerciseInput = v.InferInput<typeof exerciseFormSchema>;
export type ExerciseValues = v.InferOutput<typeof exerciseFormSchema>;

export const MEASUREMENT_TYPE_LABELS: Record<MeasurementType, string> = {
  weight_reps: 'Weight and reps',
  bodyweight_reps: 'Bodyweight reps',
  assisted_reps: 'Assisted reps',
  duration: 'Time',
  distance_duration: 'Distance and time',
};
