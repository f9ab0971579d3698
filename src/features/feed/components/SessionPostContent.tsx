import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PersonalBestPreview, SessionContent, WeightUnit } from '../../../api/generated';
import { AchievementBadge } from '../../../components/AchievementBadge';
import { AppText } from '../../../components/AppText';
import { formatQuantity } from '../../../domain/numbers';
import { formatPersonalBestValue } from '../../../domain/personalBestText';
import { formatSet } from '../../../domain/setText';
import { colors, radii, spacing } from '../../../theme';
import { SessionStats } from '../../history/components/SessionStats';
import { TrainingOverview } from './TrainingOverview';

interface SessionPostContentProps {
  content: SessionContent;
  unit: WeightUnit;
}

interface PersonalBestRowProps {
  personalBest: PersonalBestPreview;
  unit: WeightUnit;
}

export function SessionPostContent({ content, unit }: SessionPostContentProps): ReactElement {
  const rows = content.exercises.map(({ name, setCount, bestSet, measurementType }) => ({
    name,
    detail: `${formatQuantity(setCount, 'set')} · ${formatSet(bestSet, measurementType, unit)}`,
  }));
  return (
    <>
      <TrainingOverview
        content={content}
        figures={<SessionStats totals={content} unit={unit} variant="inline" />}
        rows={rows}
      />
      {content.personalBest && <PersonalBestRow personalBest={content.personalBest} unit={unit} />}
    </>
  );
}

function PersonalBestRow({ personalBest, unit }: PersonalBestRowProps): ReactElement {
  return (
    <View style={styles.personalBest}>
      <AchievementBadge kind="personal_best" size={32} />
      <AppText variant="label" style={styles.exerciseName}>
        {personalBest.exerciseName} record
      </AppText>
      <AppText variant="labelStrong" tone="accent">
        {formatPersonalBestValue(personalBest.value, personalBest, unit)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  personalBest: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs + 2,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentMuted,
  },
  exerciseName: { flex: 1 },
});
