import * as fc from 'fast-check';

import {
  areWeightsEqual,
  convertToKg,
  formatEstimate,
  formatVolume,
  formatWeight,
  getDisplayWeight,
  parsePrefilledWeightInput,
  parseWeightInput,
} from '../weight';

describe('parseWeightInput', () => {
  it.each(['42,5', '42.5', ' 42.50 '])('parses %p to 42.5', (text) => {
    expect(parseWeightInput(text, 'kg')).toEqual({ ok: true, value: 42.5 });
  });

  it.each([0, 1000])('accepts the limit of %p kg', (weightKg) => {
    expect(parseWeightInput(String(weightKg), 'kg')).toEqual({ ok: true, value: weightKg });
  });

  it('converts lb to kg with 4 decimal places', () => {
    expect(parseWeightInput('180', 'lb')).toEqual({ ok: true, value: 81.6466 });
  });

  it('parses blank text to null', () => {
    expect(parseWeightInput(' ', 'kg')).toEqual({ ok: true, value: null });
  });

  it.each(['-5', '1000.01', '1e2', '0x10', '4 2', '1.2.3', '.', 'abc'])('rejects %p', (text) => {
    expect(parseWeightInput(text, 'kg')).toEqual({
      ok: false,
      message: 'Enter a weight between 0 and 1,000 kg.',
    });
  });

  it('states the limit in the unit of the user', () => {
    expect(parseWeightInput('2205', 'lb')).toEqual({
      ok: false,
      message: 'Enter a weight between 0 and 2,204 lb.',
    });
  });

  it('does not parse a thousands separator as a decimal comma', () => {
    expect(parseWeightInput('1,000', 'lb')).toEqual({
      ok: false,
      message: 'Use at most 2 decimal places.',
    });
  });
});

describe('parsePrefilledWeightInput', () => {
  const stored = { weightKg: 100, enteredUnit: 'kg' } as const;

  it('keeps the stored value if the converted text is unchanged', () => {
    expect(parsePrefilledWeightInput('220.5', 'lb', stored)).toEqual({
      ok: true,
      value: { weightKg: 100, enteredUnit: 'kg' },
    });
  });

  it('uses the current unit if the text is changed', () => {
    expect(parsePrefilledWeightInput('225', 'lb', stored)).toEqual({
      ok: true,
      value: { weightKg: 102.0583, enteredUnit: 'lb' },
    });
  });
});

describe('formatWeight', () => {
  it.each([
    [61.25, 'kg', '61.25 kg'],
    [87.5, 'kg', '87.5 kg'],
    [172.4, 'lb', '172.4 lb'],
    [180, 'lb', '180 lb'],
  ] as const)('shows %p %s as entered', (weight, unit, expected) => {
    expect(formatWeight(convertToKg(weight, unit), unit, unit)).toBe(expected);
  });

  it('rounds a weight converted to lb to 0.5', () => {
    expect(formatWeight(100, 'kg', 'lb')).toBe('220.5 lb');
  });

  it('rounds a weight converted to kg to 0.5', () => {
    expect(formatWeight(102.0583, 'lb', 'kg')).toBe('102 kg');
  });
});

it.each(['kg', 'lb'] as const)('round-trips every weight entered in %s', (unit) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 220_462 }), (hundredths) => {
      const weight = hundredths / 100;
      expect(getDisplayWeight(convertToKg(weight, unit), unit, unit)).toBe(weight);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it.each([
  [116.6667, 'kg', '116.7 kg'],
  [80, 'kg', '80 kg'],
  [116.6667, 'lb', '257 lb'],
  [100, 'lb', '220.5 lb'],
] as const)('formats an estimate of %p kg in %s', (estimateKg, unit, expected) => {
  expect(formatEstimate(estimateKg, unit)).toBe(expected);
});

it('formats volume as a whole number in the unit of the user', () => {
  expect(formatVolume(7420, 'lb')).toBe('16,358 lb');
});

it.each([
  [100.01, true],
  [100.0101, false],
])('compares 100 kg with %p kg within 0.01 kg', (weightKg, expected) => {
  expect(areWeightsEqual(100, weightKg)).toBe(expected);
});
