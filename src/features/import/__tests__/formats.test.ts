import { buildStrongCsv, type StrongCells } from '../../../testing/strongCsv';
import { listSets, parseText, readFixture } from './helpers';

const FRENCH_HEADER =
  'Date,Nom de la séance,Durée,Exercice,Ordre,Poids,Rép.,Distance,Secondes,Notes,Notes de séance,RPE';

describe('Strong', () => {
  test('rows are grouped into sessions with their times and notes', async () => {
    const { sessions } = await parseText(readFixture('strong.csv'));

    expect(sessions).toMatchObject([
      {
        title: 'Push',
        note: 'Slept well\nAte late',
        startTime: Date.parse('2024-03-09T18:05:12Z'),
        endTime: Date.parse('2024-03-09T19:10:12Z'),
        entries: [{ note: 'Pause, then press' }, { note: '' }, { note: '' }],
      },
      { endTime: Date.parse('2024-03-16T08:26:00Z') },
    ]);
  });

  test('sets keep their type and values, and a rest timer is not a set', async () => {
    const file = await parseText(readFixture('strong.csv'));

    expect(listSets(file)).toMatchObject([
      { setType: 'warmup', weightKg: 60, reps: 8, durationSec: null, distanceMeters: null },
      { setType: 'normal', weightKg: 82.5, reps: 5, rpe: 8.5 },
      { weightKg: 40, reps: 10 },
      { reps: null, durationSec: 75 },
      { weightKg: 85, reps: 5 },
      { distanceMeters: 2125, durationSec: 720 },
    ]);
  });

  test('only the row without a measurement is reported as skipped', async () => {
    const { skippedRows } = await parseText(readFixture('strong.csv'));

    expect(skippedRows).toEqual([
      { lineNumber: 8, reason: 'Bench Press (Barbell) has no reps, time or distance.' },
    ]);
  });

  test('a file without units is read in the fallback unit', async () => {
    const file = await parseText(buildStrongCsv({ Weight: '185', Distance: '2' }), 'lb');

    expect(file.usesFallbackUnit).toBe(true);
    expect(listSets(file)).toMatchObject([
      { weightKg: 83.9146, enteredUnit: 'lb', distanceMeters: 3218.69 },
    ]);
  });

  test('a unit column applies to its own row', async () => {
    const file = await parseText(readFixture('strongSemicolons.csv'));

    expect(file.usesFallbackUnit).toBe(false);
    expect(listSets(file)).toMatchObject([
      { weightKg: 102.5, enteredUnit: 'kg' },
      { weightKg: 142.8816, enteredUnit: 'lb' },
      { weightKg: null, distanceMeters: 2414.02 },
    ]);
  });

  test('a unit in the header overrides the fallback unit', async () => {
    const file = await parseText(
      'Date,Workout Name,Exercise Name,Set Order,lb,Reps,mi,Seconds,Notes\n2024-03-09 18:05:00,A,Squat,1,45,8.0,0,0,',
    );

    expect(listSets(file)).toMatchObject([{ weightKg: 20.4117, enteredUnit: 'lb', reps: 8 }]);
  });

  test('the layout with seconds and meters is read', async () => {
    const file = await parseText(
      [
        '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps";"RPE";"Distance (meters)";"Seconds";"Notes";"Workout Notes"',
        '"1";"2024-03-09 18:05:00";"A";"90000";"Running";"1";"";"";"";"400.0";"95.0";"";""',
      ].join('\n'),
    );

    expect(file.sessions[0]?.endTime).toBe(Date.parse('2024-03-10T19:05:00Z'));
    expect(listSets(file)).toMatchObject([{ distanceMeters: 400, durationSec: 95 }]);
  });

  test.each([
    'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
    FRENCH_HEADER,
  ])('the translated header %s is read by position', async (header) => {
    const file = await parseText(buildStrongCsv({}).replace(/.*/, header));

    expect(listSets(file)).toMatchObject([{ weightKg: 80, reps: 5 }]);
  });

  test.each<[string, StrongCells[]]>([
    ['a duration in seconds', [{ Duration: '3600' }]],
    ['an empty duration', [{ Duration: '' }]],
    ['a month-first date', [{ Date: '3/16/2024 18:05' }]],
    ['an invalid first row', [{ Date: 'unknown' }, {}]],
  ])('a translated header is recognized above %s', async (_description, rows) => {
    const file = await parseText(buildStrongCsv(...rows).replace(/.*/, FRENCH_HEADER));

    expect(listSets(file)).toMatchObject([{ weightKg: 80, reps: 5 }]);
  });

  test('12 unknown columns whose rows are not sets are refused', async () => {
    const text = buildStrongCsv({ 'Set Order': 'Chest' }).replace(/.*/, FRENCH_HEADER);

    await expect(parseText(text)).rejects.toThrow('doesn’t have the column names');
  });
});

describe('Hevy', () => {
  test('sessions are in chronological order, with their set types and units', async () => {
    const file = await parseText(readFixture('hevy.csv'));

    expect(listSets(file)).toMatchObject([
      { setType: 'warmup', weightKg: 61.235, enteredUnit: 'lb' },
      { setType: 'normal', weightKg: 83.9146 },
      { distanceMeters: 2414.02, durationSec: 1200 },
      { setType: 'failure', weightKg: null, reps: 9 },
      { setType: 'drop', rpe: 9.5 },
    ]);
  });

  test('superset 0 is a group', async () => {
    const { sessions } = await parseText(readFixture('hevy.csv'));

    expect(sessions[1]?.entries).toMatchObject([{ supersetGroup: 0 }, { supersetGroup: 0 }]);
  });

  test('a note that every row repeats is kept once', async () => {
    const { sessions } = await parseText(readFixture('hevy.csv'));

    expect(sessions[0]).toMatchObject({ note: 'Busy gym', entries: [{ note: 'Belt' }, {}] });
  });

  test('the measurement file gives body weights and skips rows without one', async () => {
    const file = await parseText(readFixture('hevyBodyWeight.csv'));

    expect(file.bodyWeights).toMatchObject([{ weightKg: 78.1993 }, { weightKg: 77.5643 }]);
    expect(file.skippedRows).toEqual([{ lineNumber: 3, reason: 'No body weight.' }]);
  });

  test('the training log of an unknown app is not read as body weights', async () => {
    await expect(parseText('date,exercise,weight_kg,reps\n2024-03-09,Squat,100,5')).rejects.toThrow(
      'doesn’t have the column names',
    );
  });
});

describe('FitNotes', () => {
  test('each date is one session at noon', async () => {
    const { sessions } = await parseText(readFixture('fitNotes.csv'));

    expect(sessions.map(({ startTime }) => new Date(startTime).toISOString())).toEqual([
      '2024-03-09T12:00:00.000Z',
      '2024-03-16T12:00:00.000Z',
    ]);
  });

  test('units and times are converted, and identical rows are separate sets', async () => {
    const file = await parseText(readFixture('fitNotes.csv'));

    expect(listSets(file)).toMatchObject([
      { weightKg: 82.5, reps: 5 },
      { weightKg: 82.5, reps: 5 },
      { weightKg: 20.4117, enteredUnit: 'lb' },
      { distanceMeters: 2000, durationSec: 465 },
    ]);
  });

  test('the comments of sets are joined into the note of the exercise', async () => {
    const { sessions } = await parseText(readFixture('fitNotes.csv'));

    expect(sessions[0]?.entries[0]?.note).toBe('Easy\nSlow');
  });
});
