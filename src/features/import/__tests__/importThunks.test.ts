import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { Session } from '../../../api/generated';
import { formatSessionTime, getSessionDate } from '../../../domain/dates';
import type { UserStore } from '../../../store/userStore';
import { deleteRecord, saveRecord, saveRecords } from '../../../sync/editRecords';
import { selectBodyEntries, selectCustomExercises, selectSessions } from '../../../sync/selectors';
import { syncRecords } from '../../../sync/syncRecords';
import { openTestStore } from '../../../testing/openTestStore';
import { getCatalogueId } from '../../../testing/recordBuilders';
import { buildStrongCsv } from '../../../testing/strongCsv';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { saveSession } from '../../sessions/sessionThunks';
import { listSharingEdits } from '../../timeline/entrySharing';
import { prepareImport, runImport } from '../importThunks';
import { undoImport } from '../undoImport';
import { importText, planImport, readFixture } from './helpers';

const ONE_SESSION = buildStrongCsv({});
const TWO_SESSIONS = buildStrongCsv({}, { Date: '2024-03-23 18:05:00', Weight: '85' });
const CUSTOM_ROW = { 'Exercise Name': 'Bankdrücken' };

let services: FakeServices;
let store: UserStore;

beforeEach(async () => {
  services = createFakeServices();
  store = await openTestStore(services);
});

function listSessions(): Session[] {
  return selectSessions(store.getState());
}

function getLatestSession(): Session {
  return listSessions()[0]!;
}

describe('import', () => {
  test('a session keeps its local start time', async () => {
    await importText(store, buildStrongCsv({ Date: '2024-03-10 02:30:00' }));

    expect(getSessionDate(getLatestSession())).toBe('2024-03-10');
    expect(formatSessionTime(getLatestSession())).toBe('02:30');
  });

  test('the id of a session is a fixed UUID version 7 of its local start time', async () => {
    await importText(store, ONE_SESSION);

    expect(getLatestSession().id).toBe('018e4870-40e0-7ce4-acaa-973addfbc878');
  });

  test('a session carries its personal bests', async () => {
    await importText(store, TWO_SESSIONS);

    expect(listSessions().map(({ personalBests }) => personalBests)).toMatchObject([
      [{ kind: 'estimated_max' }, { kind: 'weight', value: 85, previousValue: 80 }],
      [],
    ]);
  });

  test('a custom exercise is pushed before its sessions, and no post is made', async () => {
    await importText(store, buildStrongCsv(CUSTOM_ROW));
    await store.dispatch(syncRecords());

    const kinds = [...services.api.records.values()].map(({ record }) => record.kind);
    expect(kinds).toEqual(['exercise', 'session']);
  });

  test('body weights become private body entries', async () => {
    await importText(store, readFixture('hevyBodyWeight.csv'));

    expect(selectBodyEntries(store.getState())).toMatchObject([
      { date: '2024-03-17', weightKg: 77.5643, enteredUnit: 'lb', shared: false },
      { date: '2024-03-03', weightKg: 78.1993, enteredUnit: 'lb', shared: false },
    ]);
  });

  test('a file above 25 MB is refused before it is read', async () => {
    const document = { name: 'large.csv', sizeBytes: 25 * 1024 * 1024 + 1, readText: jest.fn() };

    await expect(store.dispatch(prepareImport(document, 'kg'))).rejects.toThrow(
      'larger than 25 MB',
    );
    expect(document.readText).not.toHaveBeenCalled();
  });

  test('an offline device that has never pulled refuses to import', async () => {
    services.network.isOnline = false;

    await expect(planImport(store, ONE_SESSION)).rejects.toMatchObject({ name: 'NetworkError' });
  });

  test('an offline device imports after its first pull', async () => {
    await store.dispatch(syncRecords());
    services.network.isOnline = false;

    await importText(store, ONE_SESSION);

    expect(listSessions()).toHaveLength(1);
  });

  test('running a plan again after a failed write completes it', async () => {
    const plan = await planImport(store, TWO_SESSIONS);
    services.storage.shouldFailWrite = (key) => key.endsWith(plan.sessions[1]!.id);
    await expect(store.dispatch(runImport(plan, jest.fn()))).rejects.toThrow('write failed');
    services.storage.shouldFailWrite = () => false;

    await store.dispatch(runImport(plan, jest.fn()));

    expect(listSessions()).toHaveLength(2);
  });
});

