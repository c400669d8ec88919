import type { Pass } from '@quadhop/domain/passes/pass';

import type { IconName } from '../ui/icon';
import type { Tone } from '../ui/tag';

export const PASS_STATUS_STYLES: Record<
  Pass['status'],
  { label: string; icon: IconName; tone: Tone }
> = {
  active: { label: 'Active', icon: 'checkmark-circle', tone: 'success' },
  used: { label: 'Used', icon: 'checkmark-done-circle', tone: 'brand' },
  revoked: { label: 'Revoked', icon: 'close-circle', tone: 'danger' },
};
