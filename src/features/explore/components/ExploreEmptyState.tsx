import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';

interface ExploreEmptyStateProps {
  hasText: boolean;
  hasFilters: boolean;
  onClearText: () => void;
  onClearFilters: () => void;
}

export function ExploreEmptyState({
  hasText,
  hasFilters,
  onClearText,
  onClearFilters,
}: ExploreEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  if (hasFilters) {
    return (
      <EmptyState
        illustration="search"
        title="No workouts found"
        message="Nothing matches with these filters on."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  if (hasText) {
    return (
      <EmptyState
        illustration="search"
        title="No workouts found"
        message="Check the spelling, or try an exercise like “squat” or “bench press”."
        action={{ label: 'Browse workouts', onPress: onClearText }}
      />
    );
  }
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
