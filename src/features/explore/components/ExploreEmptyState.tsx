import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { spacing } from '../../../theme';
import type { WorkoutSearch } from '../exploreEndpoints';
import { SuggestedTerms } from './SuggestedTerms';

const TITLE = 'No workouts found';

interface ExploreEmptyStateProps {
  search: WorkoutSearch;
  hasFilters: boolean;
  hasPeopleResults: boolean;
  onChangeText: (text: string) => void;
  onClearFilters: () => void;
}

export function ExploreEmptyState({
  search,
  hasFilters,
  hasPeopleResults,
  onChangeText,
  onClearFilters,
}: ExploreEmptyStateProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (search.text === '' && !hasFilters) {
    return <NoPublicWorkouts />;
  }

  const resetAction = hasFilters
    ? { label: 'Clear filters', onPress: onClearFilters }
    : { label: 'Browse workouts', onPress: () => onChangeText('') };
  const alternatives = (
    <>
      {search.text !== '' && <SuggestedTerms search={search} onSelectTerm={onChangeText} />}
      <Button {...resetAction} size="medium" />
    </>
  );

  // The illustration would push the suggested terms out of view.
  if (hasPeopleResults || isKeyboardVisible) {
    return (
      <Card variant="dashed" style={styles.card}>
        <AppText role="heading" variant="heading" align="center">
          {TITLE}
        </AppText>
        {alternatives}
      </Card>
    );
  }
  return (
    <EmptyState
      illustration="search"
      title={TITLE}
      message={
        hasFilters ? 'Nothing matches with these filters on.' : 'No title or exercise matches that.'
      }
    >
      {alternatives}
    </EmptyState>
  );
}

function NoPublicWorkouts(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="workouts"
      title="No public workouts yet"
      message="Build one and make it public for other lifters to find."
      action={{
        label: 'Create a workout',
        onPress: () => navigation.navigate('WorkoutBuilder', {}),
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md },
});
