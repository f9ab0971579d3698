import type { ReactElement } from 'react';

import type { Visibility } from '../../../api/generated';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectRecordData } from '../../../sync/selectors';
import { LOCKED_VISIBILITY_EXPLANATION } from '../../workouts/visibilityOptions';
import { PostComposer } from '../components/PostComposer';
import { ShareUnavailable } from '../components/ShareUnavailable';

const AUDIENCE_HINTS: Record<Visibility, string> = {
  private:
    'This workout is private. Posting opens it, with its targets and notes, to the people you choose.',
  followers: 'Only followers can see this workout. Edit it to change that.',
  public: 'Anyone on Knurl can see this workout. Edit it to change that.',
};

export function ShareWorkoutScreen({ route }: RootScreenProps<'ShareWorkout'>): ReactElement {
  const { workoutId } = route.params;
  const workout = useAppSelector((state) => selectRecordData(state, 'workout', workoutId));

  if (workout === undefined) {
    return (
      <ShareUnavailable
        title="Nothing to share"
        message="This workout is no longer in your Library."
      />
    );
  }
  if (workout.visibilityLocked) {
    return (
      <ShareUnavailable title="This copy stays private" message={LOCKED_VISIBILITY_EXPLANATION} />
    );
  }
  return (
    <PostComposer
      heading="Share workout"
      draft={{ type: 'workout', refId: workoutId, visibility: workout.visibility }}
      isAudienceFixed={workout.visibility !== 'private'}
      audienceHint={AUDIENCE_HINTS[workout.visibility]}
    />
  );
}
