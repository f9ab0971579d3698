import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

/** The screen of a workout that is deleted, or hidden from the viewer. */
export function WorkoutUnavailable(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState
        illustration="hidden"
        title="Workout unavailable"
        message="It was deleted, or its author hasn’t shared it with you."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
