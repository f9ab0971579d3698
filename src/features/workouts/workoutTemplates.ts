import type { MuscleGroup, WorkoutItem } from '../../api/generated';

interface WorkoutTemplate {
  id: string;
  title: string;
  description: string;
  muscleGroup: MuscleGroup;
  items: Pick<WorkoutItem, 'exerciseId' | 'targetSets' | 'targetReps'>[];
}

/** Ids in the exercise catalogue, which are stable across its versions. */
const EXERCISE_IDS = {
  backSquat: '16bfb716-a956-586f-bc9b-7b7f60d36d45',
  barbellRow: 'f0c08aeb-1372-53d0-90b8-fd069812209b',
  benchPress: 'deb7fb4e-e656-505c-8391-01f8eee53aa0',
  dumbbellCurl: '492869f1-9a6c-56c9-98e0-61290df9b56f',
  facePull: 'fd32fbd8-02ce-5c62-86ea-e707d324bec4',
  inclineDumbbellPress: '1c2622f6-030c-5ae2-8375-ff9030c1c364',
  latPulldown: '60da96af-dd53-5299-9f53-2b263a4843f7',
  lateralRaise: 'b9724b24-ffaf-56b5-bba0-64526a175cb4',
  legPress: '5d3745dd-c919-5b2d-a3db-24eeb1b91f58',
  overheadPress: '32f2f97c-bef5-53c8-9034-ef406e060e99',
  romanianDeadlift: 'b9fb5215-78f7-55f7-aaa1-ea1423246b04',
  seatedLegCurl: 'ac692afe-e3d9-5676-b559-8e0bd9c255a9',
  standingCalfRaise: '1c19def6-c861-5aea-94bb-cd93d11c308c',
  tricepsPushdown: '393fbfba-84d2-5fcf-84d0-729824a1aed0',
};

export const WORKOUT_TEMPLATES: readonly WorkoutTemplate[] = [
  {
    id: 'full_body',
    title: 'Full Body',
    description: 'The big lifts, three times a week.',
    muscleGroup: 'full_body',
    items: [
      { exerciseId: EXERCISE_IDS.backSquat, targetSets: 3, targetReps: 5 },
      { exerciseId: EXERCISE_IDS.benchPress, targetSets: 3, targetReps: 5 },
      { exerciseId: EXERCISE_IDS.barbellRow, targetSets: 3, targetReps: 8 },
      { exerciseId: EXERCISE_IDS.overheadPress, targetSets: 2, targetReps: 8 },
      { exerciseId: EXERCISE_IDS.romanianDeadlift, targetSets: 2, targetReps: 8 },
    ],
  },
  {
    id: 'push',
    title: 'Push',
    description: 'Chest, shoulders and triceps.',
    muscleGroup: 'chest',
    items: [
      { exerciseId: EXERCISE_IDS.benchPress, targetSets: 4, targetReps: 6 },
      { exerciseId: EXERCISE_IDS.overheadPress, targetSets: 3, targetReps: 8 },
      { exerciseId: EXERCISE_IDS.inclineDumbbellPress, targetSets: 3, targetReps: 10 },
      { exerciseId: EXERCISE_IDS.lateralRaise, targetSets: 3, targetReps: 15 },
      { exerciseId: EXERCISE_IDS.tricepsPushdown, targetSets: 3, targetReps: 12 },
    ],
  },
  {
    id: 'pull',
    title: 'Pull',
    description: 'Back, rear shoulders and biceps.',
    muscleGroup: 'back',
    items: [
      { exerciseId: EXERCISE_IDS.barbellRow, targetSets: 4, targetReps: 8 },
      { exerciseId: EXERCISE_IDS.latPulldown, targetSets: 3, targetReps: 10 },
      { exerciseId: EXERCISE_IDS.facePull, targetSets: 3, targetReps: 15 },
      { exerciseId: EXERCISE_IDS.dumbbellCurl, targetSets: 3, targetReps: 12 },
    ],
  },
  {
    id: 'legs',
    title: 'Legs',
    description: 'Quads, hamstrings and calves.',
    muscleGroup: 'quadriceps',
    items: [
      { exerciseId: EXERCISE_IDS.backSquat, targetSets: 4, targetReps: 6 },
      { exerciseId: EXERCISE_IDS.romanianDeadlift, targetSets: 3, targetReps: 8 },
      { exerciseId: EXERCISE_IDS.legPress, targetSets: 3, targetReps: 12 },
      { exerciseId: EXERCISE_IDS.seatedLegCurl, targetSets: 3, targetReps: 12 },
      { exerciseId: EXERCISE_IDS.standingCalfRaise, targetSets: 3, targetReps: 15 },
    ],
  },
];
