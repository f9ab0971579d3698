import { useEffect } from 'react';

import type { MediaKind } from '../../../api/generated';
import type { IconName } from '../../../components/Icon';
import { useActionMenu, useToast } from '../../../components/OverlayProvider';
import type { MenuAction } from '../../../components/overlays/OverlayContext';
import { useAsyncAction } from '../../../components/useAsyncAction';
import type { LocalMediaFile, PickerSource } from '../../../services/mediaPicker';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { describeRejection, PERMISSION_MESSAGES } from '../mediaText';
import { MediaRejectedError, queueMediaFile } from '../queue/queueMediaFile';
import { pickEnded, pickStarted } from '../queue/uploadsSlice';

const CHOICES: { kind: MediaKind; source: PickerSource; label: string; icon: IconName }[] = [
  { kind: 'image', source: 'gallery', label: 'Choose a photo', icon: 'images-outline' },
  { kind: 'image', source: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { kind: 'video', source: 'gallery', label: 'Choose a video', icon: 'film-outline' },
  { kind: 'video', source: 'camera', label: 'Record a video', icon: 'videocam-outline' },
];

export interface MediaPickerOptions {
  /** The title of the menu. */
  title: string;
  kinds?: readonly MediaKind[];
  /** A video is always picked alone. */
  maxImageCount?: number;
  maxSidePixels?: number;
  isSquare?: boolean;
  /** Further entries at the end of the menu. */
  extraActions?: readonly MenuAction[];
  /** Receives at least one id. The files are uploaded only if a saved record uses their ids. */
  onPicked: (mediaIds: [string, ...string[]]) => void;
}

export interface MediaPicker {
  /** Opens a menu with the gallery and the camera. A denial or a rejected file shows a toast. */
  openPicker: () => void;
  /** True while the system picker is open or its files are being prepared. */
  isPicking: boolean;
}

export function useMediaPicker({
  title,
  kinds = ['image'],
  maxImageCount = 1,
  maxSidePixels,
  isSquare = false,
  extraActions = [],
  onPicked,
}: MediaPickerOptions): MediaPicker {
  const dispatch = useAppDispatch();
  const { mediaFiles, mediaPicker } = useServices();
  const showActionMenu = useActionMenu();
  const showToast = useToast();
  const [openSettings] = useAsyncAction(() => mediaPicker.openSystemSettings());

  async function pickFiles(source: PickerSource, kind: MediaKind): Promise<LocalMediaFile[]> {
    if (!(await mediaPicker.requestPermission(source))) {
      const action = { label: 'Settings', onPress: openSettings };
      showToast({ message: PERMISSION_MESSAGES[source], action });
      return [];
    }
    const maxCount = kind === 'image' ? maxImageCount : 1;
    return mediaPicker.pickFiles({ source, kind, maxCount, isSquare });
  }

  /** Resolves to the media id, or to null if the file is rejected. */
  async function queueFile(file: LocalMediaFile): Promise<string | null> {
    try {
      return await dispatch(queueMediaFile(file, maxSidePixels));
    } catch (error) {
      if (!(error instanceof MediaRejectedError)) {
        throw error;
      }
      showToast({ message: describeRejection(error.reason, file.kind), tone: 'error' });
      return null;
    } finally {
      await mediaFiles.deleteTemporaryFile(file.uri);
    }
  }

  const [addFiles, isPicking] = useAsyncAction(
    async (getFiles: () => Promise<LocalMediaFile[]>) => {
      const results: (string | null)[] = [];
      // Some Android pickers ignore the selection limit. One file at a time bounds memory use.
      for (const file of (await getFiles()).slice(0, maxImageCount)) {
        results.push(await queueFile(file));
      }
      const [firstId, ...otherIds] = results.filter((id) => id !== null);
      if (firstId !== undefined) {
        onPicked([firstId, ...otherIds]);
      }
    },
  );
  useReportedPick(isPicking);

  const [openPicker] = useAsyncAction(async () => {
    const actions = CHOICES.filter(({ kind }) => kinds.includes(kind)).map(
      ({ kind, source, label, icon }): MenuAction => ({
        label,
        icon,
        onPress: () => addFiles(() => pickFiles(source, kind)),
      }),
    );
    const interruptedFiles = await mediaPicker.recoverInterruptedPick();
    if (interruptedFiles.some(({ kind }) => kinds.includes(kind))) {
      actions.unshift({
        label: 'Use what you just picked',
        icon: 'arrow-undo-outline',
        onPress: () => addFiles(async () => interruptedFiles),
      });
    }
    showActionMenu({ title, actions: [...actions, ...extraActions] });
  });

  return { openPicker, isPicking };
}

/** Mirrors `isPicking` to the store for as long as the calling component is mounted. */
function useReportedPick(isPicking: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isPicking) {
      return undefined;
    }
    dispatch(pickStarted());
    return () => {
      dispatch(pickEnded());
    };
  }, [dispatch, isPicking]);
}
