import { MAX_IMAGE_BYTE_COUNT } from '@quadhop/domain/hosting/image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker } from './image-picker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** An encoded file's URI is its size, as in `1600x1200`. The picker itself reports no size. */
function mockPhoto(width: number, height: number, bytesPerPixel = 0.1): void {
  let scale = 1;
  const context = {
    resize(size: { width?: number; height?: number }) {
      scale = size.width ? size.width / width : Number(size.height) / height;
    },
    async renderAsync() {
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      const base64 = 'AAAA'.repeat((size.width * size.height * bytesPerPixel) / 3);
      const file = { uri: `${size.width}x${size.height}`, base64 };
      return { ...size, saveAsync: async () => file, release() {} };
    },
    release() {},
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', width: 0, height: 0 }],
  });
}

it.each([
  [4032, 3024, '1600x1200', '480x360'],
  [3024, 4032, '1200x1600', '360x480'],
  [400, 300, '400x300', '400x300'],
])('encodes a %i by %i photo as %s and %s', async (width, height, imageUri, thumbnailUri) => {
  mockPhoto(width, height);
  expect(await imagePicker.pickImage()).toMatchObject({
    image: { uri: imageUri },
    thumbnail: { uri: thumbnailUri },
  });
});

it('shrinks a photo until it is within the byte limit', async () => {
  mockPhoto(4032, 3024, 0.5);
  expect(await imagePicker.pickImage()).toMatchObject({ image: { uri: '1280x960' } });
});

it('refuses a photo that exceeds the byte limit at every size', async () => {
  mockPhoto(100, 100, MAX_IMAGE_BYTE_COUNT / 5000);
  await expect(imagePicker.pickImage()).rejects.toMatchObject({ code: 'imageTooLarge' });
});

it('refuses a file that cannot be decoded', async () => {
  mockPhoto(100, 100);
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
    throw new Error('test');
  });
  await expect(imagePicker.pickImage()).rejects.toMatchObject({ code: 'imageTypeUnsupported' });
});

it('resolves to null when the picker is closed', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.pickImage()).toBeNull();
});
