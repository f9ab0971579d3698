import { readFileSync } from 'node:fs';

import { buildStrongCsv } from '../../../src/testing/strongCsv';
import { pickImportFile } from '../../support/dataTransfer';
import { waitForText } from '../support/actions';
import type { Action, Scenario } from '../support/scenario';

function pickFixture(fileName: string): Action {
  return (page) =>
    pickImportFile(page, readFileSync(`src/features/import/__tests__/fixtures/${fileName}`));
}

const PREVIEW_ACTIONS = [pickFixture('strong.csv'), 'Kilograms', waitForText('Import 2 sessions')];

const FILE_WITH_TYPOS = buildStrongCsv(
  { Weight: '75' },
  { Weight: '750' },
  { 'Exercise Name': 'Romanian Deadlift (Barbell)', Weight: '925' },
);

export const IMPORT_SCENARIOS: Scenario[] = [
  { route: 'Import', states: ['empty', 'long'] },
  {
    route: 'Import',
    variant: 'refused',
    states: ['empty'],
    actions: [(page) => pickImportFile(page, 'a,b\n1,2'), waitForText('Can’t import')],
  },
  {
    route: 'Import',
    variant: 'unit',
    states: ['empty', 'long'],
    actions: [pickFixture('strong.csv'), waitForText('Kilograms')],
  },
  { route: 'Import', variant: 'preview', states: ['empty', 'long'], actions: PREVIEW_ACTIONS },
  {
    route: 'Import',
    variant: 'skipped-rows',
    states: ['empty'],
    actions: [...PREVIEW_ACTIONS, /1 row skipped/],
  },
  {
    route: 'Import',
    variant: 'typos',
    states: ['empty', 'long'],
    actions: [(page) => pickImportFile(page, FILE_WITH_TYPOS), 'Kilograms', /possible typo/],
  },
  { route: 'Import', states: ['error'], actions: [pickFixture('hevy.csv'), waitForText('Retry')] },
  // The trainer imports, so that the lifter's history stays empty.
  {
    route: 'Import',
    variant: 'result',
    role: 'trainer',
    states: ['empty'],
    actions: [...PREVIEW_ACTIONS, 'Import 2 sessions', waitForText('Everything is synced')],
  },
];
