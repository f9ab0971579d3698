import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SyncConflict, SyncRecord } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { formatRelativeTime } from '../../../domain/dates';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { discardConflict, restoreConflict } from '../../../sync/conflicts';
import { selectLocalRecord } from '../../../sync/selectors';
import { colors, radii, spacing } from '../../../theme';
import { selectWeightUnit } from '../../account/accountSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { listContentLines } from '../recordContent';
import { describeRecord } from '../recordText';
import { RecordCard } from './RecordCard';

const RESOLUTIONS = {
  discard: {
    title: 'Keep the current version?',
    removedVersion: 'other',
    confirmLabel: 'Keep',
    createThunk: discardConflict,
  },
  restore: {
    title: 'Restore the other version?',
    removedVersion: 'current',
    confirmLabel: 'Restore',
    createThunk: restoreConflict,
  },
};

interface ConflictCardProps {
  conflict: SyncConflict;
}

export function ConflictCard({ conflict }: ConflictCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { kind, data } = conflict.record;
  const current = useAppSelector((state) => selectLocalRecord(state, kind, data.id));
  // A tombstone has no title.
  const titledRecord = current && !current.data.deleted ? current : conflict.record;

  const [resolveConflict] = useAsyncAction(async (resolution: keyof typeof RESOLUTIONS) => {
    const { title, removedVersion, confirmLabel, createThunk } = RESOLUTIONS[resolution];
    const isConfirmed = await requestConfirmation({
      title,
      message: `The ${removedVersion} version of “${describeRecord(titledRecord, new Date()).title}” will be discarded.`,
      confirmLabel,
    });
    if (isConfirmed) {
      await dispatch(createThunk(conflict, current?.version ?? null));
    }
  });

  return (
    <RecordCard
      record={titledRecord}
      syncState="conflict"
      buttons={
        <>
          <Button label="Keep current" size="small" onPress={() => resolveConflict('discard')} />
          <Button
            label="Restore other"
            variant="secondary"
            size="small"
            onPress={() => resolveConflict('restore')}
          />
        </>
      }
    >
      <AppText variant="label">Choose the version to keep.</AppText>
      {current && <RecordVersion label="Current version" record={current} />}
      <RecordVersion label="Other version" record={conflict.record} />
    </RecordCard>
  );
}

interface RecordVersionProps {
  label: string;
  record: SyncRecord;
}

function RecordVersion({ label, record }: RecordVersionProps): ReactElement {
  const exercisesById = useAppSelector(selectExercisesById);
  const unit = useAppSelector(selectWeightUnit);
  return (
    <View style={styles.version}>
      <AppText variant="captionStrong" tone="secondary">
        {label} · {formatRelativeTime(record.data.updatedAt, new Date())}
      </AppText>
      <AppText variant="label">{listContentLines(record, exercisesById, unit).join('\n')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  version: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.card,
  },
});
