/** Each pattern matches the first bytes of a file, as lower-case hex. */
const IMAGE_SIGNATURES = [
  { contentType: 'image/jpeg', pattern: /^ffd8ff/ },
  { contentType: 'image/png', pattern: /^89504e470d0a1a0a/ },
  { contentType: 'image/webp', pattern: /^52494646.{8}57454250/ },
];
const SIGNATURE_BYTE_COUNT = 12;

/** Returns the media type that the content of `bytes` has, or null when it is not accepted. */
export function detectImageType(bytes: Buffer): string | null {
  const header = bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT);
  return IMAGE_SIGNATURES.find(({ pattern }) => pattern.test(header))?.contentType ?? null;
}
