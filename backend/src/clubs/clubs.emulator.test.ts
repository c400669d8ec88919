import { MAX_CLUB_ADMIN_COUNT, type Club } from '@quadhop/domain/clubs/club';
import { saveClubContract } from '@quadhop/domain/clubs/contracts';
import { buildClub } from '@quadhop/domain/testing/community-builders';
import { beforeEach, describe, expect, it } from 'vitest';

import type { MemberContext } from '../platform/context';
import { createTestContext, createTestMember, storeDocument } from '../testing/emulator-project';
import { addClubAdmin, removeClubAdmin } from './club-admins';
import { parseClub } from './club-documents';
import { requestClubVerification } from './request-club-verification';
import { saveClub } from './save-club';

const clubId = 'club-1';
const SAVE_REQUEST = { clubId, name: 'Jazz Society', description: 'We play.' };
const ADD_REQUEST = { clubId, email: 'member@stanford.edu' };

let admin: MemberContext;
let member: MemberContext;

beforeEach(async () => {
  admin = await createTestMember(createTestContext(), { id: 'clubadmin' });
  member = await createTestMember(admin, { id: 'member' });
});

function storeClub(overrides: Partial<Club> = {}): Promise<Club> {
  return storeDocument(admin, 'clubs', buildClub(overrides));
}

async function readClub(): Promise<Club> {
  return parseClub(await admin.db.doc(`clubs/${clubId}`).get());
}

describe('saveClub', () => {
  it('creates an unverified group with the caller as admin, whatever the request claims', async () => {
    const request = { ...SAVE_REQUEST, verified: true, adminIds: ['other'] };
    await saveClub(saveClubContract.requestSchema.parse(request), member);
    expect(await readClub()).toMatchObject({ verified: false, adminIds: ['member'] });
  });

  it('keeps the badge when only the description changes', async () => {
    await storeClub();
    await saveClub(SAVE_REQUEST, admin);
    expect(await readClub()).toMatchObject({ verified: true, description: 'We play.' });
  });

  it('drops the badge on a rename', async () => {
    await storeClub();
    await saveClub({ ...SAVE_REQUEST, name: 'Office of the Dean' }, admin);
    expect(await readClub()).toMatchObject({ verified: false, name: 'Office of the Dean' });
  });

  it('refuses the id of a closed group', async () => {
    await storeClub({ adminIds: [] });
    await expect(saveClub(SAVE_REQUEST, member)).rejects.toMatchObject({ code: 'notClubAdmin' });
  });
});

describe('a member who is not an admin', () => {
  it.each<[string, () => Promise<unknown>]>([
    ['edit the club', () => saveClub(SAVE_REQUEST, member)],
    ['add an admin', () => addClubAdmin(ADD_REQUEST, member)],
    ['remove an admin', () => removeClubAdmin({ clubId, adminId: 'clubadmin' }, member)],
    ['request verification', () => requestClubVerification({ clubId }, member)],
  ])('cannot %s', async (_description, callFunction) => {
    await storeClub();
    await expect(callFunction()).rejects.toMatchObject({ code: 'notClubAdmin' });
  });
});

describe('addClubAdmin', () => {
  it('adds a member once when called twice', async () => {
    await storeClub();
    await addClubAdmin(ADD_REQUEST, admin);
    await addClubAdmin(ADD_REQUEST, admin);
    expect((await readClub()).adminIds).toEqual(['clubadmin', 'member']);
  });

  it('refuses an address that belongs to no member', async () => {
    await storeClub();
    await expect(addClubAdmin({ clubId, email: 'x@stanford.edu' }, admin)).rejects.toMatchObject({
      code: 'clubAdminNotFound',
    });
  });

  it('refuses a member who blocked the caller', async () => {
    await storeClub();
    await createTestMember(admin, { id: 'member', blockedUserIds: ['clubadmin'] });
    await expect(addClubAdmin(ADD_REQUEST, admin)).rejects.toMatchObject({
      code: 'clubAdminNotFound',
    });
  });

  it('refuses an admin past the maximum', async () => {
    const otherIds = Array.from({ length: MAX_CLUB_ADMIN_COUNT - 1 }, (_, index) => `a${index}`);
    await storeClub({ adminIds: ['clubadmin', ...otherIds] });
    await expect(addClubAdmin(ADD_REQUEST, admin)).rejects.toMatchObject({
      code: 'tooManyClubAdmins',
    });
  });
});

describe('removeClubAdmin', () => {
  it('keeps the badge while an admin remains', async () => {
    await storeClub({ adminIds: ['clubadmin', 'member'] });
    await removeClubAdmin({ clubId, adminId: 'member' }, admin);
    expect(await readClub()).toMatchObject({ verified: true, adminIds: ['clubadmin'] });
  });

  it('drops the badge when the last admin leaves', async () => {
    await storeClub();
    await removeClubAdmin({ clubId, adminId: 'clubadmin' }, admin);
    expect(await readClub()).toMatchObject({ verified: false, adminIds: [] });
  });

  it('succeeds when an admin who has left retries', async () => {
    await storeClub();
    await expect(removeClubAdmin({ clubId, adminId: 'member' }, member)).resolves.toEqual({});
  });
});

describe('requestClubVerification', () => {
  it('marks the request pending without granting the badge', async () => {
    await storeClub({ verified: false, verificationRequest: 'declined' });
    await requestClubVerification({ clubId }, admin);
    expect(await readClub()).toMatchObject({ verified: false, verificationRequest: 'pending' });
  });
});
