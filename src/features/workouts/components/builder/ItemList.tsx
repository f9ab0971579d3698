import { useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { WorkoutItem } from '../../../../api/generated';
import { Button } from '../../../../components/Button';
import { FieldMessage } from '../../../../components/FieldMessage';
import { SectionHeader } from '../../../../components/SectionHeader';
import type { ExercisesById } from '../../../../domain/exercises';
import { LIMITS } from '../../../../domain/limits';
import { isLinkedToNext } from '../../../../domain/supersets';
import { useServices } from '../../../../services/ServicesContext';
import { spacing } from '../../../../theme';
import { useWorkoutItems } from '../../hooks/useWorkoutItems';
import { getItemExercise } from '../../itemDisplay';
import type { ItemFormValues } from '../../itemSchema';
import { ITEM_LIMIT_MESSAGE, type WorkoutFormValues } from '../../workoutSchema';
import { ItemCard } from './ItemCard';
import { ItemSheet } from './ItemSheet';

const MAX_ITEM_COUNT = LIMITS.exercisesPerWorkout.max;
/** The vertical distance in pt that activates a drag. Horizontal moves stay free for iOS back. */
const DRAG_ACTIVATION_OFFSET = 4;
const CELL_ANIMATIONS = { opacity: 1 };

interface ItemListProps {
  form: UseFormReturn<WorkoutFormValues>;
  exercisesById: ExercisesById;
  /** Fields that scroll with the list. */
  header: ReactNode;
  footer: ReactNode;
  ref: Ref<FlatList<WorkoutItem>>;
}

interface SheetTarget {
  item: WorkoutItem;
  initialField: keyof ItemFormValues;
}

export function ItemList({
  form,
  exercisesById,
  header,
  footer,
  ref,
}: ItemListProps): ReactElement {
  const { playSelection } = useServices().haptics;
  const { items, error, actions } = useWorkoutItems(form);
  const [sheetTarget, setSheetTarget] = useState<SheetTarget | null>(null);
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET]),
    [],
  );
  const isFull = items.length >= MAX_ITEM_COUNT;

  function openSheet(target: SheetTarget): void {
    Keyboard.dismiss();
    setSheetTarget(target);
  }

  function closeSheet(updatedItem: WorkoutItem): void {
    actions.updateItem(updatedItem);
    setSheetTarget(null);
  }

  return (
    <>
      <ReorderableList
        ref={ref}
        data={items}
        keyExtractor={(item) => item.id}
        panGesture={panGesture}
        cellAnimations={CELL_ANIMATIONS}
        shouldUpdateActiveItem
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onIndexChange={() => {
          'worklet';
          scheduleOnRN(playSelection);
        }}
        onReorder={({ from, to }) => actions.moveItem(from, to)}
        renderItem={({ item, index }) => (
          <ItemCard
            item={item}
            exercise={getItemExercise(item, exercisesById)}
            index={index}
            itemCount={items.length}
            isLinkedToNext={isLinkedToNext(items, index)}
            actions={actions}
            onEditField={(initialField) => openSheet({ item, initialField })}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <SectionHeader title="Exercises" detail={`${items.length} of ${MAX_ITEM_COUNT}`} />
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <Button
              label="Add exercises"
              icon="add"
              variant="accent"
              isDisabled={isFull}
              onPress={actions.addItems}
            />
            <FieldMessage error={error} hint={isFull ? ITEM_LIMIT_MESSAGE : undefined} />
            {footer}
          </View>
        }
      />
      {sheetTarget && (
        <ItemSheet
          {...sheetTarget}
          exercise={getItemExercise(sheetTarget.item, exercisesById)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  header: { gap: spacing.sm, paddingBottom: spacing.md },
  footer: { gap: spacing.sm },
});
