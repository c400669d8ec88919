import { isDeepStrictEqual } from 'node:util';

import { clubSchema, isClubAdmin, type Club } from '@quadhop/domain/clubs/club';
import { AppError } from '@quadhop/domain/errors/app-error';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { MemberContext, ServerContext } from '../platform/context';
import { getDocumentData, parseDocument } from '../platform/documents';

export function parseClub(snapshot: DocumentSnapshot): Club {
  const club = parseDocument(clubSchema, snapshot);
  if (!club) throw new AppError('clubNotFound', `club ${snapshot.id} does not exist`);
  return club;
}

export function assertClubAdmin(club: Club, uid: string): void {
  if (isClubAdmin(club, uid)) return;
  throw new AppError('notClubAdmin', `the caller is not in adminIds of club ${club.id}`);
}

/** Returns the club, or throws `clubNotFound` or `notClubAdmin`. */
export async function getAdministeredClub(
  { db, uid }: MemberContext,
  clubId: string,
): Promise<Club> {
  const club = parseClub(await db.doc(`clubs/${clubId}`).get());
  assertClubAdmin(club, uid);
  return club;
}

/** Replaces the club with the result of `getUpdatedClub`, in a transaction. */
export async function updateClub(
  { db }: ServerContext,
  clubId: string,
  getUpdatedClub: (club: Club) => Club,
): Promise<void> {
  const reference = db.doc(`clubs/${clubId}`);
  await db.runTransaction(async (transaction) => {
    const club = parseClub(await transaction.get(reference));
    const updatedClub = getUpdatedClub(club);
    // Any member can ask to leave any club, without a rate limit. That must cost no write.
    if (isDeepStrictEqual(updatedClub, club)) return;
    transaction.set(reference, getDocumentData(updatedClub));
  });
}
