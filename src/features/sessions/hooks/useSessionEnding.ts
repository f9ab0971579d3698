import { StackActions, useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { useActionMenu, useConfirmation } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { formatRelativeTime } from '../../../domain/dates';
import { formatSessionDuration } from '../../../domain/duration';
import { formatQuantity } from '../../../domain/numbers';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { discardActiveSession } from '../activeSessionStorage';
import {
  countSets,
  findLastCompletionTime,
  getDisplayTitle,
  type SessionDraft,
} from '../draft/sessionDraft';
import { finishActiveSession } from '../sessionThunks';
import { useDiscardGuard } from './useDiscardGuard';

/** After this long without a completed set, Finish offers the last set's time as the end. */
const IDLE_THRESHOLD_MINUTES = 60;

interface SessionEnding {
  requestFinish: () => void;
  requestDiscard: () => void;
  isSaving: boolean;
}

export function useSessionEnding(
  draft: SessionDraft,
  validateDraft: () => Promise<boolean>,
): SessionEnding {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { getCurrentTime, haptics } = useServices();
  const requestConfirmation = useConfirmation();
  const showActionMenu = useActionMenu();
  const canDiscard = useDiscardGuard();
  const { doneCount } = countSets(draft);

  const [finishSession, isSaving] = useAsyncAction(async (endTime: Date) => {
    await dispatch(finishActiveSession(endTime));
    haptics.playSuccess();
    // If the logger was minimized during the save, `replace` would remove the tabs.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('SessionSummary', { sessionId: draft.id }));
    }
  });

  const [requestDiscard] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Discard “${getDisplayTitle(draft)}”?`,
      message:
        doneCount === 0
          ? 'You haven’t ticked a set, so there’s nothing to save.'
          : `The ${formatQuantity(doneCount, 'set')} you logged will be deleted.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep training',
      isDestructive: true,
    });
    if (!isConfirmed || !canDiscard(draft)) return;

    await dispatch(discardActiveSession());
    navigation.goBack();
  });

  function offerEndTimes(lastSetTime: Date, now: Date): void {
    const formatLength = (endTime: Date): string =>
      formatSessionDuration(differenceInSeconds(endTime, draft.startedAt));
    showActionMenu({
      title: 'When did you finish?',
      message: `Last set: ${formatRelativeTime(lastSetTime.toISOString(), now)}.`,
      actions: [
        {
          label: `At my last set (${formatLength(lastSetTime)})`,
          icon: 'checkmark-done',
          onPress: () => finishSession(lastSetTime),
        },
        {
          label: `Just now (${formatLength(now)})`,
          icon: 'time-outline',
          onPress: () => finishSession(now),
        },
      ],
    });
  }

  const [requestFinish] = useAsyncAction(async () => {
    if (doneCount === 0) {
      await requestDiscard();
      return;
    }
    if (!(await validateDraft())) return;

    const now = getCurrentTime();
    const lastSetTime = findLastCompletionTime(draft) ?? now;
    if (differenceInMinutes(now, lastSetTime) >= IDLE_THRESHOLD_MINUTES) {
      offerEndTimes(lastSetTime, now);
    } else {
      await finishSession(now);
    }
  });

  return { requestFinish, requestDiscard, isSaving };
}
