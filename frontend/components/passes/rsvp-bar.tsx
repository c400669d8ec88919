import type { CampusEvent } from '@quadhop/domain/events/event';

export function RsvpBar(_props: { event: CampusEvent }): null {
  return null;
}
