import type { Slug } from 'react-native-body-highlighter';

import type { MuscleGroup } from '../../src/api/generated';

/** The body parts that are highlighted for each muscle group. */
export const MUSCLE_SLUGS: Record<MuscleGroup, readonly Slug[]> = {
  chest: ['chest'],
  back: ['upper-back'],
  lower_back: ['lower-back'],
  traps: ['trapezius'],
  shoulders: ['deltoids'],
  biceps: ['biceps'],
  triceps: ['triceps'],
  forearms: ['forearm'],
  core: ['abs', 'obliques'],
  glutes: ['gluteal'],
  quadriceps: ['quadriceps'],
  hamstrings: ['hamstring'],
  adductors: ['adductors'],
  calves: ['calves', 'tibialis'],
  neck: ['neck'],
  full_body: [
    'trapezius',
    'deltoids',
    'chest',
    'upper-back',
    'lower-back',
    'abs',
    'gluteal',
    'quadriceps',
    'hamstring',
  ],
  cardio: ['quadriceps', 'hamstring', 'calves'],
};
