import { AppError } from '@quadhop/domain/errors/app-error';
import type { Song } from '@quadhop/domain/events/event';
import type { SongSearch } from '@quadhop/frontend/services/hosting/hosting-services';

const TITLES_BY_ARTIST = {
  'The Dave Brubeck Quartet': ['Take Five', 'Blue Rondo à la Turk'],
  'Miles Davis': ['So What', 'Blue in Green'],
  'Earth, Wind & Fire': ['September', 'Shining Star'],
  'Daft Punk': ['Get Lucky', 'One More Time'],
  'Dua Lipa': ['Levitating', 'Dance the Night'],
  'Stevie Wonder': ['Superstition', 'Sir Duke'],
  'Fleetwood Mac': ['Dreams', 'Everywhere'],
  'David Bowie': ['Starman', 'Let’s Dance'],
  'Nina Simone': ['Feeling Good'],
  'Simon & Garfunkel': ['The Boxer'],
  'Taylor Swift': ['Cruel Summer', 'Shake It Off'],
  Beyoncé: ['Love On Top'],
  Coldplay: ['A Sky Full of Stars'],
  Free: ['All Right Now'],
  ABBA: ['Dancing Queen'],
};

const SONGS: Song[] = Object.entries(TITLES_BY_ARTIST).flatMap(([artist, titles], artistIndex) =>
  titles.map((title, titleIndex) => ({
    catalogId: `sample-${artistIndex}-${titleIndex}`,
    title,
    artist,
    url: `https://music.apple.com/us/search?term=${encodeURIComponent(`${title} ${artist}`)}`,
  })),
);

export const fakeSongSearch: SongSearch = {
  async search(query) {
    // Only a browser defines `onLine`.
    if (navigator.onLine === false)
      throw new AppError('songSearchFailed', 'the browser is offline');
    const words = query.toLowerCase().split(/\s+/);
    return SONGS.filter(({ title, artist }) =>
      words.every((word) => `${title} ${artist}`.toLowerCase().includes(word)),
    );
  },
};
