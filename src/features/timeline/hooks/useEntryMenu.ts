import { useNavigation } from '@react-navigation/native';

import type { BodyEntry } from '../../../api/generated';
import { useActionMenu, useConfirmation, useToast } from '../../../components/OverlayProvider';
import type { MenuAction } from '../../../components/overlays/OverlayContext';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { formatCalendarDate, formatDateWithWeekday } from '../../../domain/dates';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { deleteRecord } from '../../../sync/editRecords';
import { selectIsOnline } from '../../../sync/syncSlice';
import { unshareEntry } from '../entrySharing';
import { selectIsEntryShared, selectPhotoEntries } from '../selectors';

/** Returns a function that opens the menu of `entry`. */
export function useEntryMenu(entry: BodyEntry, today: Date): () => void {
  const entryId = entry.id;
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const canCompare = useAppSelector(
    (state) => entry.photoMediaId !== null && selectPhotoEntries(state).length > 1,
  );
  const sharingAction = useSharingAction(entryId);
  const deleteAction = useDeleteAction(entry, today);
  const editAction: MenuAction = {
    label: 'Edit entry',
    icon: 'create-outline',
    onPress: () => navigation.navigate('BodyEntryEditor', { entryId }),
  };
  const compareAction: MenuAction = {
    label: 'Compare this photo',
    icon: 'images-outline',
    onPress: () => navigation.navigate('PhotoComparison', { entryId }),
  };

  return function showEntryMenu(): void {
    showActionMenu({
      title: formatDateWithWeekday(entry.date, today),
      actions: [editAction, sharingAction, ...(canCompare ? [compareAction] : []), deleteAction],
    });
  };
}

function useSharingAction(entryId: string): MenuAction {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const isShared = useAppSelector((state) => selectIsEntryShared(state, entryId));

  const [confirmUnsharing] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Stop sharing this entry?',
      message:
        'Its post will be deleted, with its likes and comments. The entry stays in your Timeline.',
      confirmLabel: 'Remove post',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(unshareEntry(entryId));
      showToast({
        message: isOnline ? 'Post removed' : 'Your post will be removed when you’re back online.',
      });
    }
  });

  if (isShared) {
    return { label: 'Stop sharing', icon: 'lock-closed-outline', onPress: confirmUnsharing };
  }
  return {
    label: 'Share to Feed',
    icon: 'share-outline',
    onPress: () => navigation.navigate('ShareBodyEntry', { entryId }),
  };
}

function useDeleteAction({ id, date, photoMediaId }: BodyEntry, today: Date): MenuAction {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isShared = useAppSelector((state) => selectIsEntryShared(state, id));

  const [confirmDeletion] = useAsyncAction(async () => {
    const photoText = photoMediaId === null ? '' : ', with its photo';
    const postText = isShared ? ' So will its post.' : '';
    const isConfirmed = await requestConfirmation({
      title: 'Delete this entry?',
      message: `Your entry for ${formatCalendarDate(date, today)} will be deleted${photoText}.${postText}`,
      confirmLabel: 'Delete entry',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord('body_entry', id));
      showToast({ message: 'Entry deleted' });
    }
  });

  return {
    label: 'Delete entry',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: confirmDeletion,
  };
}
