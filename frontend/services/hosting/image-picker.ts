import { AppError } from '@quadhop/domain/errors/app-error';
import { MAX_IMAGE_BYTE_COUNT } from '@quadhop/domain/hosting/image';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import type { ImageFile, ImagePicker } from './hosting-services';

interface Encoding {
  maxSidePixels: number;
  quality: number;
}

/** Tried in order until the file fits. */
const IMAGE_ENCODINGS: Encoding[] = [
  { maxSidePixels: 1600, quality: 0.8 },
  { maxSidePixels: 1280, quality: 0.65 },
  { maxSidePixels: 900, quality: 0.5 },
];
const THUMBNAIL_ENCODINGS: Encoding[] = [{ maxSidePixels: 480, quality: 0.7 }];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** The new JPEG is drawn from pixels, so it has none of the original's EXIF or GPS data. */
async function encodeImage(asset: ImagePickerAsset, encoding: Encoding): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  const size = encoding.maxSidePixels;
  if (Math.max(asset.width, asset.height) > size) {
    context.resize(asset.width >= asset.height ? { width: size } : { height: size });
  }
  const image = await context.renderAsync();
  const { uri, base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: encoding.quality,
    base64: true,
  });
  context.release();
  image.release();
  if (!base64) throw new Error('saveAsync returned no base64 data');
  return { id: randomUUID(), uri, base64 };
}

function throwUnsupportedImage(error: unknown): never {
  throw new AppError('imageTypeUnsupported', `the image could not be read: ${String(error)}`);
}

async function encodeWithinLimit(
  asset: ImagePickerAsset,
  encodings: Encoding[],
): Promise<ImageFile> {
  for (const encoding of encodings) {
    const file = await encodeImage(asset, encoding).catch(throwUnsupportedImage);
    if (file.base64.length * BYTES_PER_BASE64_CHARACTER <= MAX_IMAGE_BYTE_COUNT) return file;
  }
  throw new AppError('imageTooLarge', `every encoding exceeds ${MAX_IMAGE_BYTE_COUNT} bytes`);
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    // The system picker runs outside the app, so it needs no photo permission.
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch(
      throwUnsupportedImage,
    );
    const asset = result.assets?.[0];
    if (!asset) return null;
    return {
      image: await encodeWithinLimit(asset, IMAGE_ENCODINGS),
      thumbnail: await encodeWithinLimit(asset, THUMBNAIL_ENCODINGS),
    };
  },
};
