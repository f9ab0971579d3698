import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { UnavailableState } from '../../../components/UnavailableState';

/** The screen of a workout that is deleted, or hidden from the viewer. */
export function WorkoutUnavailable(): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <UnavailableState
        title="Workout unavailable"
        message="It was deleted, or its author hasn’t shared it with you."
      />
    </Screen>
  );
}
