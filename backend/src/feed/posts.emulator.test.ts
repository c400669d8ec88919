import type { RequestInput } from '@quadhop/domain/contract';
import { createPostContract } from '@quadhop/domain/feed/contracts';
import { MAX_POST_LENGTH } from '@quadhop/domain/feed/post';
import { buildEvent } from '@quadhop/domain/testing/builders';
import { buildClub, buildPost } from '@quadhop/domain/testing/community-builders';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  readField,
  stubHostingEnvironment,
  uploadTestImage,
} from '../events/testing/hosting-fixtures';
import type { MemberContext } from '../platform/context';
import { createTestContext, createTestMember, storeDocument } from '../testing/emulator-project';
import { createPost, POST_LIMIT } from './create-post';
import { deletePost } from './delete-post';

let author: MemberContext;

beforeEach(async () => {
  stubHostingEnvironment();
  author = await createTestMember(createTestContext(), { id: 'author' });
});

function buildRequest(overrides: Partial<RequestInput<typeof createPostContract>> = {}) {
  const { id, text } = buildPost();
  return createPostContract.requestSchema.parse({ postId: id, text, ...overrides });
}

describe('the createPost request', () => {
  it('refuses a post with no text, image or event', () => {
    expect(() => buildRequest({ text: ' \n' })).toThrow('all empty');
  });

  it('refuses text past the maximum length', () => {
    expect(() => buildRequest({ text: 'a'.repeat(MAX_POST_LENGTH + 1) })).toThrow('too_big');
  });
});

describe('createPost', () => {
  it('stores one post for two simultaneous calls', async () => {
    await Promise.all([createPost(buildRequest(), author), createPost(buildRequest(), author)]);
    expect(await readField(author, 'posts', 'authorId')).toEqual(['author']);
  });

  it('posts as a club that the caller administers', async () => {
    await storeDocument(author, 'clubs', buildClub({ adminIds: ['author'] }));
    await createPost(buildRequest({ clubId: 'club-1' }), author);
    expect(await readField(author, 'posts', 'clubId')).toEqual(['club-1']);
  });

  it('refuses a club that the caller does not administer', async () => {
    await storeDocument(author, 'clubs', buildClub());
    await expect(createPost(buildRequest({ clubId: 'club-1' }), author)).rejects.toMatchObject({
      code: 'notClubAdmin',
    });
  });

  it('refuses a link to a hidden event', async () => {
    await storeDocument(author, 'events', buildEvent({ status: 'hidden' }));
    await expect(createPost(buildRequest({ eventId: 'event-1' }), author)).rejects.toMatchObject({
      code: 'eventNotFound',
    });
  });

  it('refuses the id of another member’s post', async () => {
    await storeDocument(author, 'posts', buildPost({ authorId: 'other' }));
    await expect(createPost(buildRequest(), author)).rejects.toMatchObject({
      code: 'notPostAuthor',
    });
  });

  it('refuses other content under the id of a published post', async () => {
    await createPost(buildRequest(), author);
    await expect(createPost(buildRequest({ text: 'Edited' }), author)).rejects.toMatchObject({
      code: 'postAlreadyPublished',
    });
  });

  it('leaves a hidden post hidden when its author sends it again', async () => {
    await storeDocument(author, 'posts', buildPost({ status: 'hidden' }));
    await createPost(buildRequest(), author);
    expect(await readField(author, 'posts', 'status')).toEqual(['hidden']);
  });

  it('attaches the uploaded image to the post', async () => {
    await createPost(buildRequest({ imageUrl: await uploadTestImage(author) }), author);
    expect(await readField(author, 'media', 'parentPath')).toEqual(['posts/post-1']);
  });

  it('refuses an image that another member uploaded', async () => {
    const imageUrl = await uploadTestImage(await createTestMember(author, { id: 'other' }));
    await expect(createPost(buildRequest({ imageUrl }), author)).rejects.toMatchObject({
      code: 'imageUnavailable',
    });
  });

  it('refuses a post past the rate limit', async () => {
    for (let index = 0; index < POST_LIMIT.maxCount; index += 1) {
      await createPost(buildRequest({ postId: `earlier-${index}` }), author);
    }
    await expect(createPost(buildRequest(), author)).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

describe('deletePost', () => {
  it('removes the post and its image', async () => {
    await createPost(buildRequest({ imageUrl: await uploadTestImage(author) }), author);
    await deletePost({ postId: 'post-1' }, author);
    expect(await readField(author, 'posts', 'text')).toEqual([]);
    expect(await readField(author, 'media', 'parentPath')).toEqual([]);
  });

  it('succeeds when the post is already deleted', async () => {
    await expect(deletePost({ postId: 'post-1' }, author)).resolves.toEqual({});
  });

  it('refuses another member’s post', async () => {
    await storeDocument(author, 'posts', buildPost({ authorId: 'other' }));
    await expect(deletePost({ postId: 'post-1' }, author)).rejects.toMatchObject({
      code: 'notPostAuthor',
    });
  });
});
