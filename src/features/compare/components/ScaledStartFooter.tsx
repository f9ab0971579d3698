import type { ReactElement } from 'react';

import type { PostDetail } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../account/accountSlice';
import { useStartSession } from '../../sessions/hooks/useStartSession';
import { prepareScaledExercises } from '../compareThunks';
import { SCALING_PERIOD_DAYS } from '../scaledPlan';

interface ScaledStartFooterProps {
  detail: PostDetail;
}

/** "Start with my numbers". Renders nothing unless `detail` is another user's session post. */
export function ScaledStartFooter({ detail }: ScaledStartFooterProps): ReactElement | null {
  const { author, content } = detail.post;
  const dispatch = useAppDispatch();
  const viewerId = useAppSelector(selectUserId);
  const { startSession } = useStartSession();
  const [startScaledSession, isStarting] = useAsyncAction(async (title: string) => {
    const exercises = await dispatch(prepareScaledExercises(detail));
    startSession({ title, workoutId: null, exercises });
  });

  if (content.type !== 'session' || author.id === viewerId) {
    return null;
  }
  return (
    <ScreenFooter>
      <Button
        label="Start with my numbers"
        isLoading={isStarting}
        onPress={() => startScaledSession(content.title)}
      />
      <AppText variant="caption" tone="secondary" align="center">
        Weights scale to your best of the last {SCALING_PERIOD_DAYS} days.
      </AppText>
    </ScreenFooter>
  );
}
