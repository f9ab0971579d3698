import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { WeightUnit } from '../../../api/generated';
import type { UserStore } from '../../../store/userStore';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import {
  createImportPlan,
  DEFAULT_CHOICES,
  type ImportChoices,
  type ImportPlan,
} from '../importPlan';
import { prepareImport, runImport } from '../importThunks';
import { parseImportFile } from '../parser/parseImportFile';
import type { ParsedFile, ParsedSet } from '../parser/types';

export function readFixture(fileName: string): string {
  return readFileSync(join(__dirname, 'fixtures', fileName), 'utf8');
}

export function parseText(text: string, fallbackUnit: WeightUnit = 'kg'): Promise<ParsedFile> {
  return parseImportFile(text, { fallbackUnit, now: new Date('2026-01-01T00:00:00Z') });
}

export function listSets({ sessions }: Pick<ParsedFile, 'sessions'>): ParsedSet[] {
  return sessions.flatMap((session) => session.entries).flatMap((entry) => entry.sets);
}

export async function planImport(
  store: UserStore,
  text: string,
  choices: Partial<ImportChoices> = {},
): Promise<ImportPlan> {
  const document = { name: 'export.csv', sizeBytes: text.length, readText: async () => text };
  const draft = await store.dispatch(prepareImport(document, 'kg'));
  const history = selectExerciseHistory(store.getState());
  return createImportPlan(draft, { ...DEFAULT_CHOICES, ...choices }, history);
}

/** Imports `text` and resolves to the id of the import. */
export async function importText(
  store: UserStore,
  text: string,
  choices?: Partial<ImportChoices>,
): Promise<string> {
  return store.dispatch(runImport(await planImport(store, text, choices), jest.fn()));
}
