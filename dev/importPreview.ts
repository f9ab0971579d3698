import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { calculateSetEstimatedMax } from '../src/domain/estimatedMax';
import { isWorkingSet } from '../src/domain/sets';
import { ExerciseMatcher } from '../src/features/import/exerciseTargets';
import {
  checkImportFileSize,
  parseImportFile,
} from '../src/features/import/parser/parseImportFile';
import type { ParsedExercise } from '../src/features/import/parser/types';
import { FAKE_CATALOGUE, FAKE_USER_ID } from './fakes/api/FakeApi';

interface ExercisePreview {
  importedExerciseName: string;
  catalogueName: string | null;
  setCount: number;
  bestEstimatedMaxKg: number | null;
}

const catalogue = FAKE_CATALOGUE.map((entry) => ({ ...entry, isCustom: false, mediaIds: [] }));
const matcher = new ExerciseMatcher({
  userId: FAKE_USER_ID,
  catalogue,
  exercisesById: new Map(catalogue.map((exercise) => [exercise.id, exercise])),
});

function previewExercise(exercise: ParsedExercise): ExercisePreview {
  const target = matcher.findTarget(exercise);
  const bestEstimateKg = exercise.sets
    .filter(isWorkingSet)
    .map((set) => calculateSetEstimatedMax(set, target.measurementType) ?? 0)
    .reduce((best, estimate) => Math.max(best, estimate), 0);
  return {
    importedExerciseName: exercise.name,
    catalogueName: target.isCustom ? null : target.name,
    setCount: exercise.sets.length,
    bestEstimatedMaxKg: bestEstimateKg || null,
  };
}

async function printPreview(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: 'string' } },
  });
  const [fileArgument] = positionals;
  const fallbackUnit = values.unit ?? 'kg';
  if (fileArgument === undefined || (fallbackUnit !== 'kg' && fallbackUnit !== 'lb')) {
    throw new Error('Usage: npm run --silent import:preview -- FILE [--unit kg|lb]');
  }

  // npm runs a script in the project root, and sets INIT_CWD to the caller's directory.
  const filePath = resolve(process.env.INIT_CWD ?? '', fileArgument);
  checkImportFileSize((await stat(filePath)).size);
  const text = await readFile(filePath, 'utf8');
  const file = await parseImportFile(text, { fallbackUnit, now: new Date() });
  if (file.usesFallbackUnit && values.unit === undefined) {
    throw new Error('The file states no weight unit. Pass --unit kg or --unit lb.');
  }

  const exercises = file.exercises.map(previewExercise);
  const preview = {
    sessionCount: file.sessions.length,
    setCount: exercises.reduce((total, { setCount }) => total + setCount, 0),
    bodyWeightCount: file.bodyWeights.length,
    skippedRows: file.skippedRows,
    warnings: file.warnings,
    exercises,
  };
  console.log(JSON.stringify(preview, null, 2));
}

printPreview().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
