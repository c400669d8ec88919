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

/** Returns the value of a TEXT property without its escapes. */
export function getText(component: EventComponent, name: string): string {
  const value = getValue(component, name);
  if (!value.includes('\\')) return value;
  return value
    .split('\\\\')
    .map((part) => part.replace(/\\n/gi, '\n').replace(/\\(?=[,;])/g, ''))
    .join('\\');
}

export function getTzid(property: Property): string | undefined {
  const match = TZID_PARAMETER_PATTERN.exec(property.parameters);
  return match?.[1] ?? match?.[2];
}

/** Lines are unfolded before decoding, because a fold can fall inside a UTF-8 sequence. */
function getUnfoldedText(bytes: Buffer): string {
  const unfoldedBytes = Buffer.from(bytes.toString('latin1').replace(/\r?\n[ \t]/g, ''), 'latin1');
  // A regular expression reads a Unicode line separator as the end of a line; iCalendar does not.
  return unfoldedBytes.toString().replace(/[\u2028\u2029]/g, '\\n');
}

/** Returns the lines between each `BEGIN:<name>` and the next BEGIN or END of that name. */
function getBlocks(text: string, name: string): string[] {
  const endPattern = new RegExp(`^END:${name}`, 'im');
  const [, ...blocks] = text.split(new RegExp(`^BEGIN:${name}`, 'im'));
  return blocks.map((block) => block.split(endPattern, 1)[0] ?? '');
}

function getEventComponent(block: string): EventComponent {
  const properties: Property[] = [];
  let depth = 0;
  for (const line of block.split('\n')) {
    const match = PROPERTY_PREFIX_PATTERN.exec(line);
    if (!match) continue;
    const name = (match[1] ?? '').toUpperCase();
    const parameters = match[2] ?? '';
    const value = line.slice(match[0].length).trim();
    if (name === 'BEGIN') depth += 1;
    else if (name === 'END') depth -= 1;
    else if (depth === 0 && value !== '') properties.push({ name, parameters, value });
  }
  return properties;
}

/**
 * Splits a calendar into its components, so that each is parsed on its own: `node-ical` refuses a
 * whole file for one bad event.
 */
export function splitCalendar(bytes: Buffer): Calendar {
  const text = getUnfoldedText(bytes);
  if (!/^BEGIN:VCALENDAR/i.test(text.trimStart())) {
    throw new Error('the feed is not an iCalendar file: it must start with BEGIN:VCALENDAR');
  }
  if (!/^END:VCALENDAR/im.test(text)) {
    throw new Error('the feed is truncated: it has no END:VCALENDAR');
  }
  const timeZoneDefinitions = new Map<string, string>();
  for (const block of getBlocks(text, 'VTIMEZONE')) {
    const tzid = getValue(getEventComponent(block), 'TZID').replace(/["\\]/g, '');
    if (tzid) timeZoneDefinitions.set(tzid, block);
  }
  return { eventComponents: getBlocks(text, 'VEVENT').map(getEventComponent), timeZoneDefinitions };
}
