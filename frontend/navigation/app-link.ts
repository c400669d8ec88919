export type AppLink =
  | { name: 'SharedEvent'; params: { shareSlug: string } }
  | { name: 'EventDetail'; params: { eventId: string } };

const LINK_PATTERN = /\/(e|event)\/([A-Za-z0-9_-]+)\/?(?:[?#].*)?$/;

/** Returns the screen for `…/e/<shareSlug>` or `…/event/<eventId>`, or null for any other `url`. */
export function parseAppLink(url: string): AppLink | null {
  const [, type, id] = LINK_PATTERN.exec(url) ?? [];
  if (!id) return null;
  return type === 'e'
    ? { name: 'SharedEvent', params: { shareSlug: id } }
    : { name: 'EventDetail', params: { eventId: id } };
}
