import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session, WeightUnit } from '../../../api/generated';
import { AchievementBadge } from '../../../components/AchievementBadge';
import { AppText } from '../../../components/AppText';
import { formatDateWithWeekday, getSessionDate } from '../../../domain/dates';
import { formatVolume } from '../../../domain/weight';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { formatHeadline, type SessionAchievements } from './achievements';

const LARGE_BADGE_SIZE = 120;
const SMALL_BADGE_SIZE = 72;

interface SummaryHeadlineProps {
  session: Session;
  achievements: SessionAchievements;
  unit: WeightUnit;
}

export function SummaryHeadline({
  session,
  achievements,
  unit,
}: SummaryHeadlineProps): ReactElement {
  const { getCurrentTime } = useServices();
  const { personalBestCount, firstTimeExerciseIds, streakWeekCount, volumeGainKg } = achievements;
  const hasMainBadge = personalBestCount > 0 || firstTimeExerciseIds.length > 0;
  const details = [session.title, formatDateWithWeekday(getSessionDate(session), getCurrentTime())];
  if (streakWeekCount > 1) details.push(`${streakWeekCount}-week streak`);

  return (
    <View style={styles.headline}>
      <View style={styles.badges}>
        <AchievementBadge
          kind="streak"
          text={String(streakWeekCount)}
          size={hasMainBadge ? SMALL_BADGE_SIZE : LARGE_BADGE_SIZE}
          entranceDelayMs={300}
        />
        {hasMainBadge && (
          <AchievementBadge
            kind={personalBestCount > 0 ? 'personal_best' : 'first_time'}
            size={LARGE_BADGE_SIZE}
            entranceDelayMs={150}
          />
        )}
        {volumeGainKg > 0 && (
          <AchievementBadge kind="volume" size={SMALL_BADGE_SIZE} entranceDelayMs={450} />
        )}
      </View>
      <AppText role="heading" variant="largeTitle" align="center">
        {formatHeadline(achievements)}
      </AppText>
      <AppText variant="label" tone="secondary" align="center">
        {details.join(' · ')}
      </AppText>
      {volumeGainKg > 0 && (
        <AppText variant="labelStrong" tone="volume" align="center">
          {formatVolume(volumeGainKg, unit)} more volume than last time
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs, paddingTop: spacing.xl },
  badges: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
