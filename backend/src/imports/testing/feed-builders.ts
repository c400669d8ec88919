import { buildVenue, TEST_NOW } from '@quadhop/domain/testing/builders';

import { previewEvents, type EventPreview, type PreviewOptions } from '../preview-events';

export const TEST_VENUES = [
  buildVenue(),
  buildVenue({
    id: 'tresidder-union',
    name: 'Tresidder Memorial Union',
    lat: 37.4242,
    lng: -122.171,
  }),
];

type Fields = Record<string, unknown>;

/** Builds one item of a Localist page. By default it runs 12:00–1:00 PM on January 20, 2027. */
export function buildLocalistItem(eventFields: Fields = {}, instanceFields: Fields = {}): object {
  const instance = {
    id: 1,
    start: '2027-01-20T12:00:00-08:00',
    end: '2027-01-20T13:00:00-08:00',
    all_day: false,
    ...instanceFields,
  };
  return {
    event: {
      title: 'How Octopuses Taste with Their Arms',
      description_text: '',
      location_name: 'Clark Center',
      experience: 'inperson',
      geo: { latitude: '37.4315', longitude: '-122.1746' },
      localist_url: 'https://calendar.example/event/1',
      event_instances: [{ event_instance: instance }],
      ...eventFields,
    },
  };
}

export function formatLocalistPage(items: unknown[], page: Fields = {}): string {
  return JSON.stringify({ events: items, page: { next_page: null, ...page } });
}

/**
 * Builds a VEVENT. A key may carry parameters, and replaces the default of its name; null removes
 * it. By default the event is the one that `buildLocalistItem` builds.
 */
export function buildVevent(properties: Record<string, string | null> = {}): string {
  const defaults = {
    UID: 'event-1',
    DTSTART: '20270120T200000Z',
    DURATION: 'PT1H',
    SUMMARY: 'How Octopuses Taste with Their Arms',
    LOCATION: 'Clark Center',
    URL: 'https://other.example/event/1',
  };
  const givenNames = Object.keys(properties).map((key) => key.split(';')[0]);
  const lines = [
    ...Object.entries(defaults).filter(([name]) => !givenNames.includes(name)),
    ...Object.entries(properties).filter(([, value]) => value !== null),
  ].map(([key, value]) => `${key}:${value}`);
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

export function formatCalendar(components: string[]): string {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components, 'END:VCALENDAR', ''].join('\r\n');
}

const PREVIEW_DEFAULTS = { now: TEST_NOW, venues: TEST_VENUES };

export function previewLocalist(items: unknown[], options?: Partial<PreviewOptions>): EventPreview {
  const bytes = Buffer.from(formatLocalistPage(items));
  return previewEvents(bytes, { ...PREVIEW_DEFAULTS, format: 'localist', ...options });
}

export function previewIcal(
  calendar: string[] | Buffer,
  options?: Partial<PreviewOptions>,
): EventPreview {
  const bytes = Array.isArray(calendar) ? Buffer.from(formatCalendar(calendar)) : calendar;
  return previewEvents(bytes, { ...PREVIEW_DEFAULTS, format: 'ical', ...options });
}
