import type { CampusEvent } from '@quadhop/domain/events/event';
import type { Period } from '@quadhop/domain/passes/pass-entry';
import type { ReactElement } from 'react';

import type { IconName } from '../ui/icon';

/** A list of the member's passes or events, as the Me tab and its full-screen list both show it. */
export interface PeriodSource<T extends { event: CampusEvent }> {
  title: string;
  items: {
    data: T[] | undefined;
    error: unknown;
    isOffline: boolean;
    updatedAt: Date | null;
    retry(): void;
  };
  renderItem(item: T, now: Date): ReactElement;
  errorTitle: string;
  icon: IconName;
  emptyText: Record<Period, { title: string; message: string }>;
  emptyAction: { label: string; onPress(): void };
}
