import { HOUR_MS, SECOND_MS } from '@quadhop/domain/time/durations';

const OPERATOR_COUNT_511 = 2;
/** Two imports of both schedules: the nightly one and a manual one in the same hour. */
const RESERVED_REQUEST_COUNT = 2 * OPERATOR_COUNT_511;
/** Alerts change rarely, so they get one request for every four of each other feed. */
export const ALERT_INTERVAL_FACTOR = 4;
/** Covers the time between taking a lease and sending the request, and clock skew. */
const INTERVAL_MARGIN_MS = 2 * SECOND_MS;

/** The smallest quota that leaves every feed one request an hour. */
export const MIN_HOURLY_QUOTA =
  RESERVED_REQUEST_COUNT + OPERATOR_COUNT_511 * (2 * ALERT_INTERVAL_FACTOR + 1);

export interface RefreshIntervals {
  /** For trip updates and for vehicle positions. */
  refreshIntervalMs: number;
  alertIntervalMs: number;
}

/** Returns the shortest intervals at which 511's six feeds stay within `hourlyQuota`. */
export function getQuotaIntervals(hourlyQuota: number): RefreshIntervals {
  const operatorRequestCount = (hourlyQuota - RESERVED_REQUEST_COUNT) / OPERATOR_COUNT_511;
  const alertRequestCount = Math.floor(operatorRequestCount / (2 * ALERT_INTERVAL_FACTOR + 1));
  const refreshRequestCount = Math.floor((operatorRequestCount - alertRequestCount) / 2);
  const getIntervalMs = (requestCount: number): number =>
    Math.ceil((HOUR_MS + INTERVAL_MARGIN_MS) / requestCount);
  return {
    refreshIntervalMs: getIntervalMs(refreshRequestCount),
    alertIntervalMs: getIntervalMs(alertRequestCount),
  };
}
