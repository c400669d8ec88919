import type { ReactElement } from 'react';

import { PeriodList } from '../../components/me/period-list';
import { usePassSource } from '../../components/me/period-sources';

export function MyPassesScreen(): ReactElement {
  return <PeriodList source={usePassSource()} />;
}
