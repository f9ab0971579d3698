import type { MeasurementType, SetLog } from '../../../api/generated';
import { buildExerciseHistory } from '../../../domain/exerciseHistory';
import { buildSingleSetRecord } from '../../../testing/sessionHistory';
import { buildCardContent } from '../cardContent';

function buildContent(
  setsByDate: Record<string, Partial<SetLog>>,
  measurementType: MeasurementType = 'weight_reps',
) {
  const sessions = Object.entries(setsByDate).map(
    ([date, set]) => buildSingleSetRecord(date, set).data,
  );
  return buildCardContent({
    exercise: { name: 'Bench Press', measurementType },
    entries: [...buildExerciseHistory(sessions).values()].flat(),
    range: 'three_months',
    account: { handle: 'lift_ok', unit: 'kg' },
    today: new Date(2027, 0, 8),
  });
}

test('the gain is measured from the first session in the range', () => {
  const content = buildContent({
    '2026-01-08': { weightKg: 60 },
    '2026-11-02': { weightKg: 90 },
    '2027-01-04': { weightKg: 100 },
  });

  expect(content).toMatchObject({
    startText: '2 Nov 2026 · 105 kg',
    valueText: '116.7 kg',
    gainText: '+11.7 kg',
  });
});

test('a single session has no gain', () => {
  expect(buildContent({ '2027-01-04': {} })).toMatchObject({
    gainText: '1 session',
    summary: { gain: 0 },
  });
});

test('less assistance is an improvement', () => {
  const content = buildContent(
    { '2026-11-02': { weightKg: 35 }, '2027-01-04': { weightKg: 25 } },
    'assisted_reps',
  );

  expect(content).toMatchObject({ gainText: '−10 kg', hasImproved: true });
});

test('a range without a session has no content', () => {
  expect(buildContent({ '2026-01-08': {} })).toBeNull();
});
