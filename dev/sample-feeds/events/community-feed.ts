import { CAMPUS } from '@quadhop/domain/campus';
import type { LocalDate } from '@quadhop/domain/time/campus-time';
import { Router } from 'express';

import type { SampleFeed } from '../../server/sample-feed';
import { formatCampusDateTime, getFeedDate, getListingDates } from './sample-dates';
import { getSourcePageUrl, sendSourcePage, SOURCE_PAGE_PATH } from './source-page';
import { SHARED_LISTING } from './university-listings';

const SERIES_START_DATE = '2026-01-01';
/** RFC 5545 folds lines at 75 octets. */
const FOLDED_LINE_PATTERN = /(.{60})(?=.)/g;

interface CommunityListing {
  uid: string;
  title: string;
  date: LocalDate;
  hours: [start: number, end: number];
  location: string;
  description: string;
  otherLines: string[];
}

/** Invented events of the town. Each repeats, so the calendar never runs out. */
const SERIES: Omit<CommunityListing, 'date'>[] = [
  {
    uid: 'farmers-market',
    title: 'California Avenue Farmers’ Market',
    hours: [9, 13],
    location: 'California Avenue, Palo Alto, 94306',
    description: 'Eighty stalls of fruit, flowers and dumplings, a short walk from Caltrain.',
    otherLines: ['RRULE:FREQ=WEEKLY;BYDAY=SU', 'GEO:37.4262;-122.1445'],
  },
  {
    uid: 'baylands-run',
    title: 'Baylands Community 5K',
    hours: [8, 9.5],
    location: 'Byxbee Park, 2375 Embarcadero Rd, Palo Alto, CA 94303',
    description: 'Flat, free and timed. Walkers and strollers start at the back.',
    otherLines: ['RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=SA', 'GEO:37.4502;-122.1066'],
  },
  {
    uid: 'open-mic',
    title: 'Open Mic at Lytton Plaza',
    hours: [18.5, 21],
    location: 'Lytton Plaza, 202 University Ave, Palo Alto, CA 94301',
    description: '<p>Two songs or eight minutes each.</p><p>Sign up at the stage from 6.</p>',
    otherLines: ['RRULE:FREQ=WEEKLY;BYDAY=TH', 'GEO:37.4445;-122.1622'],
  },
  {
    uid: 'repair-cafe',
    title: 'Repair Café',
    hours: [11, 15],
    location: 'Community workshop, Homer Avenue',
    description: 'Bring a broken lamp, bike or jacket, and fix it with a volunteer.',
    otherLines: ['RRULE:FREQ=MONTHLY;BYDAY=3SU'],
  },
];

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&');
}

function formatDateLine(name: string, date: LocalDate, hour: number): string {
  const wallClockText = formatCampusDateTime(date, hour).slice(0, 19).replace(/[-:]/g, '');
  return `${name};TZID=${CAMPUS.timeZone}:${wallClockText}`;
}

function getEventLines(listing: CommunityListing, pageUrl: string): string[] {
  return [
    'BEGIN:VEVENT',
    `UID:${listing.uid}@community.example`,
    'DTSTAMP:20260101T000000Z',
    formatDateLine('DTSTART', listing.date, listing.hours[0]),
    formatDateLine('DTEND', listing.date, listing.hours[1]),
    `SUMMARY:${escapeText(listing.title)}`,
    `DESCRIPTION:${escapeText(listing.description)}`,
    `LOCATION:${escapeText(listing.location)}`,
    `URL:${pageUrl}/${listing.uid}`,
    ...listing.otherLines,
    'END:VEVENT',
  ];
}

function formatCalendar(firstDate: LocalDate, pageUrl: string): string {
  const listings = [
    ...SERIES.map((series) => ({ ...series, date: SERIES_START_DATE })),
    ...getListingDates(SHARED_LISTING, firstDate).map((date) => ({
      ...SHARED_LISTING,
      uid: `water-${date}`,
      title: `Public lecture: ${SHARED_LISTING.title}`,
      date,
      otherLines: [],
    })),
  ];
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Quadhop//Sample community calendar//EN',
    ...listings.flatMap((listing) => getEventLines(listing, pageUrl)),
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${line.replace(FOLDED_LINE_PATTERN, '$1\r\n ')}\r\n`).join('');
}

export const communityFeed: SampleFeed = {
  id: 'community-events',
  label: 'Palo Alto calendar (iCalendar)',
  createRouter: (isStale) =>
    Router()
      .get(SOURCE_PAGE_PATH, sendSourcePage)
      .get('/calendar.ics', (request, response) => {
        const calendar = formatCalendar(getFeedDate(isStale()), getSourcePageUrl(request));
        response.type('text/calendar').send(calendar);
      }),
};
