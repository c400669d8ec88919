import { AppError } from '@quadhop/domain/errors/app-error';
import { MAX_IMAGE_BYTE_COUNT } from '@quadhop/domain/hosting/image';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImageFile, ImagePicker, PickedImage } from './hosting-services';

interface Encoding {
  maxSidePixels: number;
  quality: number;
}

interface DecodedImage {
  /** Keeps each resize, so encodings must be applied from the largest to the smallest. */
  context: ImageManipulatorContext;
  width: number;
  height: number;
}

/** Tried in order until the file fits. */
const IMAGE_ENCODINGS: Encoding[] = [
  { maxSidePixels: 1600, quality: 0.8 },
  { maxSidePixels: 1280, quality: 0.65 },
  { maxSidePixels: 900, quality: 0.5 },
];
const THUMBNAIL_ENCODINGS: Encoding[] = [{ maxSidePixels: 480, quality: 0.7 }];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** The size comes from the pixels, because the picker reports 0 when the system gives it none. */
async function decodeImage(uri: string): Promise<DecodedImage> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  return { context, width, height };
}

/** The new JPEG is drawn from pixels, so it has none of the original's EXIF or GPS data. */
async function encodeImage(
  { context, width, height }: DecodedImage,
  { maxSidePixels, quality }: Encoding,
): Promise<ImageFile> {
  if (Math.max(width, height) > maxSidePixels) {
    context.resize(width >= height ? { width: maxSidePixels } : { height: maxSidePixels });
  }
  const image = await context.renderAsync();
  const { uri, base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
    base64: true,
  });
  image.release();
  if (!base64) throw new Error('saveAsync returned no base64 data');
  return { id: randomUUID(), uri, base64 };
}

function throwUnsupportedImage(error: unknown): never {
  throw new AppError('imageTypeUnsupported', `the image could not be read: ${String(error)}`);
}

async function encodeWithinLimit(source: DecodedImage, encodings: Encoding[]): Promise<ImageFile> {
  for (const encoding of encodings) {
    const file = await encodeImage(source, encoding).catch(throwUnsupportedImage);
    if (file.base64.length * BYTES_PER_BASE64_CHARACTER <= MAX_IMAGE_BYTE_COUNT) return file;
  }
  throw new AppError('imageTooLarge', `every encoding exceeds ${MAX_IMAGE_BYTE_COUNT} bytes`);
}

async function encodeRenditions(uri: string): Promise<PickedImage> {
  const source = await decodeImage(uri).catch(throwUnsupportedImage);
  try {
    return {
      image: await encodeWithinLimit(source, IMAGE_ENCODINGS),
      thumbnail: await encodeWithinLimit(source, THUMBNAIL_ENCODINGS),
    };
  } finally {
    source.context.release();
  }
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    // The system picker runs outside the app, so it needs no photo permission.
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch(
      throwUnsupportedImage,
    );
    const asset = result.assets?.[0];
    return asset ? encodeRenditions(asset.uri) : null;
  },
};
