import type { LocalDate } from '@quadhop/domain/time/campus-time';
import { Router } from 'express';

import type { SampleFeed } from '../../server/sample-feed';
import { getLocalistPage } from './localist-page';
import { formatCampusDateTime, getFeedDate, getListingDates } from './sample-dates';
import { getSourcePageUrl, sendSourcePage, SOURCE_PAGE_PATH } from './source-page';
import { UNIVERSITY_LISTINGS, type UniversityListing } from './university-listings';

function buildItem(
  listing: UniversityListing,
  eventId: number,
  date: LocalDate,
  pageUrl: string,
): object {
  const [startHour, endHour] = listing.hours;
  const instance = {
    id: Number(`${eventId}${date.replaceAll('-', '')}`),
    event_id: eventId,
    start: formatCampusDateTime(date, startHour ?? 0),
    end: endHour === undefined ? null : formatCampusDateTime(date, endHour),
    all_day: startHour === undefined,
    num_attending: 0,
  };
  return {
    event: {
      id: eventId,
      title: listing.title,
      description_text: listing.description,
      location_name: listing.location ?? '',
      room_number: listing.room ?? null,
      experience: listing.location === null ? 'virtual' : 'inperson',
      status: 'live',
      geo: {
        latitude: listing.geo?.[0].toString() ?? null,
        longitude: listing.geo?.[1].toString() ?? null,
      },
      filters: { event_types: [{ name: listing.type }] },
      event_instances: [{ event_instance: instance }],
      localist_url: `${pageUrl}/${eventId}`,
      photo_url: null,
    },
  };
}

export const universityFeed: SampleFeed = {
  id: 'university-events',
  label: 'University calendar (Localist)',
  createRouter: (isStale) =>
    Router()
      .get(SOURCE_PAGE_PATH, sendSourcePage)
      .get('/api/2/events', (request, response) => {
        const items = UNIVERSITY_LISTINGS.flatMap((listing, index) =>
          getListingDates(listing, getFeedDate(isStale())).map((date) =>
            buildItem(listing, index + 1, date, getSourcePageUrl(request)),
          ),
        );
        response.json(getLocalistPage(items, request.query));
      }),
};
