import type { Vibe } from '@quadhop/domain/events/event';

/** Every list is comma-separated. A phrase also matches its plural. */
export interface TopicDefinition {
  /** Synonyms that mean this topic both in a request and in an event. */
  names?: string;
  /** Phrases that mean this topic in a request, but are too ambiguous in an event. */
  requests?: string;
  /** Phrases that indicate this topic in an event. In a request they are narrower keywords. */
  clues?: string;
  /** Phrases that contain a name or clue but mean something else. */
  exceptions?: string;
  /** Labels of narrower topics, whose events also match this one. */
  includes?: string[];
  /** Every event of this vibe matches. Its phrases then apply only to titles of vibe `other`. */
  vibe?: Vibe;
  /** Events of these vibes never match, unless the request also asks for that vibe. */
  excludedVibes?: Vibe[];
  /**
   * Marks a format such as "class". Beside another term it is not required of an event: it only
   * rejects events that lack it and match one of these topics.
   */
  conflicts?: string[];
}

/** Keyed by the label that replies use. A label is also a request phrase of its topic. */
export type TopicDefinitions = Record<string, TopicDefinition>;
