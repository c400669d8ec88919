import { answerSchema } from '@quadhop/domain/assistant/contracts';
import { storedDateSchema } from '@quadhop/domain/schemas';
import * as z from 'zod';

import type { MemberStoreDefinition } from './member-session';

export const MAX_EXCHANGE_COUNT = 60;

const exchangeSchema = z.object({
  id: z.string(),
  message: z.string(),
  createdAt: storedDateSchema,
  /** Null while the request is pending, and after it failed or the app closed during it. */
  answer: answerSchema.nullable(),
  errorMessage: z.string().nullable(),
});
/** One message of the member and the assistant's reply to it. */
export type Exchange = z.infer<typeof exchangeSchema>;

/** The chat history, oldest first. It never leaves the phone. */
export const ASSISTANT_HISTORY_STORE: MemberStoreDefinition<Exchange[]> = {
  initialState: [],
  persistence: { key: 'assistantHistory', schema: z.array(exchangeSchema) },
};
