import { eventSchema } from '@quadhop/domain/events/event';
import { idSchema } from '@quadhop/domain/schemas';
import { describe, expect, test } from 'vitest';

import { buildLocalistItem, previewLocalist, TEST_VENUES } from '../testing/feed-builders';

const NO_GEO = { latitude: null, longitude: null };

function previewItem(...fields: Parameters<typeof buildLocalistItem>) {
  return previewLocalist([buildLocalistItem(...fields)]).events[0];
}

test('builds a complete event whose attendance is unknown', () => {
  const event = previewItem({ photo_url: 'https://calendar.example/1.jpg' }, { num_attending: 9 });

  expect(eventSchema.parse(event)).toMatchObject({
    id: idSchema.parse(event?.id),
    startAt: new Date('2027-01-20T12:00:00-08:00'),
    endAt: new Date('2027-01-20T13:00:00-08:00'),
    isEndTimeKnown: true,
    lat: 37.4315,
    flyerUrl: 'https://calendar.example/1.jpg',
    rsvpCount: null,
    sourceType: 'imported',
    sourceUrl: 'https://calendar.example/event/1',
    status: 'published',
  });
});

test('shortens a long title and description', () => {
  const event = previewItem({ title: 'word '.repeat(30), description_text: 'word '.repeat(500) });

  expect([event?.title, event?.description]).toEqual([
    `${'word '.repeat(15)}word…`,
    `${'word '.repeat(399)}word…`,
  ]);
});

test.each([{ title: 'CANCELED: Octopuses' }, { status: 'canceled' }])('cancels %j', (fields) => {
  expect(previewItem(fields)?.status).toBe('cancelled');
});

describe('times', () => {
  test.each([null, '2027-01-20T12:00:00-08:00', '2027-01-20T11:00:00-08:00'])(
    'treats the end %s as unknown, and an hour later for filtering',
    (end) => {
      expect(previewItem({}, { end })).toMatchObject({
        isEndTimeKnown: false,
        endAt: new Date('2027-01-20T13:00:00-08:00'),
      });
    },
  );

  test.each([null, '2027-01-20T23:59:00-08:00'])('spans the day when all day ends %s', (end) => {
    expect(
      previewItem({}, { start: '2027-01-20T00:00:00-08:00', end, all_day: true }),
    ).toMatchObject({
      isAllDay: true,
      startAt: new Date('2027-01-20T00:00:00-08:00'),
      endAt: new Date('2027-01-21T00:00:00-08:00'),
    });
  });

  test('keeps an event of exactly 24 hours whole', () => {
    const item = buildLocalistItem({}, { end: '2027-01-21T12:00:00-08:00' });

    expect(previewLocalist([item]).events).toHaveLength(1);
  });

  test('splits a longer event at each campus midnight', () => {
    const item = buildLocalistItem({}, { end: '2027-01-22T09:00:00-08:00' });

    const { events } = previewLocalist([item]);

    expect(events.map(({ startAt, endAt, isAllDay }) => [startAt, endAt, isAllDay])).toEqual([
      [new Date('2027-01-20T12:00:00-08:00'), new Date('2027-01-21T00:00:00-08:00'), false],
      [new Date('2027-01-21T00:00:00-08:00'), new Date('2027-01-22T00:00:00-08:00'), true],
      [new Date('2027-01-22T00:00:00-08:00'), new Date('2027-01-22T09:00:00-08:00'), false],
    ]);
  });

  test('gives a year-long event only the days inside the window', () => {
    const times = { start: '2026-09-01T09:00:00-07:00', end: '2027-09-01T17:00:00-07:00' };

    expect(previewLocalist([buildLocalistItem({}, times)], { dayCount: 3 }).events).toHaveLength(4);
  });
});

describe('location', () => {
  const { id, lat, lng } = TEST_VENUES[1] ?? {};

  test.each([
    ['its name', 'Tresidder Memorial Union', NO_GEO],
    ['its id', 'Meet at Tresidder Union!', NO_GEO],
    ['its name after a geocode abroad', 'Tresidder Union', { latitude: '22.7', longitude: '75.9' }],
  ])('matches a venue by %s', (_case, name, geo) => {
    expect(previewItem({ location_name: name, geo })).toMatchObject({ venueId: id, lat, lng });
  });

  test('leaves the coordinates of an unknown venue null', () => {
    expect(previewItem({ location_name: 'Evergreen Library', geo: NO_GEO })).toMatchObject({
      venueId: null,
      venueText: 'Evergreen Library',
      lat: null,
      lng: null,
    });
  });

  test('does not match a venue of the same name in another part of town', () => {
    const geo = { latitude: '37.48', longitude: '-122.2' };

    expect(previewItem({ location_name: 'Green Library', geo })).toMatchObject({
      venueId: null,
      lat: 37.48,
    });
  });

  test.each([
    ['S360', 'Clark Center, Room S360'],
    ['Auditorium', 'Clark Center, Auditorium'],
    ['Clark Center Auditorium', 'Clark Center Auditorium'],
    ['Third floor. Visitors, please call ahead for the elevator.', 'Clark Center'],
  ])('shows the room %j as %j', (room, expectedText) => {
    expect(previewItem({ room_number: room })?.venueText).toBe(expectedText);
  });

  test('says so when an in-person event names no location', () => {
    expect(previewItem({ location_name: '', geo: null })?.venueText).toBe('Location not listed');
  });
});

describe('rejections', () => {
  test.each([
    ['onlineOnly', { experience: 'virtual' }, {}],
    ['private', { private: true }, {}],
    ['missingTitle', { title: ' <br> ' }, {}],
    ['missingSourceUrl', { localist_url: null }, {}],
    ['missingSourceUrl', { localist_url: 'javascript:alert(1)' }, {}],
    ['missingSourceUrl', { localist_url: 'https://zoom.us/j/5550100' }, {}],
    ['outsideWindow', {}, { start: '2027-01-14T12:00:00-08:00', end: null }],
    ['outsideWindow', {}, { start: '2027-03-14T12:00:00-07:00', end: null }],
    ['invalidRecord', {}, { start: 'soon' }],
    ['invalidRecord', { event_instances: [] }, {}],
  ])('gives %s for %j %j', (reason, eventFields, instanceFields) => {
    expect(previewLocalist([buildLocalistItem(eventFields, instanceFields)])).toMatchObject({
      events: [],
      rejected: [{ reason }],
    });
  });

  test('uses the fallback URL for a record without one', () => {
    const fallbackUrl = 'https://calendar.example/';

    const { events } = previewLocalist([buildLocalistItem({ localist_url: '' })], { fallbackUrl });

    expect(events[0]?.sourceUrl).toBe(fallbackUrl);
  });

  test('continues after a bad record', () => {
    expect(previewLocalist([null, 'text', buildLocalistItem()]).events).toHaveLength(1);
  });

  test('keeps the published one of two listings of an event', () => {
    const items = [buildLocalistItem({ status: 'canceled' }), buildLocalistItem({}, { id: 2 })];

    expect(previewLocalist(items)).toMatchObject({
      events: [{ status: 'published' }],
      rejected: [{ reason: 'duplicate' }],
    });
  });

  test('keeps two events that differ only in their room', () => {
    const items = [buildLocalistItem(), buildLocalistItem({ room_number: '2' }, { id: 2 })];

    expect(previewLocalist(items).events).toHaveLength(2);
  });
});
