import estimatedMaxCases from '../../../server/data/estimated-max-cases.json';
import type { MeasurementType } from '../../api/generated';
import { calculateSetEstimatedMax } from '../estimatedMax';

it.each(estimatedMaxCases)(
  'the estimate $name',
  ({ measurementType, weightKg, reps, expectedKg }) => {
    // A JSON import widens enum values to `string`.
    const estimateKg = calculateSetEstimatedMax(
      { weightKg, reps },
      measurementType as MeasurementType,
    );

    expect(estimateKg).toBe(expectedKg);
  },
);
