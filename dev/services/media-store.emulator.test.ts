import { randomUUID } from 'node:crypto';

import { createSignInToken } from '@quadhop/backend/src/auth/sign-in-token';
import { createTestMember } from '@quadhop/backend/src/testing/emulator-project';
import { createBackendServices } from '@quadhop/frontend/services/firebase/backend-services';
import type { ImageFile, MediaStore } from '@quadhop/frontend/services/hosting/hosting-services';
import { createMediaStore } from '@quadhop/frontend/services/hosting/media-store';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { beforeAll, expect, it } from 'vitest';

import { getFunctionsUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';
import { createEmulatorContext } from '../emulator-context';
import { FLYER_WIDTHS, renderFlyer } from '../sample-data/flyers/render-flyer';

let mediaStore: MediaStore;
let imageBytes: Buffer;

function createFile(bytes: Buffer): ImageFile {
  return { id: randomUUID(), uri: 'file:///flyer', base64: bytes.toString('base64') };
}

beforeAll(async () => {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
  const backend = createBackendServices({
    auth,
    firestore: getFirestore(app),
    functions: getFunctions(app, getFunctionsUrl()),
  });
  const member = await createTestMember(createEmulatorContext(), { id: randomUUID() });
  await backend.auth.signInWithToken(await createSignInToken(member.auth, member.user));
  mediaStore = createMediaStore(backend.functions);
  imageBytes = await renderFlyer('jazz', FLYER_WIDTHS.thumbnail);
});

it('returns a URL that serves the uploaded bytes', async () => {
  const response = await fetch(await mediaStore.upload(createFile(imageBytes)));
  expect(imageBytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

it('removes an upload', async () => {
  const url = await mediaStore.upload(createFile(imageBytes));
  await mediaStore.remove(url);
  expect((await fetch(url)).status).toBe(404);
});

it('rejects a file that is not an image', async () => {
  const promise = mediaStore.upload(createFile(Buffer.from('<html>')));
  await expect(promise).rejects.toMatchObject({ code: 'imageTypeUnsupported' });
});
