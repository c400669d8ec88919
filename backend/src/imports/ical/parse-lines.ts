import { sync as ical, type VEvent } from 'node-ical';

/** Parses the content lines of one VEVENT. `preamble` holds the components that precede it. */
export function parseEventLines(lines: string[], preamble: string[] = []): VEvent {
  const text = [...preamble, 'BEGIN:VEVENT', 'UID:event', ...lines, 'END:VEVENT'].join('\n');
  return ical.parseICS(text).event as VEvent;
}
