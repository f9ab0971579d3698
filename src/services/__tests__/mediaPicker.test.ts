import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { deviceMediaPicker, type PickOptions } from '../mediaPicker';

jest.mock('expo-image-picker');

const VIDEO_OPTIONS: PickOptions = {
  source: 'gallery',
  kind: 'video',
  maxCount: 1,
  isSquare: false,
};
const CANCELLED_RESULT = { canceled: true, assets: null } as const;

afterEach(() => jest.restoreAllMocks());

function buildPermission(granted: boolean): ImagePicker.PermissionResponse {
  const { GRANTED, DENIED } = ImagePicker.PermissionStatus;
  return { status: granted ? GRANTED : DENIED, granted, canAskAgain: false, expires: 'never' };
}

function buildResult(asset: Partial<ImagePicker.ImagePickerAsset>): ImagePicker.ImagePickerResult {
  const defaults = { type: 'video', uri: 'file:///cache/clip.MOV', width: 1, height: 1 } as const;
  return { canceled: false, assets: [{ ...defaults, ...asset }] };
}

function pickFromGallery(result: ImagePicker.ImagePickerResult) {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(result);
  return deviceMediaPicker.pickFiles(VIDEO_OPTIONS);
}

test.each([
  [90_000, 90],
  [null, null],
])('a duration of %s ms is reported as %s s', async (duration, durationSec) => {
  expect(await pickFromGallery(buildResult({ duration }))).toMatchObject([{ durationSec }]);
});

test('a missing MIME type is derived from the extension', async () => {
  expect(await pickFromGallery(buildResult({}))).toMatchObject([
    { contentType: 'video/quicktime' },
  ]);
});

test('a cancelled pick has no files', async () => {
  expect(await pickFromGallery(CANCELLED_RESULT)).toEqual([]);
});

test('the camera stops recording at 60 s', async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(CANCELLED_RESULT);

  await deviceMediaPicker.pickFiles({ ...VIDEO_OPTIONS, source: 'camera' });

  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: 'videos', videoMaxDuration: 60 }),
  );
});

test.each([
  ['camera', ImagePicker.requestCameraPermissionsAsync],
  ['gallery', ImagePicker.requestMediaLibraryPermissionsAsync],
] as const)('a denied %s permission resolves to false', async (source, requestPermissions) => {
  jest.mocked(requestPermissions).mockResolvedValue(buildPermission(false));

  expect(await deviceMediaPicker.requestPermission(source)).toBe(false);
});

test.each([
  [28, false],
  [29, true],
])('on Android API %i, camera access without storage is %s', async (apiLevel, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(buildPermission(true));
  jest
    .mocked(ImagePicker.requestMediaLibraryPermissionsAsync)
    .mockResolvedValue(buildPermission(false));

  expect(await deviceMediaPicker.requestPermission('camera')).toBe(expected);
});

test('a square crop passes the aspect ratio, which Android needs', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(CANCELLED_RESULT);

  await deviceMediaPicker.pickFiles({ ...VIDEO_OPTIONS, kind: 'image', isSquare: true });

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
  );
});

test.each([
  ['a successful', buildResult({}), 1],
  ['a failed', { code: 'ERR_PICK', message: 'The pick failed' }, 0],
  ['an absent', null, 0],
])('the files of %s pending result are recovered', async (_description, result, expectedCount) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

  expect(await deviceMediaPicker.recoverInterruptedPick()).toHaveLength(expectedCount);
});
