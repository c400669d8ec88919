import { expect, it } from 'vitest';

import { buildEvent, TEST_NOW } from '../testing/builders';
import { getEventListItems, groupEventsByDay } from './event-list';

const EXHIBITION = buildEvent({
  id: 'exhibition',
  isAllDay: true,
  startAt: new Date('2027-01-15T00:00:00-08:00'),
});
const CONCERT = buildEvent({ id: 'concert' });

it('starts a new day at campus midnight', () => {
  const events = [
    buildEvent({ startAt: new Date('2027-01-15T23:59:59-08:00') }),
    buildEvent({ startAt: new Date('2027-01-16T00:00:00-08:00') }),
  ];
  expect(groupEventsByDay(events, TEST_NOW).map(({ date }) => date)).toEqual([
    '2027-01-15',
    '2027-01-16',
  ]);
});

it('lists an event that started yesterday under today', () => {
  const events = [buildEvent({ startAt: new Date('2027-01-14T23:00:00-08:00') })];
  expect(groupEventsByDay(events, TEST_NOW)[0].date).toBe('2027-01-15');
});

it('collapses all-day events into one row', () => {
  const items = getEventListItems(groupEventsByDay([EXHIBITION, CONCERT], TEST_NOW), () => false);
  expect(items.map(({ key }) => key)).toEqual(['day:2027-01-15', 'allDay:2027-01-15', 'concert']);
});

it('lists all-day events under their expanded row', () => {
  const items = getEventListItems(groupEventsByDay([EXHIBITION, CONCERT], TEST_NOW), () => true);
  expect(items.map(({ key }) => key).slice(1)).toEqual([
    'allDay:2027-01-15',
    'exhibition',
    'concert',
  ]);
});
