import * as Haptics from 'expo-haptics';

export interface HapticsService {
  playSelection(): void;
  playImpact(): void;
  playSuccess(): void;
}

function logHapticsError(error: unknown): void {
  console.warn('Haptic feedback failed', error);
}

export const deviceHaptics: HapticsService = {
  playSelection() {
    Haptics.selectionAsync().catch(logHapticsError);
  },
  playImpact() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(logHapticsError);
  },
  playSuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logHapticsError);
  },
};
