import { removeAdmin } from '@quadhop/domain/clubs/club';

import { writeMatches } from '../accounts/write-matches';
import { updateClub } from '../clubs/club-documents';
import { removePost } from '../feed/delete-post';
import type { ServerContext } from '../platform/context';

/** Removes the member's posts, club roles and uid in reports and the record. It is idempotent. */
export async function removeCommunityData(context: ServerContext, uid: string): Promise<void> {
  const { db } = context;

  const posts = await db.collection('posts').where('authorId', '==', uid).select().get();
  await Promise.all(posts.docs.map(({ id }) => removePost(context, id)));

  const clubs = await db.collection('clubs').where('adminIds', 'array-contains', uid).get();
  await Promise.all(
    clubs.docs.map(({ id }) => updateClub(context, id, (club) => removeAdmin(club, uid))),
  );

  // The details are the member's own words and can identify them.
  await writeMatches(db.collection('reports').where('reporterId', '==', uid), (batch, { ref }) =>
    batch.update(ref, { reporterId: null, details: '' }),
  );
  await writeMatches(
    db.collection('moderationActions').where('moderatorId', '==', uid),
    (batch, { ref }) => batch.update(ref, { moderatorId: null }),
  );
}
