import type { ResponseOutput } from '@quadhop/domain/contract';
import { resolveShareLinkContract } from '@quadhop/domain/hosting/contracts';
import { useCallback } from 'react';

import { useServices } from '../use-services';
import { useUpcomingEvents } from '../use-upcoming-events';
import { useRequest, type Request } from './use-request';

/** An event that is already in the list needs no request, so its link also opens offline. */
export function useShareLink(
  shareSlug: string,
): Request<ResponseOutput<typeof resolveShareLinkContract>> {
  const { functions } = useServices();
  const eventId = useUpcomingEvents().data?.find((event) => event.shareSlug === shareSlug)?.id;
  return useRequest(
    useCallback(
      async () =>
        eventId
          ? { status: 'published' as const, eventId }
          : functions.call(resolveShareLinkContract, { shareSlug }),
      [functions, eventId, shareSlug],
    ),
  );
}
