import { deleteMediaContract, uploadMediaContract } from '@quadhop/domain/hosting/contracts';

import type { FunctionsService } from '../services';
import type { MediaStore } from './hosting-services';

export function createMediaStore(functions: FunctionsService): MediaStore {
  return {
    async upload({ id, base64 }) {
      const { url } = await functions.call(uploadMediaContract, { uploadId: id, base64 });
      return url;
    },
    async remove(url) {
      await functions.call(deleteMediaContract, { url });
    },
  };
}
