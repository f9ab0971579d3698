import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'react-redux';

import type { Session, Workout } from '../../../api/generated';
import { useActionMenu } from '../../../components/OverlayProvider';
import { formatQuantity } from '../../../domain/numbers';
import { useAppDispatch } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import { selectActiveDraft } from '../activeSessionSlice';
import { planWorkoutSession } from '../draft/prefill';
import { countSets, getDisplayTitle } from '../draft/sessionDraft';
import type { SessionPlan } from '../draft/sessionPlan';
import { startActiveSession } from '../sessionThunks';
import { useDiscardGuard } from './useDiscardGuard';

interface SessionStarter {
  /** Starts a session with the exercises and set values of `plan`. */
  startSession: (plan: SessionPlan) => void;
  startWorkout: (workout: Workout) => void;
  startEmptySession: () => void;
  repeatSession: (session: Session) => void;
}

/** Each function opens the logger, after asking what to do if a session is already active. */
export function useStartSession(): SessionStarter {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const canDiscard = useDiscardGuard();

  return useMemo(() => {
    function openLogger(): void {
      navigation.navigate('SessionLogger', undefined, { pop: true });
    }

    function replaceSession(plan: SessionPlan): void {
      void dispatch(startActiveSession(plan));
      openLogger();
    }

    function startSession(plan: SessionPlan): void {
      // The second press of a double press arrives after the logger has opened.
      if (!navigation.isFocused()) return;

      const activeDraft = selectActiveDraft(store.getState());
      if (activeDraft === null) {
        replaceSession(plan);
        return;
      }
      const setsText = formatQuantity(countSets(activeDraft).doneCount, 'set');
      showActionMenu({
        title: 'A session is in progress',
        message: `You’ve logged ${setsText} in “${getDisplayTitle(activeDraft)}”.`,
        actions: [
          { label: 'Resume it', icon: 'play', onPress: openLogger },
          {
            label: 'Discard it and start',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => {
              if (canDiscard(activeDraft)) replaceSession(plan);
            },
          },
        ],
      });
    }

    return {
      startSession,
      startWorkout: (workout) =>
        startSession(planWorkoutSession(workout, selectExerciseHistory(store.getState()))),
      startEmptySession: () => startSession({ title: '', workoutId: null, exercises: [] }),
      repeatSession: startSession,
    };
  }, [canDiscard, dispatch, navigation, showActionMenu, store]);
}
