import type { ReactElement } from 'react';

import { PeriodList } from '../../components/me/period-list';
import { useHostedEventSource } from '../../components/me/period-sources';

export function MyEventsScreen(): ReactElement {
  return <PeriodList source={useHostedEventSource()} />;
}
