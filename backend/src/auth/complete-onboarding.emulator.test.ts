import { expect, it } from 'vitest';

import { createTestContext, createTestMember } from '../testing/emulator-project';
import { completeOnboarding } from './complete-onboarding';

async function onboardMember(overrides) {
  const member = await createTestMember(createTestContext(), overrides);
  await completeOnboarding({ displayName: 'Maya', role: 'staff' }, member);
  return (await member.db.doc(`users/${member.uid}`).get()).data();
}

it('stores the display name and role', async () => {
  const user = await onboardMember({ displayName: null, role: null });
  expect(user).toMatchObject({ displayName: 'Maya', role: 'staff', isModerator: false });
});

it('changes nothing for a member who already has a role', async () => {
  const user = await onboardMember({ displayName: 'Daniel', role: 'student' });
  expect(user).toMatchObject({ displayName: 'Daniel', role: 'student' });
});
