import * as z from 'zod';

import { publicNameSchema } from '../public-name';
import { storedDateSchema } from '../schemas';

export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_BLOCKED_USER_COUNT = 200;

export const ROLES = ['student', 'staff', 'affiliate'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;
export const ROLE_LABELS: Record<Role, string> = {
  student: 'Student',
  staff: 'Staff',
  affiliate: 'Affiliate',
};

export const displayNameSchema = publicNameSchema
  .min(1, 'Enter your name.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`);

/** `users/{uid}`. `verifyCode` creates it; `displayName` and `role` are null until onboarding. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  role: roleSchema.nullable(),
  isModerator: z.boolean(),
  shareLocationWithAssistant: z.boolean(),
  isReminderEnabled: z.boolean(),
  isEmailEnabled: z.boolean(),
  blockedUserIds: z.array(z.string()),
  pushId: z.string().nullable(),
  createdAt: storedDateSchema,
});
export type User = z.infer<typeof userSchema>;

/** The fields that the security rules let a member write in their own document. */
export type UserUpdate = Partial<
  Pick<
    User,
    | 'displayName'
    | 'shareLocationWithAssistant'
    | 'isReminderEnabled'
    | 'isEmailEnabled'
    | 'blockedUserIds'
    | 'pushId'
  >
>;

export function createUser(id: string, email: string, now: Date): User {
  return {
    id,
    email,
    displayName: null,
    role: null,
    isModerator: false,
    shareLocationWithAssistant: false,
    isReminderEnabled: true,
    isEmailEnabled: true,
    blockedUserIds: [],
    pushId: null,
    createdAt: now,
  };
}

/** `profiles/{uid}`: what other members can read about a member. */
export const profileSchema = z.object({ id: z.string(), displayName: z.string() });
export type Profile = z.infer<typeof profileSchema>;
