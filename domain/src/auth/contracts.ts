import * as z from 'zod';

import { displayNameSchema, roleSchema } from '../accounts/user';
import type { Contract } from '../contract';
import { emptySchema } from '../schemas';
import { emailAddressSchema } from './email-address';
import { signInCodeSchema } from './sign-in-code';

export const requestCodeContract = {
  name: 'requestCode',
  requestSchema: z.object({ email: emailAddressSchema }),
  responseSchema: emptySchema,
} satisfies Contract;

export const verifyCodeContract = {
  name: 'verifyCode',
  requestSchema: z.object({ email: emailAddressSchema, code: signInCodeSchema }),
  responseSchema: z.object({ token: z.string() }),
} satisfies Contract;

export const completeOnboardingContract = {
  name: 'completeOnboarding',
  requestSchema: z.object({ displayName: displayNameSchema, role: roleSchema }),
  responseSchema: emptySchema,
} satisfies Contract;
