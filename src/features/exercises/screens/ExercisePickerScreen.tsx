import { useDeferredValue, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { MuscleGroup } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { TEXT_LIMITS } from '../../../domain/limits';
import { formatQuantity } from '../../../domain/numbers';
import type { RootScreenProps } from '../../../navigation/types';
import { colors, sizes, spacing } from '../../../theme';
import { ExerciseOption } from '../components/ExerciseOption';
import { MuscleGroupFilter } from '../components/MuscleGroupFilter';
import { useExerciseCreation } from '../hooks/useExerciseCreation';
import { useExerciseSections } from '../hooks/useExerciseSections';
import { useExerciseSelection } from '../hooks/useExerciseSelection';

export function ExercisePickerScreen({ route }: RootScreenProps<'ExercisePicker'>): ReactElement {
  const [query, setQuery] = useState('');
  const [muscleGroup, setMuscleGroup] = useState<MuscleGroup | null>(null);
  const { selectedIds, toggleExercise, confirmSelection } = useExerciseSelection(route.params);
  const deferredQuery = useDeferredValue(query);
  const sections = useExerciseSections(deferredQuery, muscleGroup);
  const createExercise = useExerciseCreation((exerciseId) => {
    clearFilters();
    toggleExercise(exerciseId);
  });

  function createFromFilters(): void {
    createExercise({ name: query.trim(), muscleGroup });
  }

  function clearFilters(): void {
    setQuery('');
    setMuscleGroup(null);
  }

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={route.params.maxCount === 1 ? 'Choose an exercise' : 'Choose exercises'}
        actions={
          <Button
            label="New"
            aria-label="New exercise"
            icon="add"
            variant="secondary"
            size="medium"
            onPress={createFromFilters}
          />
        }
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
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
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
              message="Try a shorter name or another muscle, or add it yourself."
              action={{ label: 'Create this exercise', onPress: createFromFilters }}
            >
              <Button
                label="Show all exercises"
                variant="plain"
                size="small"
                onPress={clearFilters}
              />
            </EmptyState>
          }
        />
      </KeyboardAvoidingView>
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
  results: { flex: 1 },
  // While the keyboard is open, the footer covers the end of the list.
  listContent: { flexGrow: 1, paddingBottom: sizes.controlLarge + 2 * spacing.md },
  heading: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    backgroundColor: colors.background,
  },
});
