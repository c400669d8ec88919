import { MAX_IMAGE_BYTE_COUNT } from '@quadhop/domain/hosting/image';
import { addMilliseconds } from '@quadhop/domain/time/durations';
import { beforeEach, describe, expect, it } from 'vitest';

import { saveEvent } from '../events/save-event';
import {
  buildSaveRequest,
  JPEG_BYTES,
  readField,
  stubHostingEnvironment,
  uploadTestImage,
} from '../events/testing/hosting-fixtures';
import type { MemberContext } from '../platform/context';
import { createTestContext, createTestMember } from '../testing/emulator-project';
import { removeExpiredImages, removeUnusedImages, stageImageChange } from './attachments';
import { getMedia } from './get-media';
import type { HttpResponse } from '../platform/http-endpoint';
import { deleteMedia, UNATTACHED_RETENTION_MS, uploadMedia } from './uploads';

let host: MemberContext;

beforeEach(async () => {
  stubHostingEnvironment();
  host = await createTestMember(createTestContext(), { id: 'host', displayName: 'Hana Host' });
});

function downloadImage(url: string): Promise<HttpResponse> {
  return getMedia(url.slice(url.lastIndexOf('/') + 1), host);
}

function uploadBytes(bytes: Buffer): Promise<{ url: string }> {
  return uploadMedia({ uploadId: 'upload-1', base64: bytes.toString('base64') }, host);
}

async function publishWithFlyer(): Promise<string> {
  const flyerUrl = await uploadTestImage(host);
  await saveEvent(buildSaveRequest({ flyerUrl }), host);
  return flyerUrl;
}

describe('uploadMedia', () => {
  it('stores an image of the maximum size, which getMedia serves as immutable', async () => {
    const bytes = Buffer.concat([JPEG_BYTES], MAX_IMAGE_BYTE_COUNT);
    const { headers, body } = await downloadImage((await uploadBytes(bytes)).url);
    expect(bytes.equals(Buffer.from(body))).toBe(true);
    expect(headers).toMatchObject({
      'Content-Type': 'image/jpeg',
      'Cache-Control': expect.stringContaining('immutable'),
    });
  });

  it.each([
    ['imageTooLarge', Buffer.concat([JPEG_BYTES], MAX_IMAGE_BYTE_COUNT + 1)],
    ['imageTypeUnsupported', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['imageTypeUnsupported', Buffer.alloc(0)],
  ])('refuses with %s (case %#)', async (code, bytes) => {
    await expect(uploadBytes(bytes)).rejects.toMatchObject({ code });
  });

  it('returns the same URL for a retry', async () => {
    expect(await uploadBytes(JPEG_BYTES)).toEqual(await uploadBytes(JPEG_BYTES));
  });
});

describe('attaching an image', () => {
  it.each([
    'https://tracker.example/pixel.png',
    'https://images.example.evil.example/a.png',
    'https://quadhop.example/media/../other',
    `https://quadhop.example/media/${'0'.repeat(64)}`,
  ])('refuses %s', async (flyerUrl) => {
    const promise = saveEvent(buildSaveRequest({ flyerUrl }), host);
    await expect(promise).rejects.toMatchObject({ code: 'imageUnavailable' });
  });

  it('accepts a URL under an extra prefix', async () => {
    await saveEvent(buildSaveRequest({ flyerUrl: 'https://images.example/a.png' }), host);
    expect(await readField(host, 'events', 'flyerUrl')).toEqual(['https://images.example/a.png']);
  });

  it('refuses the upload of another member', async () => {
    const flyerUrl = await uploadTestImage(await createTestMember(host));
    const promise = saveEvent(buildSaveRequest({ flyerUrl }), host);
    await expect(promise).rejects.toMatchObject({ code: 'imageUnavailable' });
  });

  it('refuses an image that another event shows', async () => {
    const request = buildSaveRequest({ eventId: 'event-2', flyerUrl: await publishWithFlyer() });
    await expect(saveEvent(request, host)).rejects.toMatchObject({ code: 'imageUnavailable' });
  });

  it('lets a co-host keep the flyer that the host uploaded', async () => {
    const flyerUrl = await publishWithFlyer();
    await host.db.doc('events/event-1').update({ coHostIds: ['member'] });
    const request = buildSaveRequest({ flyerUrl, title: 'Edited', expectedRevision: 1 });
    await saveEvent(request, await createTestMember(host));
    expect((await downloadImage(flyerUrl)).status).toBe(200);
  });

  it('deletes the replaced flyer', async () => {
    const previousUrl = await publishWithFlyer();
    const flyerUrl = await uploadTestImage(host);
    await saveEvent(buildSaveRequest({ flyerUrl, expectedRevision: 1 }), host);
    expect((await downloadImage(previousUrl)).status).toBe(404);
  });
});

describe('getMedia', () => {
  it.each(['events/hidden', 'posts/hidden'] as const)(
    'refuses the image of %s',
    async (parentPath) => {
      const url = await uploadTestImage(host);
      const batch = host.db.batch().create(host.db.doc(parentPath), { status: 'hidden' });
      await stageImageChange(host, batch, { parentPath, nextUrls: [url] });
      await batch.commit();
      expect((await downloadImage(url)).status).toBe(404);
    },
  );
});

describe('removing images', () => {
  it('deleteMedia deletes an unused upload and keeps an attached one', async () => {
    await deleteMedia({ url: await uploadTestImage(host) }, host);
    await deleteMedia({ url: await publishWithFlyer() }, host);
    expect(await readField(host, 'media', 'parentPath')).toEqual(['events/event-1']);
  });

  it('deleteMedia refuses another member', async () => {
    const promise = deleteMedia({ url: await uploadTestImage(host) }, await createTestMember(host));
    await expect(promise).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it.each([
    [UNATTACHED_RETENTION_MS - 1, 2],
    [UNATTACHED_RETENTION_MS, 1],
  ])('after %i ms, %i of an attached and an unused image remain', async (ageMs, expectedCount) => {
    await publishWithFlyer();
    await uploadTestImage(host);
    await removeExpiredImages({ ...host, now: addMilliseconds(host.now, ageMs) });
    expect(await readField(host, 'media', 'parentPath')).toHaveLength(expectedCount);
  });

  it('removeUnusedImages keeps attached images', async () => {
    await publishWithFlyer();
    await uploadTestImage(host);
    await removeUnusedImages(host, 'host');
    expect(await readField(host, 'media', 'parentPath')).toEqual(['events/event-1']);
  });
});
