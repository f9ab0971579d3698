import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { MuscleGroup } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useToast } from '../../../components/OverlayProvider';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { TEXT_LIMITS } from '../../../domain/limits';
import { formatQuantity } from '../../../domain/numbers';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { colors, spacing } from '../../../theme';
import { ExerciseOption } from '../components/ExerciseOption';
import { MuscleGroupFilter } from '../components/MuscleGroupFilter';
import { resolvePickerRequest } from '../hooks/useExercisePicker';
import { useExerciseSections } from '../hooks/useExerciseSections';

export function ExercisePickerScreen({
  navigation,
  route,
}: RootScreenProps<'ExercisePicker'>): ReactElement {
  const { requestId, maxCount } = route.params;
  const { haptics } = useServices();
  const showToast = useToast();
  const [query, setQuery] = useState('');
  const [muscleGroup, setMuscleGroup] = useState<MuscleGroup | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const deferredQuery = useDeferredValue(query);
  const sections = useExerciseSections(deferredQuery, muscleGroup);

  // Unmounting covers each way to cancel: the header button, Android back and the iOS swipe.
  useEffect(() => () => resolvePickerRequest(requestId, []), [requestId]);

  function confirmSelection(exerciseIds: string[]): void {
    // A second press during the transition would also close the screen below.
    if (navigation.isFocused()) {
      resolvePickerRequest(requestId, exerciseIds);
      navigation.goBack();
    }
  }

  function toggleExercise(exerciseId: string): void {
    haptics.playSelection();
    if (maxCount === 1) {
      confirmSelection([exerciseId]);
    } else if (selectedIds.includes(exerciseId)) {
      setSelectedIds(selectedIds.filter((id) => id !== exerciseId));
    } else if (selectedIds.length < maxCount) {
      setSelectedIds([...selectedIds, exerciseId]);
    } else {
      showToast({ message: `There’s only room for ${maxCount} more exercises.` });
    }
  }

  function clearFilters(): void {
    setQuery('');
    setMuscleGroup(null);
  }

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={maxCount === 1 ? 'Choose an exercise' : 'Choose exercises'}
      />
      <View style={styles.filters}>
        <SearchField
          label="Search exercises"
          value={query}
          maxLength={TEXT_LIMITS.search.max}
          onChangeText={setQuery}
        />
        <MuscleGroupFilter value={muscleGroup} onChange={setMuscleGroup} />
      </View>
      <SectionList
        // A new key resets the scroll offset.
        key={`${muscleGroup}:${deferredQuery}`}
        sections={sections}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={7}
        contentContainerStyle={styles.listContent}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="labelStrong" tone="secondary" style={styles.heading}>
            {section.title}
          </AppText>
        )}
        renderItem={({ item }) => (
          <ExerciseOption
            exercise={item}
            selectionIndex={selectedIds.indexOf(item.id)}
            onPress={toggleExercise}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="No exercises found"
            message="Try a shorter name or another muscle."
            action={{ label: 'Show all exercises', onPress: clearFilters }}
          />
        }
      />
      {selectedIds.length > 0 && (
        <ScreenFooter>
          <Button
            label={`Add ${formatQuantity(selectedIds.length, 'exercise')}`}
            onPress={() => confirmSelection(selectedIds)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  listContent: { flexGrow: 1, paddingBottom: spacing.lg },
  heading: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    backgroundColor: colors.background,
  },
});
