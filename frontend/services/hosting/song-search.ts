import { AppError } from '@quadhop/domain/errors/app-error';
import type { Song } from '@quadhop/domain/events/event';
import { appleMusicSongSchema } from '@quadhop/domain/hosting/event-details';
import * as z from 'zod';

import type { SongSearch } from './hosting-services';

const ITUNES_SEARCH_URL = 'https://itunes.apple.com/search';
const MAX_RESULT_COUNT = 20;
const REQUEST_TIMEOUT_MS = 10_000;

const responseSchema = z.object({ results: z.array(z.unknown()) });

const trackSchema = z
  .object({
    trackId: z.number(),
    trackName: z.string(),
    artistName: z.string(),
    trackViewUrl: z.string(),
  })
  .transform((track) => ({
    catalogId: String(track.trackId),
    title: track.trackName,
    artist: track.artistName,
    url: track.trackViewUrl,
  }))
  .pipe(appleMusicSongSchema);

async function fetchSongs(url: string): Promise<Song[]> {
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  const { results } = responseSchema.parse(await response.json());
  return results.flatMap((result) => trackSchema.safeParse(result).data ?? []);
}

/** Searches Apple's iTunes Search API, which needs no key. A malformed result is skipped. */
export function createSongSearch(): SongSearch {
  return {
    search(query) {
      const parameters = new URLSearchParams({
        term: query,
        media: 'music',
        entity: 'song',
        country: 'US',
        limit: String(MAX_RESULT_COUNT),
      });
      return fetchSongs(`${ITUNES_SEARCH_URL}?${parameters}`).catch((error: unknown) => {
        throw new AppError('songSearchFailed', `the song search failed: ${String(error)}`);
      });
    },
  };
}
