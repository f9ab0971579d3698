import { useNavigation } from '@react-navigation/native';

import type { Session } from '../../../api/generated';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { formatCalendarDate, getSessionDate } from '../../../domain/dates';
import { useToday } from '../../../services/useToday';
import { useAppDispatch } from '../../../store/hooks';
import { deleteRecord } from '../../../sync/editRecords';

/** Returns a handler that asks for confirmation, closes the screen and deletes `session`. */
export function useSessionDeletion(session: Session): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const today = useToday();

  const [deleteSession] = useAsyncAction(async () => {
    const date = formatCalendarDate(getSessionDate(session), today);
    const isConfirmed = await requestConfirmation({
      title: 'Delete this session?',
      message: `“${session.title}” from ${date} will be removed from your history, graphs, records and posts. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    // Closing first keeps the missing-session state from appearing during the transition.
    navigation.goBack();
    await dispatch(deleteRecord('session', session.id));
    showToast({ message: 'Session deleted' });
  });
  return deleteSession;
}
