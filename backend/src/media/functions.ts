import { deleteMediaContract, uploadMediaContract } from '@quadhop/domain/hosting/contracts';

import { defineMemberCallable } from '../platform/callable';
import { defineHttpEndpoint } from '../platform/http-endpoint';
import { defineScheduledJob } from '../platform/scheduled';
import { removeExpiredImages } from './attachments';
import { getMedia as handleGetMedia } from './get-media';
import * as uploads from './uploads';

export const uploadMedia = defineMemberCallable(uploadMediaContract, uploads.uploadMedia);
export const deleteMedia = defineMemberCallable(deleteMediaContract, uploads.deleteMedia);
export const getMedia = defineHttpEndpoint(handleGetMedia);
export const removeAbandonedMedia = defineScheduledJob(
  { schedule: 'every day 04:30' },
  removeExpiredImages,
);
