const USER_AGENT = 'Quadhop/1.0 (campus events and transit app)';

export interface DownloadLimits {
  timeoutMs: number;
  maxByteCount: number;
}

/** A failed download. Its message names only the host, because a URL can hold an API key. */
export class DownloadError extends Error {
  override readonly name = 'DownloadError';

  constructor(url: string, reason: string) {
    super(`download from ${new URL(url).host} failed: ${reason}`);
  }
}

async function readResponse(url: string, limits: DownloadLimits): Promise<Buffer> {
  const response = await fetch(url, {
    headers: { 'User-Agent': USER_AGENT },
    signal: AbortSignal.timeout(limits.timeoutMs),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new DownloadError(url, `HTTP status ${response.status}`);
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.byteLength;
    if (byteCount > limits.maxByteCount) {
      throw new DownloadError(url, `the body exceeds ${limits.maxByteCount} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Returns the body at `url`, following redirects, or throws a `DownloadError`. */
export async function downloadBytes(url: string, limits: DownloadLimits): Promise<Buffer> {
  try {
    return await readResponse(url, limits);
  } catch (error) {
    if (error instanceof DownloadError) throw error;
    const isTimeout = error instanceof Error && error.name === 'TimeoutError';
    throw new DownloadError(
      url,
      isTimeout ? `timeout after ${limits.timeoutMs} ms` : 'network error',
    );
  }
}
