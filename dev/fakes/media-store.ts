import type { MediaStore } from '@quadhop/frontend/services/hosting/hosting-services';

/** Uploads nothing: the URL is the file in the phone's cache, which only this phone can show. */
export const fakeMediaStore: MediaStore = {
  upload: async (file) => file.uri,
  remove: async () => {},
};
