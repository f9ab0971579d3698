import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { FieldMessage } from '../../../components/FieldMessage';
import { Screen } from '../../../components/Screen';
import { ScreenToolbar } from '../../../components/ScreenToolbar';
import { SearchField } from '../../../components/SearchField';
import { TabHeader } from '../../../components/TabHeader';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { ExploreEmptyState } from '../components/ExploreEmptyState';
import { PeopleSection } from '../components/PeopleSection';
import { WorkoutFilterRow } from '../components/WorkoutFilterRow';
import { WorkoutResults } from '../components/WorkoutResults';
import type { WorkoutFilters } from '../exploreEndpoints';
import { useExplorePeople } from '../hooks/useExplorePeople';
import { useSearchInput } from '../hooks/useSearchInput';

export function ExploreScreen(): ReactElement {
  const { inputText, setInputText, inputError, searchText, submitText } = useSearchInput();
  const [filters, setFilters] = useState<WorkoutFilters>({});
  const people = useExplorePeople(searchText);
  const isNarrow = useIsNarrowLayout();
  const search = { text: searchText, ...filters };
  const hasText = searchText !== '';
  const hasFilters = filters.muscleGroup !== undefined || filters.exerciseCount !== undefined;

  return (
    <Screen>
      <TabHeader title="Explore" />
      <ScreenToolbar>
        <SearchField
          label="Search workouts and people"
          placeholder={isNarrow ? 'Workouts or people' : 'Workouts, exercises or people'}
          value={inputText}
          onChangeText={setInputText}
        />
        <FieldMessage error={inputError} />
        <WorkoutFilterRow filters={filters} onChange={setFilters} />
      </ScreenToolbar>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <WorkoutResults
          search={search}
          title={hasText ? 'Workouts' : 'Most saved'}
          header={
            (hasText || !hasFilters) && <PeopleSection searchText={searchText} people={people} />
          }
          refreshHeader={people.refetchPeople}
          emptyState={
            <ExploreEmptyState
              search={search}
              hasFilters={hasFilters}
              hasPeopleResults={hasText && people.entries.length > 0}
              onChangeText={submitText}
              onClearFilters={() => setFilters({})}
            />
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
