import { AppError } from '@quadhop/domain/errors/app-error';
import { deletePostContract } from '@quadhop/domain/feed/contracts';
import { buildEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import { buildClub, buildPost } from '@quadhop/domain/testing/community-builders';
import { addMilliseconds, MINUTE_MS } from '@quadhop/domain/time/durations';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useDeviceStore } from '../../stores/device-store';
import { pressButton } from '../../testing/press-button';
import { advanceTime, renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

const POST = buildPost();
const CLUB_POST = buildPost({ clubId: 'club-1', eventId: 'event-1' });
const NEW_POST = buildPost({ id: 'new', text: 'Just in', createdAt: addMilliseconds(TEST_NOW, 1) });
const TRENDING = [{ id: 'flyers', eventIds: ['event-1'] }];
const SCROLL_EVENT = {
  nativeEvent: {
    contentOffset: { x: 0, y: 10 },
    contentSize: { width: 400, height: 910 },
    layoutMeasurement: { width: 400, height: 900 },
  },
};

function createFeedServices(documents = {}) {
  const profiles = [{ id: 'author', displayName: 'Ada Author' }];
  return createTestServices({ documents: { posts: [POST], profiles, ...documents } });
}

async function renderFeed(documents = {}) {
  const services = createFeedServices(documents);
  await renderApp(services, { tab: 'Feed' });
  return services;
}

function buildManyPosts(count) {
  return Array.from({ length: count }, (_, index) =>
    buildPost({
      id: `post-${index}`,
      text: `Post number ${index}`,
      createdAt: addMilliseconds(TEST_NOW, -index * MINUTE_MS),
    }),
  );
}

describe('posts', () => {
  it('shows a verified club with its badge and without its author', async () => {
    await renderFeed({ posts: [CLUB_POST], clubs: [buildClub()] });
    expect(screen.getByRole('link', { name: /^Jazz Society, Verified club/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Ada Author/)).toBeNull();
  });

  it('names the author of an unverified group’s post', async () => {
    await renderFeed({ posts: [CLUB_POST], clubs: [buildClub({ verified: false })] });
    expect(screen.getByText('Group · posted by Ada Author · Just now')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Verified club')).toBeNull();
  });

  it('shows the new name of a renamed author', async () => {
    const { database } = await renderFeed();
    act(() => database.setDocuments('profiles', [{ id: 'author', displayName: 'Ada Renamed' }]));
    expect(screen.getByText('Ada Renamed')).toBeOnTheScreen();
  });

  it('shows nothing of a linked event that is hidden', async () => {
    await renderFeed({ posts: [CLUB_POST], events: [buildEvent({ status: 'hidden' })] });
    expect(screen.getByText('This event is no longer available.')).toBeOnTheScreen();
  });

  it('shows the author their hidden post', async () => {
    await renderFeed({ posts: [buildPost({ authorId: 'member', status: 'hidden' })] });
    expect(screen.getByText('Hidden by moderator')).toBeOnTheScreen();
  });

  it('reads one page on opening, even when its end is in view', async () => {
    await renderFeed({ posts: buildManyPosts(8) });
    expect(screen.getByText('Post number 6')).toBeOnTheScreen();
    expect(screen.queryByText('Post number 7')).toBeNull();
  });

  it('loads older posts when the member scrolls to the end', async () => {
    await renderFeed({ posts: buildManyPosts(8) });
    fireEvent.scroll(screen.getByText('Post number 6'), SCROLL_EVENT);
    expect(await screen.findByText('Post number 7')).toBeOnTheScreen();
  });

  it('loads older posts from a button when the page is too short to scroll', async () => {
    await renderFeed({ posts: buildManyPosts(8) });
    await pressButton('Show older posts');
    expect(await screen.findByText('Post number 7')).toBeOnTheScreen();
  });

  it('pages past a blocked member who fills the first page', async () => {
    const olderPost = { ...NEW_POST, authorId: 'other', createdAt: new Date(0) };
    const services = createFeedServices({ posts: [...buildManyPosts(20), olderPost] });
    await services.database.updateUser('member', { blockedUserIds: ['author'] });
    await renderApp(services, { tab: 'Feed' });
    expect(await screen.findByText('Just in')).toBeOnTheScreen();
  });
});

describe('new posts', () => {
  it('holds another member’s post until the pill is pressed', async () => {
    const { database } = await renderFeed();
    act(() => database.setDocuments('posts', [NEW_POST]));
    expect(screen.queryByText('Just in')).toBeNull();
    await pressButton('New posts');
    expect(screen.getByText('Just in')).toBeOnTheScreen();
  });

  it('shows the member’s own post at once', async () => {
    const { database } = await renderFeed();
    act(() => database.setDocuments('posts', [{ ...NEW_POST, authorId: 'member' }]));
    expect(await screen.findByText('Just in')).toBeOnTheScreen();
  });

  it('shows the first post of an empty feed at once', async () => {
    const { database } = await renderFeed({ posts: [] });
    act(() => database.setDocuments('posts', [NEW_POST]));
    expect(await screen.findByText('Just in')).toBeOnTheScreen();
  });
});

describe('trending flyers', () => {
  it('shows the attendance and the spots left', async () => {
    await renderFeed({ trending: TRENDING, events: [buildEvent({ rsvpCount: 9, capacity: 12 })] });
    expect(screen.getByText('9 going · 3 left')).toBeOnTheScreen();
  });

  it('drops an event as soon as it is cancelled', async () => {
    const { database } = await renderFeed({ trending: TRENDING, events: [buildEvent()] });
    act(() => database.setDocuments('events', [buildEvent({ status: 'cancelled' })]));
    expect(screen.queryByText('Trending flyers')).toBeNull();
  });

  it('does not snap under reduced motion', async () => {
    await renderFeed({ trending: TRENDING, events: [buildEvent()] });
    act(() => useDeviceStore.setState({ isReducedMotion: true }));
    expect(screen.getByLabelText('Trending flyers').props.snapToInterval).toBeUndefined();
  });
});

describe('the post menu', () => {
  it('deletes the member’s post after a confirmation', async () => {
    const { functions } = await renderFeed({ posts: [buildPost({ authorId: 'member' })] });
    await pressButton('Post options');
    await pressButton('Delete post');
    await pressButton('Delete');
    expect(functions.getRequests(deletePostContract)).toEqual([{ postId: 'post-1' }]);
  });

  it('offers a member neither deleting nor hiding of another’s post', async () => {
    await renderFeed();
    await pressButton('Post options');
    expect(screen.queryByRole('button', { name: /^(Delete|Hide) post/ })).toBeNull();
  });

  it('removes the posts of a member who is blocked', async () => {
    await renderFeed();
    await pressButton('Post options');
    await pressButton('Block Ada Author');
    await pressButton('Block');
    expect(screen.queryByText(POST.text)).toBeNull();
  });
});

describe('states', () => {
  it('offers to write the first post', async () => {
    await renderFeed({ posts: [] });
    await pressButton('Write a post');
    expect(screen.getByLabelText('Post text')).toBeOnTheScreen();
  });

  it('recovers from an error through Try again', async () => {
    const services = createFeedServices();
    await renderApp(services);
    await act(async () => services.database.setReachable(false));
    await pressButton('Feed', 'tab');
    act(() => services.database.failListeners('posts', new AppError('unknown', 'test failure')));
    await pressButton('Try again');
    await act(async () => services.database.setReachable(true));
    expect(await screen.findByText(POST.text)).toBeOnTheScreen();
  });

  it('shows the saved post with its club and event after a cold start offline', async () => {
    const services = await renderFeed({
      posts: [CLUB_POST],
      clubs: [buildClub()],
      events: [buildEvent()],
    });
    screen.unmount();
    services.setOnline(false);
    await renderApp(services, { tab: 'Feed' });
    expect(screen.getByText('Offline · last updated 6:41 PM')).toBeOnTheScreen();
    expect(screen.getByText('Jazz Society')).toBeOnTheScreen();
    expect(screen.getByText('Jazz Under the Oaks')).toBeOnTheScreen();
  });

  it('disables posting offline', async () => {
    const services = await renderFeed();
    await act(async () => services.setOnline(false));
    await advanceTime(0);
    expect(screen.getByRole('button', { name: 'New post' })).toBeDisabled();
  });
});

it('opens the club from its post', async () => {
  await renderFeed({ posts: [CLUB_POST], clubs: [buildClub()] });
  fireEvent.press(screen.getByRole('link', { name: /^Jazz Society/ }));
  expect(await screen.findByRole('heading', { name: 'Jazz Society' })).toBeOnTheScreen();
});
