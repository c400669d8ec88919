import type { ReactElement } from 'react';

import { useIsOnline } from '../../hooks/use-device';
import { EmptyState } from '../ui/empty-state';
import { PanelState } from './panel-layout';

export const ARRIVALS_UNAVAILABLE_TITLE = 'Arrivals unavailable';

export function ArrivalsUnavailable({ onRetry }: { onRetry(): void }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <PanelState>
      <EmptyState
        icon="time-outline"
        title={ARRIVALS_UNAVAILABLE_TITLE}
        message={
          isOnline
            ? 'We can’t reach live times right now.'
            : 'Times return when you’re back online.'
        }
        action={isOnline ? { label: 'Try again', onPress: onRetry } : undefined}
      />
    </PanelState>
  );
}
