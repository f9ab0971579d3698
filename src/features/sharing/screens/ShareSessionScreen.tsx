import { useState, type ReactElement } from 'react';

import type { Visibility } from '../../../api/generated';
import { createDefaultTitle } from '../../../domain/muscles';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectRecordData } from '../../../sync/selectors';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { findLinkedWorkout } from '../../feed/localPosts';
import { PhotoField } from '../../media/components/PhotoField';
import { PostComposer } from '../components/PostComposer';
import { ShareUnavailable } from '../components/ShareUnavailable';

/** By the visibility of the session's workout. */
const AUDIENCE_HINTS: Record<Visibility, string> = {
  private: 'The post shows every set. Your notes stay private.',
  followers:
    'The post links to a workout that only followers can see. Your session notes stay private.',
  public: 'The post shows every set and links to the workout. Your session notes stay private.',
};

export function ShareSessionScreen({ route }: RootScreenProps<'ShareSession'>): ReactElement {
  const { sessionId } = route.params;
  const session = useAppSelector((state) => selectRecordData(state, 'session', sessionId));
  const linkedWorkout = useAppSelector((state) => findLinkedWorkout(sessionId, state.records));
  const exercisesById = useAppSelector(selectExercisesById);
  const [mediaId, setMediaId] = useState<string | null>(null);

  if (session === undefined) {
    return (
      <ShareUnavailable
        title="Nothing to share"
        message="This session is no longer in your history."
      />
    );
  }
  // A session is named after its workout, so its title could disclose a private workout's.
  const title = linkedWorkout
    ? session.title
    : createDefaultTitle(session.exercises, exercisesById);
  const visibility = linkedWorkout?.visibility ?? 'public';
  return (
    <PostComposer
      heading="Share session"
      draft={{ type: 'session', refId: sessionId, title, visibility, mediaId }}
      isAudienceFixed={visibility === 'followers'}
      audienceHint={AUDIENCE_HINTS[linkedWorkout?.visibility ?? 'private']}
    >
      <PhotoField
        mediaId={mediaId}
        hint="Optional. Its location is removed."
        onChange={setMediaId}
      />
    </PostComposer>
  );
}
