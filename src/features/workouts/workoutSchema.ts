import * as v from 'valibot';

import type { Workout, WorkoutItem } from '../../api/generated';
import { LIMITS } from '../../domain/limits';
import { descriptionSchema, titleSchema } from '../../domain/textSchemas';

/** The fields of a workout that the form edits. */
export type WorkoutValues = Pick<
  Workout,
  'title' | 'description' | 'visibility' | 'scheduledWeekdays' | 'items'
>;

export const ITEM_LIMIT_MESSAGE = `A workout can have up to ${LIMITS.exercisesPerWorkout.max} exercises.`;

export const workoutFormSchema = v.object({
  // The title input is multiline so that it wraps, which lets pasted text contain line breaks.
  title: v.pipe(
    v.string(),
    v.transform((title) => title.replace(/[\r\n]+/g, ' ')),
    titleSchema,
  ),
  description: descriptionSchema,
  visibility: v.picklist(['private', 'followers', 'public']),
  shouldShare: v.boolean(),
  scheduledWeekdays: v.array(v.number()),
  items: v.pipe(
    // `createItemSchema` validates the fields of an item when it is edited.
    v.custom<WorkoutItem[]>(Array.isArray),
    v.minLength(LIMITS.exercisesPerWorkout.min, 'Add at least one exercise.'),
    v.maxLength(LIMITS.exercisesPerWorkout.max, ITEM_LIMIT_MESSAGE),
  ),
});

export type WorkoutFormValues = v.InferOutput<typeof workoutFormSchema>;
