import { type MediaPicker, type MediaPickerOptions, useMediaPicker } from './useMediaPicker';

/** The value of a form field for one optional photo. */
export interface PhotoValueProps {
  mediaId: string | null;
  onChange: (mediaId: string | null) => void;
}

/** A picker whose menu adds, replaces or removes one photo. `label` names what it offers. */
export function usePhotoMenu(
  { mediaId, onChange }: PhotoValueProps,
  imageOptions?: Pick<MediaPickerOptions, 'isSquare' | 'maxSidePixels'>,
): MediaPicker & { label: string } {
  const label = mediaId === null ? 'Add a photo' : 'Change photo';
  const removeAction = {
    label: 'Remove photo',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => onChange(null),
  } as const;
  const picker = useMediaPicker({
    ...imageOptions,
    title: label,
    extraActions: mediaId === null ? [] : [removeAction],
    onPicked: ([pickedId]) => onChange(pickedId),
  });
  return { ...picker, label };
}
