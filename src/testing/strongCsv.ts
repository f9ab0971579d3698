const DEFAULT_CELLS = {
  Date: '2024-03-16 18:05:00',
  'Workout Name': 'Push',
  Duration: '1h',
  'Exercise Name': 'Bench Press (Barbell)',
  'Set Order': '1',
  Weight: '80',
  Reps: '5',
  Distance: '0',
  Seconds: '0',
  Notes: '',
  'Workout Notes': '',
  RPE: '',
};

export type StrongCells = Partial<typeof DEFAULT_CELLS>;

/** Returns a Strong export with one line for each of `rows`. Cells are not quoted. */
export function buildStrongCsv(...rows: StrongCells[]): string {
  const lines = rows.map((cells) => Object.values({ ...DEFAULT_CELLS, ...cells }).join(','));
  return [Object.keys(DEFAULT_CELLS).join(','), ...lines, ''].join('\n');
}
