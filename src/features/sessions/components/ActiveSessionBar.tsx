import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconLabel } from '../../../components/IconLabel';
import { formatDuration } from '../../../domain/duration';
import { useAppSelector } from '../../../store/hooks';
import { colors, radii, sizes, spacing } from '../../../theme';
import { selectActiveSession, selectHasWriteFailed, type RestPeriod } from '../activeSessionSlice';
import { getDisplayTitle } from '../draft/sessionDraft';
import { getSetProgress } from '../draft/setLabels';
import { useElapsedSeconds } from '../hooks/useElapsedSeconds';
import { ElapsedTime } from './ElapsedTime';

/** The minimized session. Renders nothing without one, or while another screen covers the tabs. */
export function ActiveSessionBar(): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const session = useAppSelector((state) => (isFocused ? selectActiveSession(state) : null));
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  if (session === null) return null;

  const { draft, rest } = session;
  const title = getDisplayTitle(draft);
  return (
    <AppPressable
      aria-label={`Resume ${title}`}
      onPress={() => navigation.navigate('SessionLogger')}
      style={styles.bar}
    >
      <View style={styles.description}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" tone="secondary">
            {getSetProgress(draft).text}
          </AppText>
          {rest && <RemainingRest {...rest} />}
          {hasWriteFailed && <IconLabel icon="alert-circle" label="Not saved" tone="destructive" />}
        </View>
      </View>
      <ElapsedTime startedAt={draft.startedAt} variant="heading" />
      <View style={styles.icon}>
        <Icon name="chevron-up" tone="inverse" size={sizes.iconSmall} />
      </View>
    </AppPressable>
  );
}

function RemainingRest({ endsAt }: RestPeriod): ReactElement | null {
  const remainingSec = -useElapsedSeconds(endsAt, 0);
  if (remainingSec <= 0) return null;
  return (
    <AppText variant="captionStrong" tone="accent" isTabular>
      Rest {formatDuration(remainingSec)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    margin: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  description: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  icon: {
    width: sizes.controlSmall,
    height: sizes.controlSmall,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
