import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import type { WorkoutItem } from '../../../../api/generated';
import { AppPressable } from '../../../../components/AppPressable';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { DragHandle } from '../../../../components/DragHandle';
import { IconButton } from '../../../../components/IconButton';
import { useActionMenu, useConfirmation } from '../../../../components/OverlayProvider';
import type { MenuAction } from '../../../../components/overlays/OverlayContext';
import { colors, sizes, spacing } from '../../../../theme';
import { ExerciseImage } from '../../../exercises/components/ExerciseImage';
import type { ItemActions } from '../../hooks/useWorkoutItems';
import type { ItemExercise } from '../../itemDisplay';
import type { ItemFormValues } from '../../itemSchema';
import { SupersetLabel } from '../SupersetLabel';
import { ItemTargets } from './ItemTargets';

interface ItemCardProps {
  item: WorkoutItem;
  exercise: ItemExercise;
  index: number;
  itemCount: number;
  isLinkedToNext: boolean;
  actions: ItemActions;
  onEditField: (field: keyof ItemFormValues) => void;
}

export function ItemCard({
  item,
  exercise,
  index,
  itemCount,
  isLinkedToNext,
  actions,
  onEditField,
}: ItemCardProps): ReactElement {
  const isDragged = useIsActive();
  const showActionMenu = useActionMenu();
  const requestConfirmation = useConfirmation();
  const hasNextItem = index < itemCount - 1;

  function moveToIndex(toIndex: number): void {
    actions.moveItem(index, toIndex);
    AccessibilityInfo.announceForAccessibility(
      `${exercise.name} is ${toIndex + 1} of ${itemCount}`,
    );
  }

  const moveActions: MenuAction[] = [];
  if (index > 0) {
    moveActions.push({ label: 'Move up', icon: 'arrow-up', onPress: () => moveToIndex(index - 1) });
  }
  if (hasNextItem) {
    moveActions.push({
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => moveToIndex(index + 1),
    });
  }

  async function removeItem(): Promise<void> {
    const canRemove =
      item.note === null ||
      (await requestConfirmation({
        title: `Remove ${exercise.name}?`,
        message: 'Its note will be removed too.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (canRemove) {
      actions.removeItem(item.id);
    }
  }

  function showOptions(): void {
    const supersetAction: MenuAction = {
      label: isLinkedToNext ? 'Unlink from next exercise' : 'Superset with next exercise',
      icon: isLinkedToNext ? 'unlink' : 'link',
      onPress: () => actions.setItemLink(index, !isLinkedToNext),
    };
    showActionMenu({
      title: exercise.name,
      actions: [
        {
          label: item.note === null ? 'Add note' : 'Edit note',
          icon: 'create-outline',
          onPress: () => onEditField('note'),
        },
        ...(hasNextItem ? [supersetAction] : []),
        { label: 'Replace exercise', icon: 'repeat', onPress: () => actions.replaceExercise(item) },
        ...moveActions,
        {
          label: 'Remove exercise',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: removeItem,
        },
      ],
    });
  }

  return (
    <View>
      <Card padding="compact" style={[styles.card, isDragged && styles.draggedCard]}>
        <View style={styles.titleRow}>
          <ExerciseImage exercise={exercise} />
          <View style={styles.title}>
            <SupersetLabel supersetGroup={item.supersetGroup} />
            <AppText variant="bodyStrong">{exercise.name}</AppText>
          </View>
          <IconButton
            icon="ellipsis-horizontal"
            label={`Options for ${exercise.name}`}
            variant="plain"
            onPress={showOptions}
          />
          {itemCount > 1 && <DragHandle label={`Reorder ${exercise.name}`} actions={moveActions} />}
        </View>
        <ItemTargets item={item} exercise={exercise} onEditField={onEditField} />
        {item.note !== null && (
          <AppPressable
            accessibilityHint="Edits the note"
            onPress={() => onEditField('note')}
            style={styles.note}
          >
            <AppText variant="label" tone="secondary" numberOfLines={3}>
              {item.note}
            </AppText>
          </AppPressable>
        )}
      </Card>
      <View style={[styles.separator, isLinkedToNext && !isDragged && styles.supersetLink]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The background is opaque because a dragged card overlaps the others.
  card: { gap: spacing.sm, backgroundColor: colors.surface },
  draggedCard: { borderColor: colors.borderStrong, backgroundColor: colors.surfaceElevated },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: spacing.md },
  note: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  separator: { width: 3, height: spacing.md, marginLeft: spacing.xxl + spacing.xs },
  supersetLink: { backgroundColor: colors.accent },
});
