import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PersonalBest, WeightUnit } from '../../../api/generated';
import { AchievementBadge } from '../../../components/AchievementBadge';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { ExercisesById } from '../../../domain/exercises';
import { formatPersonalBest } from '../../../domain/personalBestText';
import { spacing } from '../../../theme';
import { getExerciseName } from '../historyText';

interface PersonalBestListProps {
  personalBests: readonly PersonalBest[];
  /** Exercises without an earlier session, which are listed after the personal bests. */
  firstTimeExerciseIds?: readonly string[];
  exercisesById: ExercisesById;
  unit: WeightUnit;
}

interface PersonalBestRowProps {
  personalBest: PersonalBest;
  exerciseName: string;
  unit: WeightUnit;
}

/** Renders nothing if both lists are empty. */
export function PersonalBestList({
  personalBests,
  firstTimeExerciseIds = [],
  exercisesById,
  unit,
}: PersonalBestListProps): ReactElement | null {
  if (personalBests.length === 0 && firstTimeExerciseIds.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {personalBests.map((personalBest) => (
        <PersonalBestRow
          key={`${personalBest.setLogId}:${personalBest.kind}`}
          personalBest={personalBest}
          exerciseName={getExerciseName(exercisesById.get(personalBest.exerciseId))}
          unit={unit}
        />
      ))}
      {firstTimeExerciseIds.map((exerciseId) => (
        <View key={exerciseId} accessible style={styles.row}>
          <AchievementBadge kind="first_time" />
          <View style={styles.description}>
            <AppText variant="bodyStrong">{getExerciseName(exercisesById.get(exerciseId))}</AppText>
            <AppText variant="caption" tone="secondary">
              First time
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

function PersonalBestRow({ personalBest, exerciseName, unit }: PersonalBestRowProps): ReactElement {
  const { label, value, gain } = formatPersonalBest(personalBest, unit);
  const isRepCount = personalBest.kind === 'reps' || personalBest.kind === 'reps_at_weight';
  return (
    <View accessible style={styles.row}>
      {isRepCount ? (
        <AchievementBadge
          kind="gain"
          text={`+${personalBest.value - personalBest.previousValue}`}
        />
      ) : (
        <AchievementBadge kind="personal_best" />
      )}
      <View style={styles.description}>
        <AppText variant="bodyStrong">{exerciseName}</AppText>
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
      </View>
      <View>
        <AppText variant="bodyStrong" align="right">
          {value}
        </AppText>
        <AppText variant="caption" tone={isRepCount ? 'gain' : 'accent'} align="right">
          {gain}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
});
