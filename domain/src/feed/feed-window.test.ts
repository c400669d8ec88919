import { describe, expect, it } from 'vitest';

import { TEST_NOW } from '../testing/builders';
import { buildPost } from '../testing/community-builders';
import { addMilliseconds } from '../time/durations';
import { selectFeedPosts } from './feed-window';

const FEED_WINDOW = { endAt: TEST_NOW, postCount: 2 };

function buildPostAt(offsetMs: number, authorId = 'author') {
  const createdAt = addMilliseconds(TEST_NOW, offsetMs);
  return buildPost({ id: String(offsetMs), authorId, createdAt });
}

describe('selectFeedPosts', () => {
  it('shows the newest posts of the window first', () => {
    const posts = [buildPostAt(-2), buildPostAt(0), buildPostAt(-1)];
    const { shownPosts } = selectFeedPosts(posts, FEED_WINDOW, []);
    expect(shownPosts).toMatchObject([{ id: '0' }, { id: '-1' }]);
  });

  it('holds back a post 1 ms after the window', () => {
    expect(selectFeedPosts([buildPostAt(1)], FEED_WINDOW, [])).toMatchObject({
      shownPosts: [],
      newPosts: [{ id: '1' }],
    });
  });

  it('shows a post that two queries returned once', () => {
    const { shownPosts } = selectFeedPosts([buildPostAt(0), buildPostAt(0)], FEED_WINDOW, []);
    expect(shownPosts).toHaveLength(1);
  });

  it('omits the posts of a blocked member', () => {
    const posts = [buildPostAt(1, 'blocked'), buildPostAt(0, 'blocked')];
    expect(selectFeedPosts(posts, FEED_WINDOW, ['blocked'])).toMatchObject({
      shownPosts: [],
      newPosts: [],
    });
  });

  it('offers older posts when a blocked member fills the window', () => {
    const posts = [buildPostAt(0, 'blocked'), buildPostAt(-1, 'blocked')];
    expect(selectFeedPosts(posts, FEED_WINDOW, ['blocked']).hasOlderPosts).toBe(true);
  });
});
