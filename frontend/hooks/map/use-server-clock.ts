import { createServerClock, getServerNow } from '@quadhop/domain/map/server-clock';
import { MINUTE_MS, SECOND_MS } from '@quadhop/domain/time/durations';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { SERVER_CLOCK_STORE } from '../../stores/map-stores';
import { useMemberState } from '../use-member-state';
import { useNow } from '../use-now';
import { useSession } from '../use-session';

const COUNTDOWN_INTERVAL_MS = 5 * SECOND_MS;

/** Returns the server's current time. It advances every `intervalMs` while the screen is in front. */
export function useServerNow(intervalMs: number = COUNTDOWN_INTERVAL_MS): Date {
  const [clock] = useMemberState(SERVER_CLOCK_STORE);
  const deviceNow = useNow(useIsFocused() ? intervalMs : MINUTE_MS);
  return useMemo(() => getServerNow(clock, deviceNow), [clock, deviceNow]);
}

/** Returns a function to call with the `serverTime` of a response as soon as it arrives. */
export function useClockSync(): (serverTime: Date, sentAt: Date) => void {
  const store = useSession().getStore(SERVER_CLOCK_STORE);
  return (serverTime, sentAt) =>
    store.setState(createServerClock(serverTime, sentAt, new Date()), true);
}
