import type { KeepAwakeService } from '../../src/services/keepAwake';

export class FakeKeepAwakeService implements KeepAwakeService {
  isWakeLockHeld = false;

  acquireWakeLock(): () => void {
    this.isWakeLockHeld = true;
    return () => {
      this.isWakeLockHeld = false;
    };
  }
}
