import { buildStrongCsv, type StrongCells } from '../../../testing/strongCsv';
import { listSets, parseText } from './helpers';

describe('a file that a spreadsheet saved', () => {
  const original = buildStrongCsv({ Weight: '82.5' }, { Weight: '61.235' });

  test.each<[string, string]>([
    ['semicolons and decimal commas', original.replaceAll(',', ';').replaceAll('.', ',')],
    ['quoted decimal commas', original.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
    ['tabs', original.replaceAll(',', '\t')],
    ['a byte order mark and CRLF', `\ufeff${original.replaceAll('\n', '\r\n')}`],
    ['upper case', original.toUpperCase()],
    ['empty rows', original.replaceAll('\n', '\n,,,\n\n')],
    ['a title above the header', `My training\n\n${original}`],
    ['a space before a quoted cell', original.replaceAll(',', ', ').replace('Push', '"Push,"')],
    ['no space before a quoted cell', original.replaceAll(',', ', ').replace(' Push', '"Push, "')],
    ['dates without seconds', original.replaceAll('2024-03-16 18:05:00', '3/16/24 6:05 PM')],
  ])('with %s gives the same session', async (_change, text) => {
    const { sessions } = await parseText(text);

    expect(sessions).toMatchObject([
      { key: '28510205/push', entries: [{ sets: [{ weightKg: 82.5 }, { weightKg: 61.235 }] }] },
    ]);
  });
});

describe('dates', () => {
  test.each([
    '2024-03-16T18:05',
    '2024/03/16 18:05',
    '16/03/2024 18:05',
    '16.03.24 18:05',
    '3/16/2024 6:05:00\u202fPM',
    '16-Mar-24 18:05',
    '"Mar 16, 2024, 6:05 PM"',
    '"Saturday, March 16, 2024 6:05 PM"',
    '"Sat, 3/16/2024 18:05"',
    '"16 de mar. de 2024, 18:05"',
    '"16 März 2024, 18:05"',
    '"16 мар. 2024, 18:05"',
    '"16 3月 2024, 18:05"',
    '45367.7534722222',
  ])('%s is 16 March 2024 at 18:05', async (date) => {
    const { sessions } = await parseText(buildStrongCsv({ Date: date }));

    expect(sessions[0]?.startTime).toBe(Date.parse('2024-03-16T18:05:00Z'));
  });

  test('one unambiguous date decides the order of the others', async () => {
    const text = buildStrongCsv({ Date: '1/2/2024 18:05' }, { Date: '1/13/2024 18:05' });

    const { sessions } = await parseText(text);

    expect(sessions[0]?.startTime).toBe(Date.parse('2024-01-02T18:05:00Z'));
  });
});

describe('a refused file', () => {
  test.each<[string, string]>([
    ['This file is empty', ' \n'],
    ['has column names but no rows', buildStrongCsv()],
    ['doesn’t have the column names', 'name,price\nChalk,4'],
    ['isn’t a CSV file in UTF-8', 'PK\u0003\u0004\0\0'],
    ['“Weight” column is missing', buildStrongCsv({}).replace('Weight,', 'Load,Tempo,')],
    ['on line 2 can’t be read', buildStrongCsv({ 'Workout Name': 'R\ufffdcken' })],
    ['Line 3 opens a quotation mark', buildStrongCsv({}, { Notes: '"Slow' }, {})],
    [
      '“01/02/2024” on line 2 could have the day or the month first',
      buildStrongCsv({ Date: '01/02/2024 18:05' }),
    ],
    [
      'line 2 has “13/01/2024” and line 3 has “01/14/2024”',
      buildStrongCsv({ Date: '13/01/2024' }, { Date: '01/14/2024' }),
    ],
  ])('names the cause: %s', async (expectedMessage, text) => {
    await expect(parseText(text)).rejects.toThrow(expectedMessage);
  });
});

describe('skipped rows', () => {
  test.each<[StrongCells, string]>([
    [{ Weight: '#VALUE!' }, 'Weight “#VALUE!” isn’t a number.'],
    [{ Weight: '-20' }, 'Weight “-20” isn’t between 0 and 1,000 kg'],
    [{ Weight: '1001' }, 'Weight “1001” isn’t between 0 and 1,000 kg'],
    [{ Weight: '"1,250"' }, '“1,250” could mean 1250 or 1.25.'],
    [{ Weight: '82,5' }, 'It has 13 values for 12 columns.'],
    [{ Reps: '101' }, 'Reps “101” isn’t a whole number from 1 to 100.'],
    [{ Reps: '7.5' }, 'Reps “7.5” isn’t a whole number from 1 to 100.'],
    [{ Seconds: '86401' }, 'Seconds “86401” is longer than 24 hours.'],
    [{ Seconds: '1:30' }, 'Seconds “1:30” isn’t a time like 0:01:30.'],
    [{ Distance: '1001' }, 'Distance “1001” isn’t between 0 and 1,000 km'],
    [{ Date: '2024-02-30 18:05' }, 'Date “2024-02-30 18:05” isn’t a date'],
    [{ Date: '2042-03-16 18:05' }, 'Date “2042-03-16 18:05” is in the future.'],
    [{ Date: '' }, 'Date is empty.'],
    [{ 'Set Order': 'Ruhezeit' }, 'Set Order “Ruhezeit” isn’t a value that Knurl knows.'],
    [{ 'Exercise Name': '' }, 'No exercise name.'],
  ])('%j is reported with its line and reason', async (cells, expectedReason) => {
    const { skippedRows } = await parseText(buildStrongCsv({}, cells));

    expect(skippedRows).toEqual([
      { lineNumber: 3, reason: expect.stringContaining(expectedReason) },
    ]);
  });

  test('line numbers count the line breaks in quoted cells', async () => {
    const { skippedRows } = await parseText(buildStrongCsv({ Notes: '"a\nb\nc"' }, { Reps: '0' }));

    expect(skippedRows).toMatchObject([{ lineNumber: 5 }]);
  });

  test('a last row that is cut short is not read as fewer reps', async () => {
    const { skippedRows } = await parseText(`${buildStrongCsv({})}2024-03-16,Push,1h,Squat,1,80,1`);

    expect(skippedRows).toEqual([
      { lineNumber: 3, reason: 'The file ends in the middle of this row.' },
    ]);
  });
});

describe('limits', () => {
  test('the 21st set of an exercise starts a second entry', async () => {
    const { sessions } = await parseText(buildStrongCsv(...Array(23).fill({})));

    expect(sessions[0]?.entries.map(({ sets }) => sets.length)).toEqual([20, 3]);
  });

  test('the 101st exercise of a session is skipped', async () => {
    const rows = Array.from({ length: 101 }, (_, index) => ({ 'Exercise Name': `Lift ${index}` }));

    const { skippedRows } = await parseText(buildStrongCsv(...rows));

    expect(skippedRows).toEqual([
      { lineNumber: 102, reason: 'Its session already has 100 exercises.' },
    ]);
  });

  test('a long title is shortened by code points, with one warning', async () => {
    const row = { 'Workout Name': '💪'.repeat(61) };

    const { sessions, warnings } = await parseText(buildStrongCsv(row, row));

    expect(sessions[0]?.title).toBe('💪'.repeat(60));
    expect(warnings).toEqual([
      { lineNumber: 2, reason: 'The title was shortened to 60 characters.' },
    ]);
  });

  test('an invalid RPE is dropped with a warning, and its set is kept', async () => {
    const file = await parseText(buildStrongCsv({ RPE: '11' }));

    expect(listSets(file)).toMatchObject([{ reps: 5, rpe: null }]);
    expect(file.warnings).toEqual([
      { lineNumber: 2, reason: 'RPE “11” isn’t from 1 to 10 in steps of 0.5. It was left out.' },
    ]);
  });

  test('U+0000 is removed from text', async () => {
    const { sessions } = await parseText(buildStrongCsv({ 'Workout Name': 'Push\0' }));

    expect(sessions[0]?.title).toBe('Push');
  });
});
