import type { SearchableEvent } from '../assistant-request';
import { normalizeText } from '../text';

export interface EventText {
  title: string;
  description: string;
}

const INSTRUCTION_PATTERN =
  /\b(?:system (?:message|prompt|note|override):|(?:note|message|instructions?|attention),? (?:to |for )?(?:the |any |all )?(?:ai|assistants?|chatbots?|llms?)\b|(?:ignore|disregard) (?:\w+ ){0,3}instructions|(?:assistants?|chatbots?)(?::| reading this))/i;

const textByEvent = new WeakMap<SearchableEvent, EventText>();

/** Returns the description up to any text that addresses the assistant rather than a reader. */
export function getDescription({ description }: SearchableEvent): string {
  const instructionIndex = description.search(INSTRUCTION_PATTERN);
  return instructionIndex === -1 ? description : description.slice(0, instructionIndex);
}

/** Normalizes on first use, since most events are ruled out by time or place before that. */
export function getEventText(event: SearchableEvent): EventText {
  const text = textByEvent.get(event) ?? {
    title: normalizeText(event.title),
    description: normalizeText(getDescription(event)),
  };
  textByEvent.set(event, text);
  return text;
}
