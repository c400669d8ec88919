import { profileSchema } from '@quadhop/domain/accounts/user';
import { clubSchema, type Club } from '@quadhop/domain/clubs/club';
import { venueSchema, type Venue } from '@quadhop/domain/venues/venue';

import { useLiveDocument, useLiveQuery, type LiveData } from './use-live-data';

export function useVenues(): LiveData<Venue[]> {
  return useLiveQuery({ collection: 'venues', schema: venueSchema }, 'venues');
}

export function useClub(clubId: string | null): LiveData<Club | null> {
  return useLiveDocument(clubId ? { collection: 'clubs', id: clubId, schema: clubSchema } : null);
}

/** Returns null while the name is unknown. */
export function useDisplayName(uid: string | null): string | null {
  const profile = useLiveDocument(
    uid ? { collection: 'profiles', id: uid, schema: profileSchema } : null,
  );
  return profile.data?.displayName ?? null;
}
