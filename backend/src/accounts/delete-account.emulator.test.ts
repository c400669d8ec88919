import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { readEvent, readField, stubHostingEnvironment } from '../events/testing/hosting-fixtures';
import type { MemberContext } from '../platform/context';
import { readAllPasses } from '../testing/pass-fixtures';
import { startSmtpServer, type SmtpInbox } from '../testing/smtp-server';
import { deleteAccount } from './delete-account';
import { createActiveMember } from './testing/active-member';

let inbox: SmtpInbox;

beforeAll(async () => {
  inbox = await startSmtpServer();
  stubHostingEnvironment();
  vi.stubEnv('UNIVERSITY_DOMAINS', 'stanford.edu');
  vi.stubEnv('SMTP_URL', inbox.url);
  vi.stubEnv('MAIL_FROM', 'no-reply@quadhop.example');
});

afterAll(() => inbox.close());

/** Scans all of Firestore for the member's uid and e-mail address, in paths and in fields. */
async function findCollectionsWithTraces({ db, uid, user }: MemberContext): Promise<string[]> {
  const collectionNames = new Set<string>();
  const pendingCollections = await db.listCollections();
  for (const collection of pendingCollections) {
    for (const document of (await collection.get()).docs) {
      const text = document.ref.path + JSON.stringify(document.data());
      if (text.includes(uid) || text.includes(user.email)) collectionNames.add(collection.id);
      pendingCollections.push(...(await document.ref.listCollections()));
    }
  }
  return [...collectionNames].sort();
}

/** Makes the batch commits of `member.db` fail once `commitCount` have succeeded. */
function failAfterCommits(member: MemberContext, commitCount: number): void {
  const createBatch = Object.getPrototypeOf(member.db).batch.bind(member.db);
  let remainingCount = commitCount;
  vi.spyOn(member.db, 'batch').mockImplementation(() => {
    const batch = createBatch();
    const commit = batch.commit.bind(batch);
    batch.commit = () =>
      remainingCount-- > 0 ? commit() : Promise.reject(new Error('interrupted'));
    return batch;
  });
}

describe('deleteAccount of a member who has used every feature', () => {
  let member: MemberContext;
  let collectionsBefore: string[];

  beforeAll(async () => {
    ({ member } = await createActiveMember(inbox));
    collectionsBefore = await findCollectionsWithTraces(member);
    await deleteAccount({}, member);
  });

  it('starts from traces in every collection that can hold one', () => {
    expect(collectionsBefore).toEqual([
      'assistantUsage',
      'clubs',
      'coHostInvites',
      'events',
      'media',
      'moderationActions',
      'notificationJobs',
      'passes',
      'posts',
      'profiles',
      'reports',
      'users',
    ]);
  });

  it('leaves neither the uid nor the e-mail address in Firestore', async () => {
    expect(await findCollectionsWithTraces(member)).toEqual([]);
  });

  it('deletes the Auth user', async () => {
    await expect(member.auth.getUser(member.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('deletes the unused sign-in code', async () => {
    expect(await readField(member, 'signInCodes', 'codeHash')).toEqual([]);
  });

  it('frees the spots of the member’s passes', async () => {
    expect(await readEvent(member, 'attending')).toMatchObject({ rsvpCount: 1 });
  });

  it('transfers an event to its co-host', async () => {
    expect(await readEvent(member, 'with-co-host')).toMatchObject({
      status: 'published',
      hostId: 'other-member',
      coHostIds: [],
    });
  });

  it('cancels an event without a co-host', async () => {
    expect(await readEvent(member, 'without-co-host')).toMatchObject({
      status: 'cancelled',
      hostId: null,
    });
  });

  it('revokes the passes of the cancelled event and keeps those of the transferred one', async () => {
    expect(await readAllPasses(member)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ eventId: 'without-co-host', status: 'revoked' }),
        expect.objectContaining({ eventId: 'with-co-host', status: 'active' }),
      ]),
    );
  });

  it('keeps only the images that an event still shows', async () => {
    expect(new Set(await readField(member, 'media', 'parentPath'))).toEqual(
      new Set(['events/with-co-host', 'events/without-co-host', 'events/cancelled']),
    );
  });

  it('keeps the rest of another member’s block list', async () => {
    expect(await readField(member, 'users', 'blockedUserIds')).toEqual([['third']]);
  });
});

describe('an interrupted deleteAccount', () => {
  it('keeps the user document, so that the member can call again', async () => {
    const { member } = await createActiveMember(inbox);
    vi.spyOn(member.auth, 'deleteUsers').mockRejectedValueOnce(new Error('interrupted'));

    await expect(deleteAccount({}, member)).rejects.toThrow('interrupted');

    expect((await member.db.doc(`users/${member.uid}`).get()).exists).toBe(true);
  });

  it('finishes when it is interrupted after every single write and retried', async () => {
    const { member } = await createActiveMember(inbox);

    await vi.waitFor(
      () => {
        failAfterCommits(member, 1);
        return deleteAccount({}, member);
      },
      { timeout: 100_000, interval: 1 },
    );

    expect(await findCollectionsWithTraces(member)).toEqual([]);
    expect(await readEvent(member, 'attending')).toMatchObject({ rsvpCount: 1 });
  });
});
