import { createSongSearch } from '@quadhop/frontend/services/hosting/song-search';
import { expect, it, vi } from 'vitest';

const TRACK = {
  trackId: 1,
  trackName: 'Song',
  artistName: 'Artist',
  trackViewUrl: 'https://music.apple.com/us/song/1',
};

function stubResponse(response: Response) {
  const fetchMock = vi.fn(async (_url: string) => response);
  vi.stubGlobal('fetch', fetchMock);
  return fetchMock;
}

it('keeps the query inside the term parameter', async () => {
  const fetchMock = stubResponse(Response.json({ results: [] }));
  await createSongSearch().search('r&b #1?limit=200');
  expect(new URL(fetchMock.mock.lastCall?.[0] ?? '').searchParams.get('term')).toBe(
    'r&b #1?limit=200',
  );
});

it('skips a malformed result and a link outside Apple Music', async () => {
  stubResponse(
    Response.json({ results: [{}, { ...TRACK, trackViewUrl: 'https://example.com/' }, TRACK] }),
  );
  expect(await createSongSearch().search('song')).toMatchObject([{ url: TRACK.trackViewUrl }]);
});

it.each([
  ['a refusal', new Response('', { status: 403 })],
  ['a body that is not JSON', new Response('<html>')],
])('rejects with songSearchFailed for %s', async (_, response) => {
  stubResponse(response);
  await expect(createSongSearch().search('song')).rejects.toMatchObject({
    code: 'songSearchFailed',
  });
});
