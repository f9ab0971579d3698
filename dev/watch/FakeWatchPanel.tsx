import { useCallback, useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { formatQuantity } from '../../src/domain/numbers';
import { colors, spacing } from '../../src/theme';
import type { FakeWatch } from './FakeWatch';
import { FakeWatchGlance } from './FakeWatchGlance';
import { FakeWatchSession } from './FakeWatchSession';

const WATCH_SIZE = { width: 216, height: 264, borderRadius: 44 };

interface FakeWatchPanelProps {
  watch: FakeWatch;
}

interface PanelContentProps extends FakeWatchPanelProps {
  onClose: () => void;
}

/** Renders nothing until Alt+W or the URL fragment `#watch` opens it below the app. */
export function FakeWatchPanel({ watch }: FakeWatchPanelProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(() => window.location.hash === '#watch');

  useEffect(() => {
    const listeners = new AbortController();
    // A focused TextInput stops the propagation of key events.
    const options = { capture: true, signal: listeners.signal };
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.altKey && event.code === 'KeyW') {
        event.preventDefault();
        setIsOpen((wasOpen) => !wasOpen);
      }
    }
    window.addEventListener('keydown', handleKeyDown, options);
    window.addEventListener(
      'hashchange',
      () => setIsOpen(window.location.hash === '#watch'),
      options,
    );
    return () => listeners.abort();
  }, []);

  return isOpen ? <PanelContent watch={watch} onClose={() => setIsOpen(false)} /> : null;
}

function PanelContent({ watch, onClose }: PanelContentProps): ReactElement {
  const subscribe = useCallback((listener: () => void) => watch.onStateChange(listener), [watch]);
  const state = useSyncExternalStore(subscribe, () => watch.state);
  const { user, queue, isReachable } = state;

  return (
    <View role="region" aria-label="Fake watch" style={styles.panel}>
      <View style={styles.watch}>
        {user?.activeSession ? (
          <FakeWatchSession
            key={user.activeSession.id}
            session={user.activeSession}
            unit={user.unit}
            state={state}
            onLogSet={(exerciseIndex, changes) => watch.logSet(exerciseIndex, changes)}
          />
        ) : (
          <FakeWatchGlance user={user} />
        )}
      </View>
      <View style={styles.controls}>
        <AppText variant="heading">Fake watch</AppText>
        <AppText variant="caption" tone="secondary">
          Phone reachable
        </AppText>
        <Switch
          aria-label="Phone reachable"
          value={isReachable}
          onValueChange={(value) => watch.setReachable(value)}
        />
        <AppText variant="labelStrong" tone={queue.length > 0 ? 'streak' : 'secondary'}>
          {formatQuantity(queue.length, 'set')} queued
        </AppText>
        <Button label="Hide" variant="secondary" size="small" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    backgroundColor: colors.surface,
  },
  watch: {
    ...WATCH_SIZE,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  controls: { flexShrink: 1, justifyContent: 'center', gap: spacing.sm },
});
