import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { buildEvent, buildUser } from '@quadhop/domain/testing/builders';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { getDocumentData } from './platform/documents';

/** The token claims of each caller. `owner` owns, hosts or wrote every document. */
const CLAIMS_BY_CALLER = {
  signedOut: null,
  nonMember: {},
  deletedMember: { isMember: true },
  revokedModerator: { isMember: true, isModerator: true },
  otherMember: { isMember: true },
  coHost: { isMember: true },
  invitee: { isMember: true },
  owner: { isMember: true },
  moderator: { isMember: true, isModerator: true },
};
type Caller = keyof typeof CLAIMS_BY_CALLER;

const CALLERS = Object.keys(CLAIMS_BY_CALLER) as Caller[];
const MEMBERS: Caller[] = [
  'revokedModerator',
  'otherMember',
  'coHost',
  'invitee',
  'owner',
  'moderator',
];
const SERVER_COLLECTIONS = [
  'signInCodes',
  'rateLimits',
  'media',
  'notificationJobs',
  'transitFeeds',
  'transitSchedules',
];

function buildEventData(status) {
  return getDocumentData(buildEvent({ hostId: 'owner', coHostIds: ['coHost'], status }));
}

const DOCUMENTS = [
  { path: 'users/owner', data: getDocumentData(buildUser({ id: 'owner' })), readers: ['owner'] },
  { path: 'profiles/owner', data: { displayName: 'Owner' }, readers: MEMBERS },
  { path: 'venues/venue', data: { name: 'Venue' }, readers: MEMBERS },
  { path: 'clubs/club', data: { verified: false, adminIds: ['owner'] }, readers: MEMBERS },
  { path: 'trending/current', data: { eventIds: [] }, readers: MEMBERS },
  { path: 'events/published', data: buildEventData('published'), readers: MEMBERS },
  { path: 'events/cancelled', data: buildEventData('cancelled'), readers: MEMBERS },
  { path: 'events/hidden', data: buildEventData('hidden'), readers: ['owner', 'moderator'] },
  { path: 'posts/visible', data: { authorId: 'owner', status: 'visible' }, readers: MEMBERS },
  {
    path: 'posts/hidden',
    data: { authorId: 'owner', status: 'hidden' },
    readers: ['owner', 'moderator'],
  },
  {
    path: 'passes/published_owner',
    data: { userId: 'owner', eventId: 'published', status: 'active' },
    readers: ['owner'],
  },
  {
    path: 'passes/published_invitee',
    data: { userId: 'invitee', eventId: 'published', status: 'active' },
    readers: ['invitee'],
  },
  {
    path: 'coHostInvites/invite',
    data: { eventId: 'published', inviteeId: 'invitee' },
    readers: ['coHost', 'invitee', 'owner'],
  },
  { path: 'assistantUsage/owner', data: { count: 1 }, readers: ['owner'] },
  { path: 'reports/report', data: { reporterId: 'owner' }, readers: ['moderator'] },
  { path: 'moderationActions/action', data: { moderatorId: 'moderator' }, readers: ['moderator'] },
  ...SERVER_COLLECTIONS.map((name) => ({
    path: `${name}/owner`,
    data: { uploaderId: 'owner' },
    readers: [],
  })),
];

let environment: RulesTestEnvironment;
let databases;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync(path.join(__dirname, '../firestore.rules'), 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    for (const id of MEMBERS) {
      await setDoc(
        doc(database, 'users', id),
        getDocumentData(buildUser({ id, isModerator: id === 'moderator' })),
      );
    }
    for (const document of DOCUMENTS) await setDoc(doc(database, document.path), document.data);
  });
  databases = Object.fromEntries(
    Object.entries(CLAIMS_BY_CALLER).map(([caller, claims]) => [
      caller,
      (claims
        ? environment.authenticatedContext(caller, claims)
        : environment.unauthenticatedContext()
      ).firestore(),
    ]),
  );
});

afterAll(() => environment.cleanup());

