import { CAMPUS } from '@quadhop/domain/campus';

import { parseEventLines } from './parse-lines';

/** `node-ical` maps a VTIMEZONE to an IANA zone only when it has this Outlook name. */
const CUSTOM_TZID = 'Customized Time Zone';
/** Names that only their VTIMEZONE explains. `node-ical` would guess a zone for them, or throw. */
const CUSTOM_TZID_PATTERN = /^(?:tzone:|Customized Time Zone|\(no TZ description\)|[PMCE][SD]T$)/;
const OFFSET_PATTERN = /(?:^|UTC|GMT) ?([+-])(\d\d?):?(\d\d)?\b/;

/** Returns the IANA name, or the fixed offset, that stands for a calendar's TZID. */
export type TimeZoneResolver = (tzid: string | undefined) => string;

/** "us/pacific" → "America/Los_Angeles". Returns undefined when `name` is not an IANA zone. */
function findCanonicalName(name: string | undefined): string | undefined {
  if (!name || !/^[a-z]/i.test(name)) return undefined;
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

function findIanaTimeZone(tzid: string, year: number, preamble?: string[]): string | undefined {
  const { tz } = parseEventLines([`DTSTART;TZID="${tzid}":${year}0115T120000`], preamble).start;
  return findCanonicalName(tz);
}

function findDefinedTimeZone(definition: string | undefined, year: number): string | undefined {
  if (!definition) return undefined;
  const renamedDefinition = definition.replace(/^TZID[:;].*$/im, `TZID:${CUSTOM_TZID}`);
  return findIanaTimeZone(CUSTOM_TZID, year, [renamedDefinition]);
}

/** "GMT-0800" → "(UTC-08:00)" */
function findFixedOffset(tzid: string): string | undefined {
  const [, sign, hours, minutes = '00'] = OFFSET_PATTERN.exec(tzid) ?? [];
  return hours && `(UTC${sign}${hours.padStart(2, '0')}:${minutes})`;
}

export function isFixedOffset(timeZone: string): boolean {
  return timeZone.startsWith('(UTC');
}

/**
 * `node-ical` reads a floating time, and a zone that it does not know, in the zone of the process.
 * The resolver gives campus time for the first and throws for the second.
 */
export function createTimeZoneResolver(
  definitions: Map<string, string>,
  year: number,
): TimeZoneResolver {
  const timeZoneByTzid = new Map<string, string | undefined>();

  function findTimeZone(tzid: string): string | undefined {
    return (
      (CUSTOM_TZID_PATTERN.test(tzid) ? undefined : findIanaTimeZone(tzid, year)) ??
      findDefinedTimeZone(definitions.get(tzid), year) ??
      findFixedOffset(tzid)
    );
  }

  return (tzid) => {
    if (!tzid) return CAMPUS.timeZone;
    if (!timeZoneByTzid.has(tzid)) timeZoneByTzid.set(tzid, findTimeZone(tzid));
    const timeZone = timeZoneByTzid.get(tzid);
    if (!timeZone) throw new Error(`TZID "${tzid}" is not a known time zone`);
    return timeZone;
  };
}
