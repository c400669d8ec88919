import { readFile } from 'node:fs/promises';

import { getRealDataPath } from '@quadhop/backend/src/testing/real-data';
import { createSongSearch } from '@quadhop/frontend/services/hosting/song-search';
import { expect, it, vi } from 'vitest';

it('reads every song of a captured iTunes response', async () => {
  const body = await readFile(getRealDataPath('songs/itunes-search-songs.json'), 'utf8');
  vi.stubGlobal('fetch', async () => new Response(body));

  const songs = await createSongSearch().search('the boxer');

  expect(songs).toHaveLength(5);
  expect(songs[0]).toEqual({
    catalogId: '324127939',
    title: 'The Boxer',
    artist: 'Simon & Garfunkel',
    url: 'https://music.apple.com/us/album/the-boxer/324127933?i=324127939&uo=4',
  });
});
