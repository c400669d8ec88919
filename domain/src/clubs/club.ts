import * as z from 'zod';

import { publicNameSchema } from '../public-name';
import { storedDateSchema } from '../schemas';

export const MAX_CLUB_NAME_LENGTH = 50;
export const MAX_CLUB_DESCRIPTION_LENGTH = 300;
export const MAX_CLUB_ADMIN_COUNT = 10;

/** `clubs/{id}`: a group, which is a club once a moderator verifies it. */
export const clubSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  verified: z.boolean(),
  /** The state of the latest request for the badge. Null when there is none, or it was granted. */
  verificationRequest: z.enum(['pending', 'declined']).nullable(),
  /** Empty once the group is closed. The document stays, so that nobody can reuse its id. */
  adminIds: z.array(z.string()),
  createdAt: storedDateSchema,
});
export type Club = z.infer<typeof clubSchema>;

export type Verification = Pick<Club, 'verified' | 'verificationRequest'>;
export const UNVERIFIED: Verification = { verified: false, verificationRequest: null };

/** What an admin enters. The form and `saveClub` both validate with it. */
export const clubDetailsSchema = z.object({
  name: publicNameSchema
    .min(2, 'Enter a name of at least 2 characters.')
    .max(MAX_CLUB_NAME_LENGTH, `Use at most ${MAX_CLUB_NAME_LENGTH} characters.`),
  description: z
    .string()
    .trim()
    .max(MAX_CLUB_DESCRIPTION_LENGTH, `Use at most ${MAX_CLUB_DESCRIPTION_LENGTH} characters.`),
});
export type ClubDetails = z.infer<typeof clubDetailsSchema>;

export function isClubAdmin(club: Pick<Club, 'adminIds'>, uid: string): boolean {
  return club.adminIds.includes(uid);
}

/** A moderator verifies a name, so a new name drops the badge and any request for it. */
export function applyClubDetails(club: Club, details: ClubDetails): Club {
  const isRenamed = details.name !== club.name;
  return { ...club, ...details, ...(isRenamed ? UNVERIFIED : {}) };
}

/** Removing the last admin closes the group, which drops the badge. */
export function removeAdmin(club: Club, uid: string): Club {
  const adminIds = club.adminIds.filter((adminId) => adminId !== uid);
  return { ...club, adminIds, ...(adminIds.length === 0 ? UNVERIFIED : {}) };
}

export function getClubStatusLabel(club: Club): string {
  if (club.verified) return 'Verified club';
  if (club.adminIds.length === 0) return 'Closed group';
  return 'Unverified group';
}
