import type { SearchableEvent } from '../assistant-request';
import { normalizeText } from '../text';

export interface EventText {
  title: string;
  description: string;
}

const textByEvent = new WeakMap<SearchableEvent, EventText>();

/** Normalizes on first use, since most events are ruled out by time or place before that. */
export function getEventText(event: SearchableEvent): EventText {
  const text = textByEvent.get(event) ?? {
    title: normalizeText(event.title),
    description: normalizeText(event.description),
  };
  textByEvent.set(event, text);
  return text;
}
