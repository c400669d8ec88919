import type { Song, Vibe } from '@quadhop/domain/events/event';

import type { FlyerName } from './flyers/flyers';

/** Minutes from the time of seeding, or a campus hour on the day `dayOffset` days from today. */
export type SampleStart = { minuteOffset: number } | { dayOffset: number; hour: number };

export interface SampleEvent {
  /** By default, derived from the title. */
  id?: string;
  title: string;
  vibe: Vibe;
  venueId: string;
  start: SampleStart;
  durationHours: number;
  description: string;
  rsvpCount: number;
  capacity?: number;
  checkedInCount?: number;
  /** By default, one of the members who are not test logins. */
  hostId?: string;
  coHostIds?: string[];
  /** Test logins who hold one of the `rsvpCount` passes. */
  guestIds?: string[];
  clubId?: string;
  flyer?: FlyerName;
  song?: Pick<Song, 'title' | 'artist'>;
}
