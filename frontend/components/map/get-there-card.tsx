import type { CampusEvent } from '@quadhop/domain/events/event';

export function GetThereCard(_props: { event: CampusEvent }): null {
  return null;
}
