import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WorkoutSummary } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { formatQuantity } from '../../../domain/numbers';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectUserId } from '../../account/accountSlice';
import { WorkoutRowContent } from '../../workouts/components/library/WorkoutRowContent';
import { useWorkoutCopy } from '../../workouts/hooks/useWorkoutCopy';

interface WorkoutSummaryRowProps {
  workout: WorkoutSummary;
}

export const WorkoutSummaryRow = memo(function WorkoutSummaryRow({
  workout,
}: WorkoutSummaryRowProps): ReactElement {
  const { id: workoutId, title, author, savedCopyId } = workout;
  const navigation = useNavigation();
  const viewerId = useAppSelector(selectUserId);
  const { isSaved, saveCopy } = useWorkoutCopy({ source: { workoutId }, savedCopyId });
  const [saveOrOpenCopy] = useAsyncAction(async () => {
    const copy = await saveCopy();
    if (isSaved && copy) {
      navigation.navigate('WorkoutDetail', { workoutId: copy.id });
    }
  });

  // The viewer may have saved or deleted their copy since the server counted.
  const otherSaveCount = workout.saveCount - Number(savedCopyId !== null);
  const saveCount = Math.max(otherSaveCount, 0) + Number(isSaved);

  return (
    <Card padding="none" style={styles.card}>
      <AppPressable
        style={styles.summary}
        onPress={() => navigation.navigate('WorkoutDetail', { workoutId })}
      >
        <WorkoutRowContent
          title={title}
          muscleGroup={workout.muscleGroups[0] ?? 'full_body'}
          totals={workout}
        >
          <AppText variant="caption" tone="secondary">
            @{author.handle}
            {saveCount > 0 && ` · ${formatQuantity(saveCount, 'save')}`}
          </AppText>
        </WorkoutRowContent>
      </AppPressable>
      {author.id !== viewerId && (
        <IconButton
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          label={isSaved ? `Open your saved copy of ${title}` : `Save ${title}`}
          variant={isSaved ? 'accent' : 'secondary'}
          onPress={saveOrOpenCopy}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: { flex: 1, flexDirection: 'row', padding: spacing.md, paddingRight: spacing.xs },
});
