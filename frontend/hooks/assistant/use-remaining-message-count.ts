import { getRemainingMessageCount, usageSchema } from '@quadhop/domain/assistant/usage';

import { useLiveDocument } from '../use-live-data';
import { useMember } from '../use-member';
import { useNow } from '../use-now';

/** Returns how many messages the member has left today, or null while that is unknown. */
export function useRemainingMessageCount(): number | null {
  const { id } = useMember();
  const now = useNow();
  const usage = useLiveDocument(
    { collection: 'assistantUsage', id, schema: usageSchema },
    'assistantUsage',
  );
  return usage.data === undefined ? null : getRemainingMessageCount(usage.data, now);
}
