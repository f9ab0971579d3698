import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import type { MediaKind } from '../api/generated';
import { FILE_LIMITS } from '../domain/limits';

export type PickerSource = 'gallery' | 'camera';

/** A temporary file. An image may have any format and size, and may contain GPS tags. */
export type LocalMediaFile =
  | { kind: 'image'; uri: string }
  | { kind: 'video'; uri: string; contentType: string; durationSec: number | null };

export interface PickOptions {
  source: PickerSource;
  kind: MediaKind;
  /** Applies to the gallery. The camera returns one file. */
  maxCount: number;
  /** Lets the user crop a single image to a square. */
  isSquare: boolean;
}

export interface MediaPickerService {
  /** Shows the system prompt if it may still be shown. Resolves to true if access is granted. */
  requestPermission(source: PickerSource): Promise<boolean>;
  /** Resolves to an empty list if the user cancels. */
  pickFiles(options: PickOptions): Promise<LocalMediaFile[]>;
  /** Resolves, once, to the files of a pick during which Android destroyed the activity. */
  recoverInterruptedPick(): Promise<LocalMediaFile[]>;
  openSystemSettings(): Promise<void>;
}

/** Below this Android API level, the camera also fails without the storage permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

function convertAsset(asset: ImagePicker.ImagePickerAsset): LocalMediaFile {
  const { type, uri, mimeType, duration: durationMs } = asset;
  if (type !== 'video') {
    return { kind: 'image', uri };
  }
  return {
    kind: 'video',
    uri,
    contentType: mimeType ?? (/\.mov$/i.test(uri) ? 'video/quicktime' : 'video/mp4'),
    durationSec: durationMs ? durationMs / 1000 : null,
  };
}

async function requestGalleryPermission(): Promise<boolean> {
  return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}

async function requestCameraPermission(): Promise<boolean> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  const needsStorage = Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL;
  return granted && needsStorage ? requestGalleryPermission() : granted;
}

export const deviceMediaPicker: MediaPickerService = {
  requestPermission: (source) =>
    source === 'camera' ? requestCameraPermission() : requestGalleryPermission(),

  async pickFiles({ source, kind, maxCount, isSquare }) {
    const options: ImagePicker.ImagePickerOptions = {
      mediaTypes: kind === 'video' ? 'videos' : 'images',
      allowsEditing: isSquare,
      // The crop frame is always square on iOS, and has any shape by default on Android.
      aspect: [1, 1],
    };
    const { assets } =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync({
            ...options,
            videoMaxDuration: FILE_LIMITS.maxVideoDurationSec,
            // At the default quality, a recording of the maximum duration can exceed the size limit.
            videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
          })
        : await ImagePicker.launchImageLibraryAsync({
            ...options,
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
            shouldDownloadFromNetwork: true,
          });
    return (assets ?? []).map(convertAsset);
  },

  async recoverInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []).map(convertAsset) : [];
  },

  openSystemSettings: () => Linking.openSettings(),
};
