import type { Club } from '../clubs/club';

/** Stands for a member whose profile is deleted or has not loaded. */
export const UNKNOWN_MEMBER_NAME = 'A member';

export interface Byline {
  name: string;
  isVerified: boolean;
  /** Names the author of a group's post, so that a group's name alone impersonates nobody. */
  attribution: string | null;
}

export function getByline(authorName: string, club: Club | null): Byline {
  if (!club) return { name: authorName, isVerified: false, attribution: null };
  const attribution = club.verified ? null : `Group · posted by ${authorName}`;
  return { name: club.name, isVerified: club.verified, attribution };
}
