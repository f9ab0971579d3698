import type { HapticsService } from '../../src/services/haptics';

export const fakeHaptics: HapticsService = {
  playSelection() {},
  playImpact() {},
  playSuccess() {},
};
