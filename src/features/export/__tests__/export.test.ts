import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import type { Exercise, Session, SyncRecord } from '../../../api/generated';
import type { UserStore } from '../../../store/userStore';
import { selectCustomExercises, selectSessions } from '../../../sync/selectors';
import { openTestStore } from '../../../testing/openTestStore';
import {
  buildBodyEntry,
  buildExercise,
  buildSession,
  buildSessionExercise,
  buildSetLog,
  buildWorkout,
  getCatalogueId,
} from '../../../testing/recordBuilders';
import { importText, planImport } from '../../import/__tests__/helpers';
import { type ExportFormat, shareExport } from '../exportThunks';

const STARTED_AT = '2024-03-09T02:05:12.345Z';

async function exportRecords(format: ExportFormat, records: SyncRecord[]) {
  const services = createFakeServices();
  services.getCurrentTime = () => new Date(2026, 2, 3, 12);
  records.forEach((record) => services.api.storeRecord(record));
  const store = await openTestStore(services);
  await store.dispatch(shareExport(format));
  const file = services.sharing.sharedFiles[0]!;
  return { store, file, text: services.documents.textsByUri.get(file.uri)! };
}

/** Exports `session` and imports the file into an empty account. */
async function transferSession(session: Session, exercises: Exercise[] = []): Promise<UserStore> {
  const { text } = await exportRecords('csv', [
    ...exercises.map((data): SyncRecord => ({ kind: 'exercise', data })),
    { kind: 'session', data: session },
  ]);
  const store = await openTestStore(createFakeServices());
  await importText(store, text);
  return store;
}

/** Returns the fields that the CSV carries, without the ids that an import derives. */
function getContent({ title, note, startedAt, endedAt, utcOffsetMinutes, exercises }: Session) {
  const entries = exercises.map((entry) => ({
    ...entry,
    id: null,
    sets: entry.sets.map((set) => ({ ...set, id: null, estMaxKg: null })),
  }));
  return { title, note, startedAt, endedAt, utcOffsetMinutes, entries };
}

describe('CSV', () => {
  test('every field of a session survives a round trip', async () => {
    const session = buildSession({
      startedAt: STARTED_AT,
      utcOffsetMinutes: -480,
      note: 'Said "easy", twice\nA literal \\n stays',
      exercises: [
        buildSessionExercise({
          note: 'Größe 💪',
          restSec: 0,
          supersetGroup: 1,
          sets: [
            buildSetLog({ setType: 'warmup', weightKg: 0, completedAt: STARTED_AT }),
            buildSetLog({ setType: 'drop', weightKg: 83.9146, enteredUnit: 'lb', rpe: 9.5 }),
            buildSetLog({ setType: 'failure', weightKg: 83.9145 }),
            buildSetLog({ weightKg: 750, enteredUnit: 'lb' }),
            buildSetLog({ weightKg: null, reps: null, done: false }),
          ],
        }),
        buildSessionExercise({ supersetGroup: 1 }),
        buildSessionExercise({
          exerciseId: getCatalogueId('Running'),
          sets: [
            buildSetLog({ weightKg: null, reps: null, durationSec: 1500, distanceMeters: 4828.03 }),
          ],
        }),
      ],
    });

    const store = await transferSession(session);

    expect(selectSessions(store.getState()).map(getContent)).toEqual([getContent(session)]);
  });

  test.each(['=1+1', '+5', '-5 kg', '@home', "'Tis leg day", "'=1+1", "''", '=A1\nB', 'a  b; c'])(
    'the text %j survives a round trip',
    async (text) => {
      const store = await transferSession(buildSession({ title: text, note: text }));

      expect(selectSessions(store.getState())).toMatchObject([{ title: text, note: text }]);
    },
  );

  test('a custom exercise with the name of a catalogue exercise stays custom', async () => {
    const fields = { name: 'Bench Press', muscleGroup: 'triceps', equipment: 'band' } as const;
    const exercise = buildExercise(fields);
    const session = buildSession({
      exercises: [buildSessionExercise({ exerciseId: exercise.id })],
    });

    const store = await transferSession(session, [exercise]);

    expect(selectCustomExercises(store.getState())).toMatchObject([fields]);
  });

  test('a formula-like title is written as text, and a negative offset as a number', async () => {
    const session = buildSession({ title: '=1+1', startedAt: STARTED_AT, utcOffsetMinutes: -480 });

    const { text } = await exportRecords('csv', [{ kind: 'session', data: session }]);

    expect(text).toContain(
      `\r\n"'=1+1",2024-03-08T18:05:12.345,2024-03-08T19:05:12.345,-480,,1,Bench Press,1,normal,100,kg,5,`,
    );
  });

  test('importing into the same account adds nothing', async () => {
    const session = buildSession({ startedAt: STARTED_AT });
    const { store, text } = await exportRecords('csv', [{ kind: 'session', data: session }]);

    const plan = await planImport(store, text);

    expect(plan.sessions).toEqual([]);
  });

  test('the shared file is named after the current date', async () => {
    const { file } = await exportRecords('csv', []);

    expect(file).toEqual({
      uri: 'file:///cache/knurl-sessions-2026-03-03.csv',
      mimeType: 'text/csv',
    });
  });
});

describe('JSON', () => {
  test('has every kind of training and body record, and the exercises they use', async () => {
    const exercise = buildExercise();
    const workout = buildWorkout();
    const session = buildSession();
    const bodyEntry = buildBodyEntry();

    const { text } = await exportRecords('json', [
      { kind: 'exercise', data: exercise },
      { kind: 'workout', data: workout },
      { kind: 'session', data: session },
      { kind: 'body_entry', data: bodyEntry },
    ]);

    expect(JSON.parse(text)).toMatchObject({
      formatVersion: 1,
      account: { handle: 'lift_ok' },
      catalogueExercises: [{ name: 'Bench Press' }],
      customExercises: [exercise],
      workouts: [workout],
      sessions: [session],
      bodyEntries: [bodyEntry],
    });
  });

  test('omits deleted records', async () => {
    const session = buildSession({ deleted: true });

    const { text } = await exportRecords('json', [{ kind: 'session', data: session }]);

    expect(JSON.parse(text).sessions).toEqual([]);
  });
});
