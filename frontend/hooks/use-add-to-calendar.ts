import type { CampusEvent } from '@quadhop/domain/events/event';

export function useAddToCalendar(): (event: CampusEvent) => void {
  return () => {};
}