describe('a repeated import', () => {
  test('on another device adds only the new session', async () => {
    await importText(store, ONE_SESSION);
    await store.dispatch(syncRecords());
    const secondStore = await openTestStore(createFakeServices(services.api));

    const plan = await planImport(secondStore, TWO_SESSIONS);

    expect(plan.sessions).toMatchObject([{ startTime: Date.parse('2024-03-23T18:05:00Z') }]);
  });

  test('keeps a session that was edited after the preview', async () => {
    const plan = await planImport(store, ONE_SESSION);
    await importText(store, ONE_SESSION);
    await store.dispatch(saveSession({ ...getLatestSession(), title: 'Edited' }));

    await store.dispatch(runImport(plan, jest.fn()));

    expect(listSessions()).toMatchObject([{ title: 'Edited' }]);
  });

  test.each([
    [false, 0],
    [true, 1],
  ])(
    'with shouldRestoreDeleted %s has %i sessions',
    async (shouldRestoreDeleted, expectedCount) => {
      await importText(store, ONE_SESSION);
      await store.dispatch(deleteRecord('session', getLatestSession().id));

      await importText(store, ONE_SESSION, { shouldRestoreDeleted });

      expect(listSessions()).toHaveLength(expectedCount);
    },
  );

  test('reuses the match that the user chose before', async () => {
    const benchPress = selectExercisesById(store.getState()).get(getCatalogueId('Bench Press'))!;
    const changedTargets = new Map([['bankdrücken', benchPress]]);
    await importText(store, buildStrongCsv(CUSTOM_ROW), { changedTargets });

    const laterExport = buildStrongCsv(CUSTOM_ROW, { ...CUSTOM_ROW, Date: '2024-03-23 18:05' });
    const plan = await planImport(store, laterExport);

    expect(plan.matches).toMatchObject([{ target: { name: 'Bench Press' } }]);
  });
});

describe('undo', () => {
  test('removes only the sessions of its own import', async () => {
    await importText(store, ONE_SESSION);
    const importId = await importText(store, TWO_SESSIONS);

    await store.dispatch(undoImport(importId));

    expect(listSessions().map(getSessionDate)).toEqual(['2024-03-16']);
  });

  test('removes body entries', async () => {
    await store.dispatch(undoImport(await importText(store, readFixture('hevyBodyWeight.csv'))));

    expect(selectBodyEntries(store.getState())).toEqual([]);
  });

  test('keeps a session that was edited', async () => {
    const importId = await importText(store, TWO_SESSIONS);
    const data = { ...getLatestSession(), title: 'Edited' };
    await store.dispatch(saveRecord({ kind: 'session', data }));

    await store.dispatch(undoImport(importId));

    expect(listSessions()).toMatchObject([{ title: 'Edited' }]);
  });

  test('keeps a body entry that was shared', async () => {
    const importId = await importText(store, readFixture('hevyBodyWeight.csv'));
    const entryId = selectBodyEntries(store.getState())[0]!.id;
    await store.dispatch(saveRecords(listSharingEdits(store.getState(), entryId, 'post-1')));

    await store.dispatch(undoImport(importId));

    expect(selectBodyEntries(store.getState())).toMatchObject([{ id: entryId }]);
  });

  test('removes an import that was repeated after an undo', async () => {
    await store.dispatch(undoImport(await importText(store, ONE_SESSION)));

    await store.dispatch(undoImport(await importText(store, ONE_SESSION)));

    expect(listSessions()).toEqual([]);
  });

  test('archives the custom exercises that the import created', async () => {
    await store.dispatch(undoImport(await importText(store, buildStrongCsv(CUSTOM_ROW))));

    expect(selectCustomExercises(store.getState())).toMatchObject([{ archived: true }]);
  });

  test('lets the same file restore its sessions and custom exercises', async () => {
    await store.dispatch(undoImport(await importText(store, buildStrongCsv(CUSTOM_ROW))));

    await importText(store, buildStrongCsv(CUSTOM_ROW));

    expect(listSessions()).toHaveLength(1);
    expect(selectCustomExercises(store.getState())).toMatchObject([{ archived: false }]);
  });
});
