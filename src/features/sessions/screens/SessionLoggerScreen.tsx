import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectActiveDraft } from '../activeSessionSlice';
import { DraftExerciseList } from '../components/DraftExerciseList';
import { DraftScreen } from '../components/DraftScreen';
import { LoggerHeader } from '../components/LoggerHeader';
import { RestTimer } from '../components/RestTimer';
import { SessionDetailsSheet } from '../components/SessionDetailsSheet';
import { WriteFailureBanner } from '../components/WriteFailureBanner';
import type { EditDraft } from '../draft/draftReducer';
import type { SessionDraft } from '../draft/sessionDraft';
import { useDraftValidation } from '../hooks/useDraftValidation';
import { useSessionEnding } from '../hooks/useSessionEnding';
import { changeActiveSession, completeSet } from '../sessionThunks';

interface SessionLoggerProps {
  draft: SessionDraft;
}

/** Leaving this screen by any route minimizes the session, which lives in the store. */
export function SessionLoggerScreen(): ReactElement {
  const { keepAwake } = useServices();
  const draft = useAppSelector(selectActiveDraft);
  useFocusEffect(useCallback(() => keepAwake.acquireWakeLock(), [keepAwake]));

  // There is no draft while the screen closes after Finish or Discard.
  return <DraftScreen>{draft && <SessionLogger key={draft.id} draft={draft} />}</DraftScreen>;
}

function SessionLogger({ draft }: SessionLoggerProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const editDraft = useCallback<EditDraft>(
    (action) => dispatch(changeActiveSession(action)),
    [dispatch],
  );
  const completeActiveSet = useCallback(
    (setId: string) => dispatch(completeSet(setId)),
    [dispatch],
  );
  const { listRef, validateDraft } = useDraftValidation(editDraft);
  const { requestFinish, requestDiscard, isSaving } = useSessionEnding(draft, () =>
    validateDraft(draft, 'Finish anyway'),
  );

  function openDetailsSheet(): void {
    Keyboard.dismiss();
    setIsEditingDetails(true);
  }

  return (
    <>
      <LoggerHeader draft={draft} isSaving={isSaving} onFinish={requestFinish} />
      <WriteFailureBanner />
      <DraftExerciseList
        draft={draft}
        editDraft={editDraft}
        completeSet={completeActiveSet}
        listRef={listRef}
        footer={
          <>
            <Button
              label="Title and note"
              icon="create-outline"
              variant="secondary"
              onPress={openDetailsSheet}
            />
            <Button label="Discard session" variant="plain" onPress={requestDiscard} />
          </>
        }
      />
      <RestTimer />
      {isEditingDetails && (
        <SessionDetailsSheet
          draft={draft}
          editDraft={editDraft}
          onClose={() => setIsEditingDetails(false)}
        />
      )}
    </>
  );
}
