import type { CatalogueExercise, Equipment, MeasurementType } from '../../api/generated';
import { splitNormalizedWords } from '../../domain/names';
import { isMeasuredInReps, type SetValues } from '../../domain/sets';

type NamedExercise = Pick<CatalogueExercise, 'name' | 'aliases' | 'equipment'>;
type Words = readonly string[];

/** "Smith machine" precedes "machine", which it contains. */
const EQUIPMENT_WORDS = new Map<Equipment, Words>([
  ['smith_machine', ['smith', 'machine']],
  ['barbell', ['barbell']],
  ['dumbbell', ['dumbbell']],
  ['kettlebell', ['kettlebell']],
  ['cable', ['cable']],
  ['machine', ['machine']],
  ['band', ['band']],
  ['bodyweight', ['bodyweight']],
]);

const ABBREVIATIONS = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['kb', 'kettlebell'],
]);

/** Returns the normalized words of `name`, in the singular and with abbreviations expanded. */
function splitWords(name: string): string[] {
  return splitNormalizedWords(name).map(
    (word) => ABBREVIATIONS.get(word) ?? word.replace(/([^s])s$/, '$1'),
  );
}

function createWordSetKey(words: Words): string {
  return [...new Set(words)].sort().join(' ');
}

/** Returns the equipment that `name` states, or null. */
export function findEquipmentInName(name: string): Equipment | null {
  const words = splitWords(name);
  const [equipment = null] =
    [...EQUIPMENT_WORDS].find(([, [firstWord = '']]) => words.includes(firstWord)) ?? [];
  return equipment;
}

/** Returns false if an exercise of `measurementType` would display none of the values of `sets`. */
export function canRecordSets(
  measurementType: MeasurementType,
  sets: readonly SetValues[],
): boolean {
  return isMeasuredInReps(measurementType)
    ? sets.some((set) => set.reps !== null)
    : sets.some((set) => set.durationSec !== null || set.distanceMeters !== null);
}

/**
 * Looks exercises up by the word set of a name or alias, with and without the words of their own
 * equipment. A name that states other equipment therefore has no match.
 */
export class CatalogueIndex<Exercise extends NamedExercise> {
  private readonly exercisesByKey = new Map<string, Exercise>();
  /** A key that several exercises share, such as "curl", maps to null. */
  private readonly exercisesByMovementKey = new Map<string, Exercise | null>();
  private readonly movements: { words: Words; exercise: Exercise }[] = [];

  /** Of two exercises with the same name or alias, the earlier in `catalogue` wins. */
  constructor(catalogue: readonly Exercise[]) {
    for (const exercise of catalogue) {
      [exercise.name, ...exercise.aliases].forEach((name) => this.addName(name, exercise));
    }
    this.movements.sort((first, second) => second.words.length - first.words.length);
  }

  findExercise(name: string): Exercise | null {
    const key = createWordSetKey(splitWords(name));
    return this.exercisesByKey.get(key) ?? this.exercisesByMovementKey.get(key) ?? null;
  }

  /** Returns the exercise with the longest name, equipment aside, whose words `name` contains. */
  findSimilarExercise(name: string): Exercise | null {
    const nameWords = splitWords(name);
    const movement = this.movements.find(({ words }) =>
      words.every((word) => nameWords.includes(word)),
    );
    return movement?.exercise ?? null;
  }

  private addName(name: string, exercise: Exercise): void {
    const words = splitWords(name);
    const equipmentWords = EQUIPMENT_WORDS.get(exercise.equipment) ?? [];
    for (const key of [words, [...words, ...equipmentWords]].map(createWordSetKey)) {
      this.exercisesByKey.set(key, this.exercisesByKey.get(key) ?? exercise);
    }

    const movementWords = words.filter((word) => !equipmentWords.includes(word));
    const movementKey = createWordSetKey(movementWords);
    const previous = this.exercisesByMovementKey.get(movementKey);
    const isUnique = previous === undefined || previous === exercise;
    this.exercisesByMovementKey.set(movementKey, isUnique ? exercise : null);
    this.movements.push({ words: movementWords, exercise });
  }
}
