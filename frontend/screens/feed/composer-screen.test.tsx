import { AppError } from '@quadhop/domain/errors/app-error';
import { createPostContract } from '@quadhop/domain/feed/contracts';
import { MAX_POST_LENGTH } from '@quadhop/domain/feed/post';
import { buildEvent } from '@quadhop/domain/testing/builders';
import { buildClub } from '@quadhop/domain/testing/community-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { advanceTime, renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

const ROUTE = { tab: 'Feed', screen: 'Composer' } as const;

async function renderComposer(text = 'Hello campus') {
  const documents = { clubs: [buildClub({ adminIds: ['member'] })], events: [buildEvent()] };
  const services = createTestServices({ documents });
  await renderApp(services, ROUTE);
  fireEvent.changeText(screen.getByLabelText('Post text'), text);
  return services;
}

describe('publishing', () => {
  it('posts the text as the chosen club, with the photo and the event', async () => {
    const { functions } = await renderComposer();
    await pressButton('Jazz Society', 'radio');
    await pressButton('Add photo');
    await pressButton('Link an event');
    await pressButton(/^Jazz Under the Oaks/);
    await pressButton('Post');
    expect(functions.getRequests(createPostContract)).toMatchObject([
      {
        text: 'Hello campus',
        clubId: 'club-1',
        imageUrl: 'https://media.example/image',
        eventId: 'event-1',
      },
    ]);
  });

  it('posts once for a double tap', async () => {
    const { functions } = await renderComposer();
    const button = screen.getByRole('button', { name: 'Post' });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(0);
    expect(functions.getRequests(createPostContract)).toHaveLength(1);
  });

  it('starts the next post empty', async () => {
    const { functions } = await renderComposer();
    functions.setHandler(createPostContract, () => ({}));
    await pressButton('Post');
    await pressButton('New post');
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('');
  });

  it('keeps the text and shows the error after a failure', async () => {
    await renderComposer();
    await pressButton('Post');
    expect(screen.getByText(/can’t reach Quadhop/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Hello campus');
  });

  it('retries with the same post id', async () => {
    const { functions } = await renderComposer();
    await pressButton('Post');
    await pressButton('Post');
    const [firstRequest, secondRequest] = functions.getRequests(createPostContract);
    expect(secondRequest.postId).toBe(firstRequest.postId);
  });

  it('takes a new post id once an earlier version proves to be published', async () => {
    const { functions } = await renderComposer();
    functions.setHandler(createPostContract, () => {
      throw new AppError('postAlreadyPublished', 'test refusal');
    });
    await pressButton('Post');
    await pressButton('Post');
    const [firstRequest, secondRequest] = functions.getRequests(createPostContract);
    expect(secondRequest.postId).not.toBe(firstRequest.postId);
  });
});

describe('Post is disabled', () => {
  it('without content', async () => {
    await renderComposer('  ');
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  });

  it('one character past the limit, with the reason', async () => {
    await renderComposer('a'.repeat(MAX_POST_LENGTH + 1));
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
    expect(screen.getByText('Remove 1 character to post.')).toBeOnTheScreen();
  });

  it('offline, with the reason', async () => {
    const services = await renderComposer();
    await act(async () => services.setOnline(false));
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
    expect(screen.getByText('Your draft is saved. Reconnect to post.')).toBeOnTheScreen();
  });

  it('after a failed upload, until its retry succeeds', async () => {
    const { mediaStore } = await renderComposer();
    jest.mocked(mediaStore.upload).mockRejectedValueOnce(new AppError('unreachable', 'test'));
    await pressButton('Add photo');
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
    await pressButton('Retry upload');
    expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled();
  });
});

describe('the draft', () => {
  it('survives a restart', async () => {
    const services = await renderComposer();
    screen.unmount();
    await renderApp(services, ROUTE);
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Hello campus');
  });

  it('deletes its uploaded photo when it is discarded', async () => {
    const { mediaStore } = await renderComposer();
    await pressButton('Add photo');
    await pressButton('Discard draft');
    await pressButton('Discard');
    expect(mediaStore.remove).toHaveBeenCalledWith('https://media.example/image');
  });
});

it('offers to clear an event search that has no match', async () => {
  await renderComposer();
  await pressButton('Link an event');
  fireEvent.changeText(screen.getByLabelText('Search events'), 'chess');
  await pressButton('Clear search');
  expect(screen.getByRole('button', { name: /^Jazz Under the Oaks/ })).toBeOnTheScreen();
});
