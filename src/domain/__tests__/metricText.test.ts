import { formatMetricGain, formatMetricValue } from '../metricText';

it.each([
  ['estimated_max', 11.6667, '+11.7 kg'],
  ['estimated_max', -0.02, '0 kg'],
  ['reps', 1, '+1 rep'],
  ['assistance', -10, '−10 kg'],
  ['duration', 15, '+0:15'],
  ['distance', 500, '+0.5 km'],
] as const)('formats a gain in %s of %p as %p', (metric, gain, expected) => {
  expect(formatMetricGain(gain, metric, 'kg')).toBe(expected);
});

it('formats assistance as entered if its unit is known', () => {
  expect(formatMetricValue(21.25, 'assistance', 'kg', 'kg')).toBe('21.25 kg');
});
