import { useCallback, useState, type ReactElement } from 'react';

import type { Session } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectRecordData } from '../../../sync/selectors';
import { DraftExerciseList } from '../components/DraftExerciseList';
import { DraftScreen } from '../components/DraftScreen';
import { draftActions } from '../draft/draftReducer';
import { SessionFields } from '../editor/SessionFields';
import { createStartTime, getPickerStart } from '../editor/sessionTimes';
import { useSessionEditor } from '../editor/useSessionEditor';
import { MissingSessionScreen } from './MissingSessionScreen';

interface SessionEditorProps {
  session: Session;
}

export function SessionEditorScreen({ route }: RootScreenProps<'SessionEditor'>): ReactElement {
  const storedSession = useAppSelector((state) =>
    selectRecordData(state, 'session', route.params.sessionId),
  );
  // The first loaded copy is kept, so that a pull neither closes the editor nor alters its base.
  const [session, setSession] = useState(storedSession);
  if (!session && storedSession) setSession(storedSession);

  return session ? <SessionEditor session={session} /> : <MissingSessionScreen />;
}

function SessionEditor({ session }: SessionEditorProps): ReactElement {
  const { draft, editDraft, control, listRef, startError, saveChanges, isSaving } =
    useSessionEditor(session);
  const completeSet = useCallback(
    (setId: string) => editDraft(draftActions.setChanged({ setId, changes: { done: true } })),
    [editDraft],
  );

  return (
    <DraftScreen>
      <ScreenHeader
        title="Edit session"
        leading="close"
        actions={<Button label="Save" size="medium" isLoading={isSaving} onPress={saveChanges} />}
      />
      <DraftExerciseList
        draft={draft}
        editDraft={editDraft}
        completeSet={completeSet}
        listRef={listRef}
        header={
          <SessionFields
            control={control}
            start={getPickerStart(draft)}
            startError={startError}
            onChangeStart={(start) =>
              editDraft(draftActions.detailsChanged(createStartTime(start)))
            }
          />
        }
      />
    </DraftScreen>
  );
}
