import { userSchema } from '@quadhop/domain/accounts/user';
import { createPostContract } from '@quadhop/domain/feed/contracts';

import { askAssistant } from '../../assistant/ask-assistant';
import { completeOnboarding } from '../../auth/complete-onboarding';
import { requestCode } from '../../auth/request-code';
import { verifyCode } from '../../auth/verify-code';
import { addClubAdmin } from '../../clubs/club-admins';
import { requestClubVerification } from '../../clubs/request-club-verification';
import { saveClub } from '../../clubs/save-club';
import { cancelEvent } from '../../events/cancel-event';
import { answerCoHostInvite } from '../../events/co-host-role';
import { inviteCoHost } from '../../events/invite-co-host';
import { saveEvent } from '../../events/save-event';
import { buildSaveRequest, uploadTestImage } from '../../events/testing/hosting-fixtures';
import { computeTrending } from '../../feed/compute-trending';
import { createPost } from '../../feed/create-post';
import { moderateContent } from '../../moderation/moderate-content';
import { reportContent } from '../../moderation/report-content';
import { reviewClub } from '../../moderation/review-club';
import { setModerator } from '../../moderation/set-moderator';
import { createPass } from '../../passes/create-pass';
import { scanPass } from '../../passes/scan-pass';
import type { MemberContext, ServerContext } from '../../platform/context';
import { parseDocuments } from '../../platform/documents';
import { createTestContext, createTestMember } from '../../testing/emulator-project';
import type { SmtpInbox } from '../../testing/smtp-server';
import { syncProfile } from '../sync-profile';

const EMAIL = 'leaving.member@stanford.edu';

export interface ActiveMemberFixture {
  member: MemberContext;
  otherMember: MemberContext;
}

async function readMemberContext(context: ServerContext): Promise<MemberContext> {
  const snapshot = await context.db.collection('users').where('email', '==', EMAIL).get();
  const [user] = parseDocuments(userSchema, snapshot);
  if (!user) throw new Error(`no user has the e-mail address ${EMAIL}`);
  return { ...context, uid: user.id, user };
}

/** Ends with a second, unused sign-in code stored. */
async function signUpModerator(context: ServerContext, inbox: SmtpInbox): Promise<MemberContext> {
  const publicContext = { ...context, ipAddress: '127.0.0.1' };
  await requestCode({ email: EMAIL }, publicContext);
  const code = inbox.messages[0]?.subject.split(' ')[0] ?? '';
  await verifyCode({ email: EMAIL, code }, publicContext);
  await requestCode({ email: EMAIL }, publicContext);
  await completeOnboarding(
    { displayName: 'Maya Chen', role: 'staff' },
    await readMemberContext(context),
  );
  await setModerator(context, EMAIL, true);

  const member = await readMemberContext(context);
  await syncProfile(context, member.uid);
  const { users } = await context.auth.getUsers([{ uid: member.uid }]);
  // A phone creates the Auth user when it redeems the token.
  if (users.length === 0) await context.auth.createUser({ uid: member.uid });
  return member;
}

async function addCoHost(
  eventId: string,
  host: MemberContext,
  invitee: MemberContext,
): Promise<void> {
  await inviteCoHost({ eventId, email: invitee.user.email }, host);
  await answerCoHostInvite({ eventId, status: 'accepted' }, invitee);
}

async function hostEvents({ member, otherMember }: ActiveMemberFixture): Promise<void> {
  for (const eventId of ['with-co-host', 'without-co-host', 'cancelled']) {
    const [flyerUrl, flyerThumbnailUrl] = [
      await uploadTestImage(member),
      await uploadTestImage(member),
    ];
    await saveEvent(buildSaveRequest({ eventId, flyerUrl, flyerThumbnailUrl }), member);
    await createPass({ eventId }, otherMember);
  }
  await addCoHost('with-co-host', member, otherMember);
  await inviteCoHost({ eventId: 'without-co-host', email: otherMember.user.email }, member);
  await cancelEvent({ eventId: 'cancelled' }, member);
  await uploadTestImage(member);
}

async function joinEvents({ member, otherMember }: ActiveMemberFixture): Promise<void> {
  for (const eventId of ['attending', 'attended', 'called-off']) {
    await saveEvent(buildSaveRequest({ eventId, capacity: 2 }), otherMember);
    await createPass({ eventId }, otherMember);
    await createPass({ eventId }, member);
  }
  const { token } = await createPass({ eventId: 'attended' }, member);
  await scanPass({ eventId: 'attended', token, scanId: 'scan-1' }, otherMember);
  await cancelEvent({ eventId: 'called-off' }, otherMember);
  await addCoHost('attended', otherMember, member);
  await inviteCoHost({ eventId: 'attending', email: EMAIL }, otherMember);
}

async function joinCommunity({ member, otherMember }: ActiveMemberFixture): Promise<void> {
  await saveClub({ clubId: 'own-club', name: 'Film Circle', description: '' }, member);
  await requestClubVerification({ clubId: 'own-club' }, member);
  await saveClub({ clubId: 'other-club', name: 'Jazz Society', description: '' }, otherMember);
  await requestClubVerification({ clubId: 'other-club' }, otherMember);
  await reviewClub(
    { clubId: 'other-club', decision: 'verify', expectedName: 'Jazz Society' },
    member,
  );
  await addClubAdmin({ clubId: 'other-club', email: EMAIL }, otherMember);

  const { requestSchema } = createPostContract;
  const imageUrl = await uploadTestImage(member);
  await createPost(requestSchema.parse({ postId: 'own-post', text: 'Hello', imageUrl }), member);
  await createPost(
    requestSchema.parse({ postId: 'club-post', text: 'Hi', clubId: 'other-club' }),
    member,
  );
  await createPost(requestSchema.parse({ postId: 'other-post', text: 'Spam' }), otherMember);

  const report = { targetType: 'post', reason: 'spam', details: '' } as const;
  await reportContent({ ...report, targetId: 'other-post' }, member);
  await reportContent({ ...report, targetType: 'event', targetId: 'attending' }, member);
  await reportContent({ ...report, targetId: 'own-post' }, otherMember);
  await reportContent({ ...report, targetType: 'event', targetId: 'without-co-host' }, otherMember);
  await moderateContent({ targetType: 'post', targetId: 'other-post', decision: 'hide' }, member);
  await otherMember.db
    .doc(`users/${otherMember.uid}`)
    .update({ blockedUserIds: [member.uid, 'third'] });
}

/** Returns a member of a new project who has used every feature through its real handler. */
export async function createActiveMember(inbox: SmtpInbox): Promise<ActiveMemberFixture> {
  const context = createTestContext();
  const fixture = {
    member: await signUpModerator(context, inbox),
    otherMember: await createTestMember(context, { id: 'other-member' }),
  };
  await hostEvents(fixture);
  await joinEvents(fixture);
  await joinCommunity(fixture);
  await askAssistant({ message: 'music tonight', eventIds: ['attending'] }, fixture.member);
  await computeTrending(context);
  return fixture;
}
