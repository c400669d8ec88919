const PROPERTY_PREFIX_PATTERN = /^([\w-]+)((?:;(?:"[^"]*"|[^":;])*)*):/;
const TZID_PARAMETER_PATTERN = /;TZID=(?:"([^"]*)"|([^;]*))/i;

export interface Property {
  name: string;
  /** The parameters as written, each with its leading ";". */
  parameters: string;
  value: string;
}

/** The properties of a VEVENT that have a value, without those of its alarms. */
export type EventComponent = Property[];

export interface Calendar {
  eventComponents: EventComponent[];
  /** The text of each VTIMEZONE, by its TZID. */
  timeZoneDefinitions: Map<string, string>;
}

export function findProperty(component: EventComponent, name: string): Property | undefined {
  return component.find((property) => property.name === name);
}

/** Returns the raw value of the first property called `name`, or "" when there is none. */
export function getValue(component: EventComponent, name: string): string {
  return findProperty(component, name)?.value ?? '';
}

/** Returns a TEXT value without its escapes. `node-ical` misreads an escaped backslash before "n". */
export function getText(component: EventComponent, name: string): string {
  return getValue(component, name).replace(/\\[\\,;nN]/g, (escape) =>
    escape === '\\n' || escape === '\\N' ? '\n' : escape.charAt(1),
  );
}

export function getTzid(property: Property): string | undefined {
  const match = TZID_PARAMETER_PATTERN.exec(property.parameters);
  return match?.[1] ?? match?.[2];
}

/**
 * Lines are unfolded before decoding, because a fold can fall inside a UTF-8 sequence. Decoding
 * line by line keeps the ASCII lines as one-byte strings, which are faster to process.
 */
function getUnfoldedLines(bytes: Buffer): string[] {
  return bytes
    .toString('latin1')
    .replace(/\r?\n[ \t]/g, '')
    .split('\n')
    .map((line) => (/[\x80-\xff]/.test(line) ? Buffer.from(line, 'latin1').toString() : line));
}

function parseProperty(line: string): Property | null {
  const match = PROPERTY_PREFIX_PATTERN.exec(line);
  if (!match) return null;
  return {
    name: (match[1] ?? '').toUpperCase(),
    parameters: match[2] ?? '',
    value: line.slice(match[0].length).trim(),
  };
}

function getTimeZoneDefinitions(lines: string[]): Map<string, string> {
  const definitions = new Map<string, string>();
  let startIndex = 0;
  lines.forEach((line, index) => {
    if (line.startsWith('BEGIN:VTIMEZONE')) startIndex = index;
    if (!line.startsWith('END:VTIMEZONE')) return;
    const definition = lines.slice(startIndex, index + 1).join('\n');
    const tzid = /^TZID[^:]*:(.*)/m.exec(definition)?.[1];
    if (tzid) definitions.set(tzid.replace(/["\\]/g, '').trim(), definition);
    startIndex = index + 1;
  });
  return definitions;
}

function getEventComponents(lines: string[]): EventComponent[] {
  const components: EventComponent[] = [];
  // 1 directly inside a VEVENT, more inside its alarms, and less outside any VEVENT.
  let depth = 0;
  for (const line of lines) {
    const property = parseProperty(line);
    if (!property?.value) continue;
    if (property.name === 'BEGIN' && property.value.toUpperCase() === 'VEVENT') {
      components.push([]);
      depth = 1;
    } else if (depth > 0 && property.name === 'BEGIN') depth += 1;
    else if (property.name === 'END') depth -= 1;
    else if (depth === 1) components.at(-1)?.push(property);
  }
  return components;
}

/**
 * Splits a calendar into its components, so that each is parsed on its own: `node-ical` refuses a
 * whole file for one bad event, and drops a property that holds a Unicode line separator.
 */
export function splitCalendar(bytes: Buffer): Calendar {
  const lines = getUnfoldedLines(bytes);
  if (!/^\s*BEGIN:VCALENDAR/i.test(lines.find((line) => line.trim()) ?? '')) {
    throw new Error('the feed is not an iCalendar file: it must start with BEGIN:VCALENDAR');
  }
  if (!lines.findLast((line) => /^END:VCALENDAR/i.test(line))) {
    throw new Error('the feed is truncated: it has no END:VCALENDAR');
  }
  return {
    eventComponents: getEventComponents(lines),
    timeZoneDefinitions: getTimeZoneDefinitions(lines),
  };
}
