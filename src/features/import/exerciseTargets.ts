import type { ExerciseSummary, MeasurementType } from '../../api/generated';
import type { ExercisesById } from '../../domain/exercises';
import { splitNormalizedWords } from '../../domain/names';
import { canRecordSets, CatalogueIndex, findEquipmentInName } from './catalogueMatching';
import { deriveExerciseId } from './derivedIds';
import type { ParsedExercise } from './parser/types';

type CatalogueEntry = ExerciseSummary & { aliases: string[] };

export interface MatchingContext {
  userId: string;
  catalogue: readonly CatalogueEntry[];
  /** The catalogue and the user's custom exercises. */
  exercisesById: ExercisesById;
}

/** The exercise that receives the sets of each name in a file, by `ParsedExercise.key`. */
export type ExerciseTargets = ReadonlyMap<string, ExerciseSummary>;

/** The normalized stems of "assisted" in English, French, German, Italian, Portuguese and Spanish. */
const ASSISTED_WORD_PATTERN = /^(assiste|assisti|asistid|unterstutzt)/;

function inferMeasurementType({ name, sets }: ParsedExercise): MeasurementType {
  const repSetCount = sets.filter((set) => set.reps !== null).length;
  if (repSetCount < sets.length / 2) {
    return sets.some((set) => set.distanceMeters !== null) ? 'distance_duration' : 'duration';
  }
  if (splitNormalizedWords(name).some((word) => ASSISTED_WORD_PATTERN.test(word))) {
    return 'assisted_reps';
  }
  return sets.some((set) => (set.weightKg ?? 0) > 0) ? 'weight_reps' : 'bodyweight_reps';
}

/** Chooses the exercise for each name in a file. */
export class ExerciseMatcher {
  private readonly context: MatchingContext;
  private readonly catalogueIndex: CatalogueIndex<CatalogueEntry>;
  private readonly customExercises: ExerciseSummary[];

  constructor(context: MatchingContext) {
    this.context = context;
    this.catalogueIndex = new CatalogueIndex(context.catalogue);
    this.customExercises = [...context.exercisesById.values()].filter(({ isCustom }) => isCustom);
  }

  /** Returns an existing exercise if one matches, and otherwise a new custom exercise. */
  findTarget(parsed: ParsedExercise): ExerciseSummary {
    const sameExercise = this.context.exercisesById.get(parsed.sourceId ?? '');
    if (sameExercise) {
      return sameExercise;
    }
    const lowerCaseName = parsed.name.toLowerCase();
    const candidates = [
      ...this.customExercises.filter(({ name }) => name.toLowerCase() === lowerCaseName),
      // An id that the catalogue lacks belongs to a custom exercise, whatever its name is.
      parsed.sourceId === undefined ? this.catalogueIndex.findExercise(parsed.name) : null,
    ];
    const match = candidates.find(
      (candidate) => candidate !== null && canRecordSets(candidate.measurementType, parsed.sets),
    );
    return match ?? this.getCustomTarget(parsed);
  }

  /** Returns the custom exercise for `parsed`, which exists if an earlier import created it. */
  getCustomTarget(parsed: ParsedExercise): ExerciseSummary {
    const id = deriveExerciseId(this.context.userId, parsed.key);
    return this.context.exercisesById.get(id) ?? this.describeCustomExercise(id, parsed);
  }

  private describeCustomExercise(id: string, parsed: ParsedExercise): ExerciseSummary {
    const similarExercise = this.catalogueIndex.findSimilarExercise(parsed.name);
    return {
      id,
      name: parsed.name,
      muscleGroup: parsed.muscleGroup ?? similarExercise?.muscleGroup ?? 'full_body',
      secondaryMuscles: [],
      equipment: parsed.equipment ?? findEquipmentInName(parsed.name) ?? 'other',
      measurementType: parsed.measurementType ?? inferMeasurementType(parsed),
      isCustom: true,
      mediaIds: [],
    };
  }
}

export function getTarget(targets: ExerciseTargets, exerciseKey: string): ExerciseSummary {
  const target = targets.get(exerciseKey);
  if (target === undefined) {
    throw new Error(`targets has no exercise for exerciseKey ${exerciseKey}`);
  }
  return target;
}
