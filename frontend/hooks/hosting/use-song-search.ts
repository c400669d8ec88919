import type { Song } from '@quadhop/domain/events/event';
import { useCallback } from 'react';

import { useServices } from '../use-services';
import { useRequest, type Request } from './use-request';

/** Apple allows about 20 searches a minute, so a search waits for a pause in typing. */
export const SONG_SEARCH_DEBOUNCE_MS = 400;

export function useSongSearch(query: string): Request<Song[]> {
  const { songSearch } = useServices();
  return useRequest(
    useCallback(() => songSearch.search(query), [songSearch, query]),
    SONG_SEARCH_DEBOUNCE_MS,
  );
}
