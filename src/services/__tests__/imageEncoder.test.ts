import { deviceImageEncoder } from '../imageEncoder';

const mockImage = {
  width: 0,
  height: 0,
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg' })),
  release: jest.fn(),
};
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => jest.clearAllMocks());

function encodeImage(width: number, height: number) {
  Object.assign(mockImage, { width, height });
  return deviceImageEncoder.encodeJpeg('file:///cache/photo.heic', 2048);
}

test.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])(
  '%i × %i is resized by its longer side alone, which keeps the ratio',
  async (width, height, expectedSize) => {
    await encodeImage(width, height);

    expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
  },
);

test('a small image is not enlarged', async () => {
  await encodeImage(800, 600);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('a small image is still re-encoded as JPEG', async () => {
  expect(await encodeImage(800, 600)).toBe('file:///cache/encoded.jpg');
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});