/** Returns the callers for whom `operation` succeeds. Any failure but a denial is thrown. */
async function getAllowedCallers(operation) {
  const allowedCallers = [];
  for (const caller of CALLERS) {
    try {
      await operation(databases[caller], caller);
      allowedCallers.push(caller);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedCallers;
}

describe.each(DOCUMENTS)('$path', ({ path: documentPath, data, readers }) => {
  it(`is readable by ${readers.join(', ') || 'no client'}`, async () => {
    expect(await getAllowedCallers((database) => getDoc(doc(database, documentPath)))).toEqual(
      readers,
    );
  });

  it('is not created by a client', async () => {
    expect(
      await getAllowedCallers((database) => setDoc(doc(database, `${documentPath}-new`), data)),
    ).toEqual([]);
  });

  it('is not updated by a client outside the settings fields', async () => {
    expect(
      await getAllowedCallers((database) =>
        updateDoc(doc(database, documentPath), { status: 'used' }),
      ),
    ).toEqual([]);
  });

  it('is not deleted by a client', async () => {
    expect(await getAllowedCallers((database) => deleteDoc(doc(database, documentPath)))).toEqual(
      [],
    );
  });
});

describe('server-only fields', () => {
  it.each([
    ['users/owner', 'role', 'staff'],
    ['users/owner', 'isModerator', true],
    ['users/owner', 'email', 'other@stanford.edu'],
    ['users/owner', 'createdAt', new Date(0)],
    ['profiles/owner', 'displayName', 'Other'],
    ['clubs/club', 'verified', true],
    ['clubs/club', 'adminIds', ['otherMember']],
    ['events/published', 'hostId', 'otherMember'],
    ['events/published', 'coHostIds', ['otherMember']],
    ['events/published', 'rsvpCount', 500],
    ['events/hidden', 'status', 'published'],
    ['posts/visible', 'text', 'Changed'],
    ['posts/visible', 'clubId', 'club'],
    ['posts/hidden', 'status', 'visible'],
    ['passes/published_owner', 'tokenHash', 'chosen'],
    ['coHostInvites/invite', 'status', 'accepted'],
    ['assistantUsage/owner', 'count', 0],
    ['venues/venue', 'hours', []],
  ])('%s refuses a client write of %s', async (documentPath, field, value) => {
    expect(
      await getAllowedCallers((database) =>
        updateDoc(doc(database, documentPath), { [field]: value }),
      ),
    ).toEqual([]);
  });
});

describe('own user document', () => {
  it.each([
    ['displayName', 'New Name'],
    ['displayName', 'Siobhán O’Neill (अनन्या)'],
    ['shareLocationWithAssistant', true],
    ['isReminderEnabled', false],
    ['isEmailEnabled', false],
    ['blockedUserIds', ['otherMember', 'coHost']],
    ['blockedUserIds', ['otherMember']],
    ['blockedUserIds', []],
    ['pushId', 'device-token'],
  ])('lets only the owner write %s', async (field, value) => {
    expect(
      await getAllowedCallers((database) =>
        updateDoc(doc(database, 'users/owner'), { [field]: value }),
      ),
    ).toEqual(['owner']);
  });

  it.each([
    ['a blank displayName', { displayName: '  ' }],
    ['a displayName of 51 characters', { displayName: 'x'.repeat(51) }],
    ['a displayName with a line break', { displayName: 'A\nB' }],
    ['a displayName with a line separator', { displayName: 'A\u2028B' }],
    ['a displayName with a check mark', { displayName: 'Jazz Society ✅' }],
    ['a displayName with an invisible letter', { displayName: '\u3164' }],
    ['a displayName with a run of spaces', { displayName: 'Jazz   Society' }],
    ['a displayName that says verified', { displayName: 'Jazz Society, Verified club' }],
    ['a setting that is not a boolean', { isEmailEnabled: 'yes' }],
    [
      '201 blockedUserIds',
      { blockedUserIds: Array.from({ length: 201 }, (_, index) => `uid${index}`) },
    ],
    ['a blocked id that is a map', { blockedUserIds: [{ id: 'otherMember' }] }],
    ['a blocked id that is a number', { blockedUserIds: [7] }],
    ['a blocked id that is null', { blockedUserIds: [null] }],
    ['a pushId that is a number', { pushId: 7 }],
  ])('refuses %s', async (_, update) => {
    await assertFails(updateDoc(doc(databases.owner, 'users/owner'), update));
  });

  it('is not created by a caller who has none', async () => {
    const createOwnUser = (database, id) =>
      setDoc(doc(database, 'users', id), getDocumentData(buildUser({ id })));
    await assertFails(createOwnUser(databases.nonMember, 'nonMember'));
    await assertFails(createOwnUser(databases.deletedMember, 'deletedMember'));
  });

  it('reads as missing for a deleted member', async () => {
    const snapshot = await assertSucceeds(
      getDoc(doc(databases.deletedMember, 'users/deletedMember')),
    );
    expect(snapshot.exists()).toBe(false);
  });
});

describe('queries', () => {
  it.each([
    ['events', { status: 'published' }, MEMBERS],
    ['events', {}, ['moderator']],
    ['events', { status: 'hidden', hostId: 'owner' }, ['owner', 'moderator']],
    ['posts', { status: 'visible' }, MEMBERS],
    ['posts', {}, ['moderator']],
    ['posts', { status: 'hidden', authorId: 'owner' }, ['owner', 'moderator']],
    ['passes', { userId: 'invitee' }, ['invitee']],
    ['passes', { eventId: 'published' }, []],
    ['coHostInvites', { inviteeId: 'invitee' }, ['invitee']],
    ['coHostInvites', { eventId: 'published' }, ['coHost', 'owner']],
    ['users', {}, []],
    ['reports', {}, ['moderator']],
  ])('of %s where %o are allowed for %j', async (name, filters, expectedCallers) => {
    const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
    expect(
      await getAllowedCallers((database) =>
        getDocs(query(collection(database, name), ...constraints)),
      ),
    ).toEqual(expectedCallers);
  });
});
