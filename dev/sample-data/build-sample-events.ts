import type { CampusEvent, Song } from '@quadhop/domain/events/event';
import { buildEvent } from '@quadhop/domain/testing/builders';
import { addDays, getInstant, getLocalDate } from '@quadhop/domain/time/campus-time';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';
import type { Venue } from '@quadhop/domain/venues/venue';

import { getDevServerUrl, getSharePageUrl } from '../addresses';
import type { FlyerName } from './flyers/flyers';
import { FLYER_WIDTHS, getFlyerPath } from './flyers/render-flyer';
import { LATER_EVENTS } from './later-events';
import { NEAR_EVENTS } from './near-events';
import type { SampleEvent, SampleStart } from './sample-event';
import { OTHER_MEMBERS } from './seed-members';

const START_STEP_MS = 15 * MINUTE_MS;
const EVENT_AGE_MS = 7 * DAY_MS;

export interface BuiltSampleEvent {
  sample: SampleEvent;
  event: CampusEvent;
}

function getSlug(text: string): string {
  return text.toLowerCase().split(/\W+/).slice(0, 6).join('-');
}

function getStartAt(start: SampleStart, now: Date): Date {
  if ('dayOffset' in start) {
    return getInstant(addDays(getLocalDate(now), start.dayOffset), start.hour * 60);
  }
  const startMs = now.getTime() + start.minuteOffset * MINUTE_MS;
  return new Date(Math.round(startMs / START_STEP_MS) * START_STEP_MS);
}

function buildSong({ title, artist }: Pick<Song, 'title' | 'artist'>): Song {
  const query = new URLSearchParams({ term: `${title} ${artist}` });
  const url = `https://music.apple.com/us/search?${query}`;
  return { catalogId: getSlug(title), title, artist, url };
}

function getFlyerUrl(name: FlyerName | undefined, width: number, host: string): string | null {
  return name ? getDevServerUrl(host) + getFlyerPath(name, width) : null;
}

/** Returns the sample events, dated relative to `now`, with links on `publicHost`. */
export function buildSampleEvents(
  venues: Venue[],
  now: Date,
  publicHost: string,
): BuiltSampleEvent[] {
  return [...NEAR_EVENTS, ...LATER_EVENTS].map((sample, index) => {
    const venue = venues.find(({ id }) => id === sample.venueId);
    if (!venue) throw new Error(`venueId ${sample.venueId} of "${sample.title}" is not a venue`);
    const startAt = getStartAt(sample.start, now);
    const shareSlug = getSlug(sample.title);
    const event = buildEvent({
      id: sample.id ?? `sample-${shareSlug}`,
      title: sample.title,
      vibe: sample.vibe,
      startAt,
      endAt: addMilliseconds(startAt, sample.durationHours * HOUR_MS),
      venueId: venue.id,
      venueText: venue.name,
      lat: venue.lat,
      lng: venue.lng,
      description: sample.description,
      flyerUrl: getFlyerUrl(sample.flyer, FLYER_WIDTHS.full, publicHost),
      flyerThumbnailUrl: getFlyerUrl(sample.flyer, FLYER_WIDTHS.thumbnail, publicHost),
      song: sample.song ? buildSong(sample.song) : null,
      hostId: sample.hostId ?? OTHER_MEMBERS[index % OTHER_MEMBERS.length]?.uid,
      coHostIds: sample.coHostIds ?? [],
      clubId: sample.clubId ?? null,
      capacity: sample.capacity ?? null,
      rsvpCount: sample.rsvpCount,
      sourceUrl: `${getSharePageUrl(publicHost)}/${shareSlug}`,
      shareSlug,
      createdAt: addMilliseconds(now, -EVENT_AGE_MS),
    });
    return { sample, event };
  });
}
