import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useReducer, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import type { Session } from '../../../api/generated';
import { useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useBaseVersion } from '../../../sync/useBaseVersion';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { useWatchSetDeferral } from '../../watch/hooks/useWatchSetDeferral';
import { draftReducer, type EditDraft } from '../draft/draftReducer';
import {
  createDraftFromSession,
  listCompletedExercises,
  type SessionDraft,
} from '../draft/sessionDraft';
import { useDraftValidation, type DraftValidation } from '../hooks/useDraftValidation';
import { saveSession } from '../sessionThunks';
import { createSessionFormSchema, type SessionFormValues } from './sessionFormSchema';
import { getDurationMinutes, shiftSessionTimes } from './sessionTimes';

interface SessionEditorState extends Pick<DraftValidation, 'listRef'> {
  draft: SessionDraft;
  editDraft: EditDraft;
  control: Control<SessionFormValues>;
  startError: string | undefined;
  saveChanges: () => void;
  isSaving: boolean;
}

/** Holds the unsaved edits of `session`, which must not change while the editor is open. */
export function useSessionEditor(session: Session): SessionEditorState {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { getCurrentTime } = useServices();
  const exercisesById = useAppSelector(selectExercisesById);
  const baseVersion = useBaseVersion('session', session.id);
  useWatchSetDeferral(session.id);

  const [initialDraft] = useState(() => createDraftFromSession(session));
  const [draft, editDraft] = useReducer(draftReducer, initialDraft);
  const { listRef, validateDraft } = useDraftValidation(editDraft);
  const storedMinutes = getDurationMinutes(session);
  const { control, formState, handleSubmit } = useForm<SessionFormValues>({
    resolver: standardSchemaResolver(createSessionFormSchema(storedMinutes)),
    defaultValues: {
      title: session.title,
      note: session.note ?? '',
      durationMinutes: String(storedMinutes),
    },
  });
  const hasChanges = formState.isDirty || draft !== initialDraft;
  const markAsSaved = useDiscardConfirmation(hasChanges);

  const isMovedToFuture =
    draft.startedAt !== session.startedAt && draft.startedAt > getCurrentTime().toISOString();
  const startError = isMovedToFuture ? 'Choose a start that isn’t in the future.' : undefined;

  async function submitValues({ title, note, durationMinutes }: SessionFormValues): Promise<void> {
    const exercises = listCompletedExercises(draft, exercisesById);
    const error = exercises.length === 0 ? 'Tick at least one set.' : startError;
    if (error !== undefined) {
      showToast({ message: error, tone: 'error' });
      return;
    }
    if (!(await validateDraft(draft, 'Save anyway'))) return;

    const times = shiftSessionTimes(session, draft.startedAt, Number(durationMinutes), exercises);
    await dispatch(
      saveSession({ ...session, ...draft, ...times, title, note: note || null }, baseVersion),
    );
    markAsSaved();
    // A second press during the closing transition would also close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  const [saveChanges, isSaving] = useAsyncAction(() => handleSubmit(submitValues)());
  return { draft, editDraft, control, listRef, startError, saveChanges, isSaving };
}
