import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { formatQuantity } from '../../../domain/numbers';
import { formatSetList } from '../../../domain/setText';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectWeightUnit } from '../../account/accountSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { getExerciseName } from '../../history/historyText';
import {
  keepOrphanedSets,
  removeOrphanedSets,
  selectOldestOrphanedGroup,
  type OrphanedSetGroup,
} from '../orphanedSets';
import { createDoneSet } from '../setEdits';

interface OfferSheetProps {
  group: OrphanedSetGroup;
  onClose: () => void;
}

/** Offers to keep the watch's sets of a discarded session. If closed, it returns at next launch. */
export function OrphanedSetsOffer(): ReactElement | null {
  const group = useAppSelector(selectOldestOrphanedGroup);
  const [dismissedGroup, setDismissedGroup] = useState<OrphanedSetGroup | null>(null);

  if (group === null || group === dismissedGroup) return null;
  return <OfferSheet group={group} onClose={() => setDismissedGroup(group)} />;
}

function OfferSheet({ group, onClose }: OfferSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const setCountText = formatQuantity(group.sets.length, 'set');
  const sessionText = group.sessionTitle === '' ? 'a session' : `“${group.sessionTitle}”`;

  const [keepSets, isSaving] = useAsyncAction(async () => {
    await dispatch(keepOrphanedSets(group));
    showToast({ message: `${setCountText} saved to your history.`, tone: 'success' });
  });

  const [discardSets] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${setCountText}?`,
      message: `The ${setCountText} you logged on your watch will be deleted.`,
      confirmLabel: `Discard ${setCountText}`,
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(removeOrphanedSets(group));
  });

  return (
    <BottomSheet
      title="Sets from your watch"
      onClose={onClose}
      footer={
        <>
          <Button label={`Keep ${setCountText}`} isLoading={isSaving} onPress={keepSets} />
          <Button label="Discard" variant="secondary" isDisabled={isSaving} onPress={discardSets} />
        </>
      }
    >
      <AppText tone="secondary">
        Your watch sent {setCountText} from {sessionText} after it was discarded. What you keep goes
        into your history.
      </AppText>
      <SetSummary sets={group.sets} />
    </BottomSheet>
  );
}

function SetSummary({ sets }: Pick<OrphanedSetGroup, 'sets'>): ReactElement {
  const unit = useAppSelector(selectWeightUnit);
  const exercisesById = useAppSelector(selectExercisesById);
  const exerciseIds = [...new Set(sets.map((set) => set.exerciseId))];

  return (
    <Card style={styles.card}>
      {exerciseIds.map((exerciseId) => {
        const exercise = exercisesById.get(exerciseId);
        const doneSets = sets.filter((set) => set.exerciseId === exerciseId).map(createDoneSet);
        return (
          <View key={exerciseId}>
            <AppText variant="bodyStrong">{getExerciseName(exercise)}</AppText>
            <AppText variant="label" tone="secondary">
              {formatSetList(doneSets, exercise?.measurementType ?? 'weight_reps', unit)}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
