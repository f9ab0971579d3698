import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Exercise } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SyncStateLabel } from '../../../components/SyncStateLabel';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectSyncState } from '../../../sync/selectors';
import { sizes, spacing } from '../../../theme';
import { selectUpload } from '../../media/queue/uploadsSlice';
import { ExerciseLabel } from './ExerciseLabel';

interface CustomExerciseRowProps {
  exercise: Exercise;
}

export const CustomExerciseRow = memo(function CustomExerciseRow({
  exercise,
}: CustomExerciseRowProps): ReactElement {
  const navigation = useNavigation();
  const syncState = useAppSelector((state) => selectSyncStateWithUploads(state, exercise));
  return (
    <Card
      padding="compact"
      onPress={() => navigation.navigate('ExerciseEditor', { exerciseId: exercise.id })}
      style={styles.row}
    >
      <ExerciseLabel exercise={exercise}>
        {syncState !== 'synced' && <SyncStateLabel state={syncState} />}
      </ExerciseLabel>
      <Icon name="chevron-forward" tone="secondary" size={sizes.iconSmall} />
    </Card>
  );
});

function selectSyncStateWithUploads(
  state: RootState,
  { id, mediaIds }: Exercise,
): ReturnType<typeof selectSyncState> {
  const syncState = selectSyncState(state, 'exercise', id);
  const uploads = mediaIds.flatMap((mediaId) => selectUpload(state, mediaId) ?? []);
  if (syncState !== 'synced' || uploads.length === 0) {
    return syncState;
  }
  return uploads.some(({ status }) => status === 'failed') ? 'failed' : 'pending';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
