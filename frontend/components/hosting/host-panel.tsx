import type { CampusEvent } from '@quadhop/domain/events/event';

export function HostPanel(_props: { event: CampusEvent }): null {
  return null;
}
