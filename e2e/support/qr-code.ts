import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Decodes the pixels of the QR code that `locator` draws. */
export async function decodeQrCode(locator: Locator): Promise<string> {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (!qrCode) throw new Error(`the ${width}×${height} image holds no readable QR code`);
  return qrCode.data;
}
