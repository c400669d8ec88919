import type { CampusEvent } from '@quadhop/domain/events/event';
import { getDistanceMeters } from '@quadhop/domain/geo/distance';

import { isNearCampus } from '../../venues/campus-area';
import { RecordError, type RecordContent } from '../feed';
import { removeMeetingDetails } from './meeting-details';
import { getComparableText, getPlainText, shortenText } from './plain-text';
import type { VenueMatcher } from './venue-matcher';

/** Two points of one building are at most this far apart. */
export const SAME_VENUE_RADIUS_METERS = 300;
/** Shown for an event that its source calls in person without saying where. */
export const UNLISTED_LOCATION_TEXT = 'Location not listed';

const MAX_VENUE_TEXT_LENGTH = 100;
/** A longer room is directions, which the source page gives. */
const MAX_ROOM_LENGTH = 40;

const ROOM_NUMBER_PATTERN = /^[A-Z]{0,2}\d[\w/-]{0,8}$/;
const URL_PATTERN = /https?:\/\/\S+/gi;
const ONLINE_WORD_PATTERN =
  /\b(?:zoom|online|virtual(?:ly)?|remote|webinar|webex|livestream|microsoft|teams|google meet)\b/;
const ONLINE_FILLER_PATTERN = new RegExp(
  String.raw`${ONLINE_WORD_PATTERN.source}|\b(?:via|on|only|event|meeting|call|link|join|see|description|register|for|the|to|be|provided|tb[ad])\b`,
  'g',
);
/** A street address with a house number, such as "559 Nathan Abbott Way". */
const STREET_ADDRESS_PATTERN =
  /^\d+ .*\b(?:way|st|street|ave|avenue|rd|road|dr|drive|blvd|boulevard|mall|walk|lane|ln|court|ct|real|broadway)\b/i;

export type EventLocation = Pick<CampusEvent, 'venueId' | 'venueText' | 'lat' | 'lng'>;

function getLocationLine(rawText: string): string {
  const line = getPlainText(rawText).replace(/\n+/g, ', ');
  return removeMeetingDetails(line)
    .replace(URL_PATTERN, '')
    .replace(/^[@ ,;]+|[ ,;:(]{1,10}$/g, '');
}

/** True for "Zoom", "Online event" and a bare link; false for "Room 104 and Zoom". */
function isOnlineLocation(rawLocation: string, locationLine: string): boolean {
  const text = getComparableText(locationLine);
  if (text === '') return /\w/.test(getPlainText(rawLocation));
  return ONLINE_WORD_PATTERN.test(text) && text.replace(ONLINE_FILLER_PATTERN, '').trim() === '';
}

/** "Encina Hall, 616 Jane Stanford Way, Stanford, CA" → "Encina Hall" */
function removePostalAddress(locationLine: string): string {
  // Outlook puts the address in parentheses.
  const segments = locationLine.replace(/ \((\d+ [^()]*\d{5}[^()]*)\)$/, ', $1').split(/ ?, /);
  const addressIndex = segments.findIndex((segment) => STREET_ADDRESS_PATTERN.test(segment));
  if (addressIndex < 0) return segments.join(', ').replace(/, \d{5}(?:-\d{4})?(?:, [^,]+)?$/, '');
  // An address that names no building keeps its street and city.
  return segments.slice(0, addressIndex === 0 ? 2 : addressIndex).join(', ');
}

/** Organizers often repeat one in the other: "Clark Center" and "Clark Center Auditorium". */
function joinNameAndRoom(name: string, room: string): string {
  if (room.length > MAX_ROOM_LENGTH || name.includes(room)) return name;
  if (room.includes(name)) return room;
  return `${name}, ${ROOM_NUMBER_PATTERN.test(room) ? `Room ${room}` : room}`;
}

function formatVenueText(locationLine: string, room: string): string {
  const text = joinNameAndRoom(removePostalAddress(locationLine), room);
  return shortenText(text, MAX_VENUE_TEXT_LENGTH) || UNLISTED_LOCATION_TEXT;
}

/** Returns where `record` takes place, or throws a `RecordError` when that is nowhere. */
export function getEventLocation(
  record: RecordContent,
  defaultVenue: string | undefined,
  findVenue: VenueMatcher,
): EventLocation {
  const ownLocationLine = getLocationLine(record.location);
  if (record.attendanceMode === 'online' || isOnlineLocation(record.location, ownLocationLine)) {
    throw new RecordError('onlineOnly', 'the event is online only, and has no venue');
  }
  const coordinates =
    record.coordinates && isNearCampus(record.coordinates) ? record.coordinates : null;
  const locationLine = ownLocationLine || (coordinates ? '' : (defaultVenue ?? ''));
  if (!locationLine && !coordinates && record.attendanceMode === 'unknown') {
    throw new RecordError('missingVenue', 'the record has no location, and no defaultVenue is set');
  }

  const room = getLocationLine(record.room);
  const venue = findVenue(`${locationLine} ${room}`);
  const isAtVenue =
    venue && (!coordinates || getDistanceMeters(venue, coordinates) <= SAME_VENUE_RADIUS_METERS);
  const position = coordinates ?? venue;
  return {
    venueId: isAtVenue ? venue.id : null,
    venueText: formatVenueText(locationLine, room),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
  };
}
