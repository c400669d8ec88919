import type { Contract } from '../contract';
import { emptySchema } from '../schemas';

export const deleteAccountContract = {
  name: 'deleteAccount',
  requestSchema: emptySchema,
  responseSchema: emptySchema,
} satisfies Contract;
