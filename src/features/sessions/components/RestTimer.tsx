import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { formatDuration } from '../../../domain/duration';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { colors, maxFontScales, radii, sizes, spacing } from '../../../theme';
import {
  restAdjusted,
  restSkipped,
  selectRestPeriod,
  type RestPeriod,
} from '../activeSessionSlice';
import { useElapsedSeconds } from '../hooks/useElapsedSeconds';
import { changeActiveSession } from '../sessionThunks';

const ADJUSTMENT_SEC = 15;

/** How long the timer stays visible after the rest has ended. */
const END_NOTICE_SEC = 5;

interface TimerButtonProps {
  label: string;
  'aria-label': string;
  isEmphasized?: boolean;
  onPress: () => void;
}

/** The countdown of the active session's rest. Renders nothing while there is no rest. */
export function RestTimer(): ReactElement | null {
  const rest = useAppSelector(selectRestPeriod);
  return rest && <RestCountdown {...rest} />;
}

function RestCountdown({ startedAt, endsAt }: RestPeriod): ReactElement | null {
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowLayout();
  const secondsSinceEnd = useElapsedSeconds(endsAt, END_NOTICE_SEC);
  if (secondsSinceEnd >= END_NOTICE_SEC) return null;
  if (secondsSinceEnd >= 0) {
    return (
      <View style={[styles.bar, styles.ended]}>
        <AppText role="alert" aria-live="polite" variant="heading" tone="inverse">
          Rest is over
        </AppText>
      </View>
    );
  }

  const remainingSec = -secondsSinceEnd;
  const totalSec = (Date.parse(endsAt) - Date.parse(startedAt)) / 1000;
  const elapsedPercent = 100 * Math.max(0, 1 - remainingSec / totalSec);
  return (
    <View style={styles.bar}>
      <View style={[styles.elapsedFill, { width: `${elapsedPercent}%` }]} />
      <View accessible role="timer" accessibilityHint="Rest remaining" style={styles.time}>
        {!isNarrow && <AppText tone="inverseSecondary">Rest</AppText>}
        <AppText variant="title" tone="inverse" isTabular>
          {formatDuration(remainingSec)}
        </AppText>
      </View>
      <TimerButton
        label={`−${ADJUSTMENT_SEC}`}
        aria-label={`Rest ${ADJUSTMENT_SEC} seconds less`}
        onPress={() => dispatch(changeActiveSession(restAdjusted(-ADJUSTMENT_SEC)))}
      />
      <TimerButton
        label={`+${ADJUSTMENT_SEC}`}
        aria-label={`Rest ${ADJUSTMENT_SEC} seconds more`}
        onPress={() => dispatch(changeActiveSession(restAdjusted(ADJUSTMENT_SEC)))}
      />
      <TimerButton
        label="Skip"
        aria-label="Skip rest"
        isEmphasized
        onPress={() => dispatch(changeActiveSession(restSkipped()))}
      />
    </View>
  );
}

function TimerButton({ label, isEmphasized, ...pressableProps }: TimerButtonProps): ReactElement {
  return (
    <AppPressable {...pressableProps} style={[styles.button, isEmphasized && styles.emphasized]}>
      <AppText
        variant="labelStrong"
        tone={isEmphasized ? 'primary' : 'inverse'}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  ended: { justifyContent: 'center', backgroundColor: colors.gain },
  elapsedFill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.accentMuted,
  },
  time: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs + 2 },
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.controlInverse,
  },
  emphasized: { paddingHorizontal: spacing.md + 2, backgroundColor: colors.background },
});
