import type { eventSourceSchema } from '@quadhop/backend/src/imports/event-source';
import type * as z from 'zod';

import type { SampleFeed, SampleFeedGroup } from '../../server/sample-feed';
import { capturedFeed } from './captured-feed';
import { communityFeed } from './community-feed';
import { libraryHoursFeed } from './library-hours-feed';
import { universityFeed } from './university-feed';

type SourceConfig = z.input<typeof eventSourceSchema>;

const LIVE_SOURCES: SourceConfig[] = [
  {
    id: 'stanford',
    name: 'Stanford',
    format: 'localist',
    url: 'https://events.stanford.edu/api/2/events',
  },
  {
    id: 'barron-park',
    name: 'Barron Park',
    format: 'ical',
    url: 'https://bpapaloalto.org/events/?ical=1',
  },
];

/** `USE_CAPTURED_EVENTS=1` puts the records in `REAL_DATA_DIRECTORY` in place of invented ones. */
const localistFeed: SampleFeed = process.env.USE_CAPTURED_EVENTS ? capturedFeed : universityFeed;

function getSampleSources(feedsUrl: string): SourceConfig[] {
  return [
    {
      id: 'stanford',
      name: 'Stanford',
      format: 'localist',
      url: `${feedsUrl}/${localistFeed.id}/api/2/events`,
      pageIntervalMs: 0,
    },
    {
      id: 'palo-alto',
      name: 'Palo Alto',
      format: 'ical',
      url: `${feedsUrl}/${communityFeed.id}/calendar.ics`,
    },
  ];
}

export const eventFeeds: SampleFeedGroup = {
  feeds: [localistFeed, communityFeed, libraryHoursFeed],
  getEnvironment: (feedsUrl) => ({
    EVENT_SOURCES: JSON.stringify(getSampleSources(feedsUrl)),
    LIBRARY_HOURS_URL: `${feedsUrl}/${libraryHoursFeed.id}/libraries.json`,
  }),
  liveEnvironment: {
    EVENT_SOURCES: JSON.stringify(LIVE_SOURCES),
    // The service's robots.txt disallows crawlers, so a developer sets this only with permission.
    LIBRARY_HOURS_URL: '',
  },
};
