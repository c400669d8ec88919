/** Relates the device clock to the server's, so that a wrong device clock changes no countdown. */
export interface ServerClock {
  offsetMs: number;
  /** The server time that `offsetMs` was measured from. */
  syncedAt: Date;
}

/** `sentAt` and `receivedAt` are device times around the response that held `serverTime`. */
export function createServerClock(serverTime: Date, sentAt: Date, receivedAt: Date): ServerClock {
  const midpointMs = (sentAt.getTime() + receivedAt.getTime()) / 2;
  return { offsetMs: serverTime.getTime() - midpointMs, syncedAt: serverTime };
}

/** Never earlier than the last response, even when the device clock has been set back since. */
export function getServerNow(clock: ServerClock | null, deviceNow: Date): Date {
  if (!clock) return deviceNow;
  return new Date(Math.max(deviceNow.getTime() + clock.offsetMs, clock.syncedAt.getTime()));
}
