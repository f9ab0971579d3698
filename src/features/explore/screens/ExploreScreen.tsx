import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { FieldMessage } from '../../../components/FieldMessage';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { TabHeader } from '../../../components/TabHeader';
import { spacing } from '../../../theme';
import { ExploreEmptyState } from '../components/ExploreEmptyState';
import { WorkoutFilterRow } from '../components/WorkoutFilterRow';
import { WorkoutResults } from '../components/WorkoutResults';
import type { WorkoutFilters } from '../exploreEndpoints';
import { useSearchInput } from '../hooks/useSearchInput';

export function ExploreScreen(): ReactElement {
  const { inputText, setInputText, inputError, searchText, clearText } = useSearchInput();
  const [filters, setFilters] = useState<WorkoutFilters>({});
  const hasText = searchText !== '';
  const hasFilters = filters.muscleGroup !== undefined || filters.exerciseCount !== undefined;

  return (
    <Screen>
      <TabHeader title="Explore" />
      <View style={styles.controls}>
        <SearchField
          label="Search workouts"
          placeholder="Workouts or exercises"
          value={inputText}
          onChangeText={setInputText}
        />
        <FieldMessage error={inputError} />
        <WorkoutFilterRow filters={filters} onChange={setFilters} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <WorkoutResults
          search={{ text: searchText, ...filters }}
          title={hasText ? 'Workouts' : 'Most saved'}
          emptyState={
            <ExploreEmptyState
              hasText={hasText}
              hasFilters={hasFilters}
              onClearText={clearText}
              onClearFilters={() => setFilters({})}
            />
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  results: { flex: 1 },
});
