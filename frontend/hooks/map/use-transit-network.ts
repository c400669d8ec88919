import { AppError } from '@quadhop/domain/errors/app-error';
import { indexNetwork, type NetworkIndex } from '@quadhop/domain/map/network-index';
import { getTransitNetworkContract } from '@quadhop/domain/transit/contracts';
import { useMemo } from 'react';

import { NETWORK_STORE, SERVER_NETWORK_VERSION_STORE } from '../../stores/map-stores';
import { useIsOnline } from '../use-device';
import { useMemberState } from '../use-member-state';
import { useServices } from '../use-services';
import { usePolling } from './use-polling';

const EMPTY_NETWORK = { version: '', stops: [], routes: [] };
const OFFLINE_ERROR = new AppError('offline', 'the phone is offline and has no cached network');

export interface TransitNetworkState {
  /** Empty until the cache or the server supplies it. */
  network: NetworkIndex;
  isLoading: boolean;
  /** Set only when there is no network to show. */
  error: unknown;
  retry(): void;
}

/** Returns the cached stops and routes, and replaces them when the server has another version. */
export function useTransitNetwork(): TransitNetworkState {
  const { functions } = useServices();
  const isOnline = useIsOnline();
  const [cachedNetwork, setCachedNetwork] = useMemberState(NETWORK_STORE);
  const [serverVersion, setServerVersion] = useMemberState(SERVER_NETWORK_VERSION_STORE);
  const cachedVersion = cachedNetwork?.version ?? null;

  const polling = usePolling({
    key: cachedVersion !== null && cachedVersion === serverVersion ? null : 'network',
    load: () => functions.call(getTransitNetworkContract, { version: cachedVersion }),
    onResponse(response) {
      if (response.status === 'changed') setCachedNetwork(response.network);
      setServerVersion(response.status === 'changed' ? response.network.version : cachedVersion);
    },
  });

  const network = useMemo(() => indexNetwork(cachedNetwork ?? EMPTY_NETWORK), [cachedNetwork]);
  const isBlocked = !cachedNetwork && polling.hasFailed && !polling.isRetrying;
  const error = isOnline ? polling.error : OFFLINE_ERROR;
  return {
    network,
    isLoading: !cachedNetwork && !isBlocked,
    error: isBlocked ? error : null,
    retry: polling.retry,
  };
}
