import { moderateContentContract, reviewClubContract } from '@quadhop/domain/moderation/contracts';
import { buildEvent, buildUser, TEST_NOW } from '@quadhop/domain/testing/builders';
import { buildClub, buildPost, buildReport } from '@quadhop/domain/testing/community-builders';
import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

const POST = buildPost();
const REPORTS = [buildReport(), buildReport({ id: 'report-2' })];

async function renderModeration(documents = {}) {
  const services = createTestServices({
    user: buildUser({ isModerator: true }),
    documents: { posts: [POST], reports: REPORTS, ...documents },
  });
  await renderApp(services, { screen: 'Moderation' });
  return services;
}

it('shows a target once, with its content and its reports', async () => {
  await renderModeration();
  expect(screen.getByText(POST.text)).toBeOnTheScreen();
  expect(screen.getByText('Spam or scam × 2')).toBeOnTheScreen();
});

it('hides a post after a confirmation', async () => {
  const { functions } = await renderModeration();
  await pressButton('Hide post');
  await pressButton('Hide for everyone');
  expect(functions.getRequests(moderateContentContract)).toEqual([
    { targetType: 'post', targetId: 'post-1', decision: 'hide' },
  ]);
});

it('offers only to dismiss the reports of a deleted post', async () => {
  await renderModeration({ posts: [] });
  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Hide post' })).toBeNull();
});

it('restores a hidden event', async () => {
  const { functions } = await renderModeration({ events: [buildEvent({ status: 'hidden' })] });
  await pressButton('Hidden', 'radio');
  await pressButton('Restore event');
  expect(functions.getRequests(moderateContentContract)).toEqual([
    { targetType: 'event', targetId: 'event-1', decision: 'restore' },
  ]);
});

it('verifies a club under the name that it shows', async () => {
  const clubs = [buildClub({ verified: false, verificationRequest: 'pending' })];
  const { functions } = await renderModeration({ clubs });
  await pressButton('Clubs · 1', 'radio');
  await pressButton('Verify');
  expect(functions.getRequests(reviewClubContract)).toEqual([
    { clubId: 'club-1', decision: 'verify', expectedName: 'Jazz Society' },
  ]);
});

it('shows who made a decision, and when', async () => {
  const action = { id: 'action-1', decision: 'hide', targetType: 'post', targetId: 'post-1' };
  await renderModeration({
    moderationActions: [{ ...action, clubName: null, moderatorId: 'grace', createdAt: TEST_NOW }],
    profiles: [{ id: 'grace', displayName: 'Grace' }],
  });
  await pressButton('Record', 'radio');
  expect(screen.getByText('Hid a post')).toBeOnTheScreen();
  expect(screen.getByText('Grace · 6:41 PM')).toBeOnTheScreen();
});

it('closes the queue as soon as the role is revoked', async () => {
  const { database } = await renderModeration();
  act(() => database.setDocuments('users', [buildUser({ isModerator: false })]));
  expect(screen.getByText('Moderators only')).toBeOnTheScreen();
});
