import { getWalkingMinutes, type Coordinates } from '../geo/distance';
import { getLocalDate } from '../time/campus-time';
import { addMilliseconds, MINUTE_MS } from '../time/durations';
import { formatRelativeDate, formatTime } from '../time/format-time';
import { MAX_RIDE_STOP_COUNT } from '../transit/contracts';
import { isExpired } from '../transit/freshness';
import type { TransitStop } from '../transit/network';
import type { DirectRide } from '../transit/trip';
import { getNearest } from './nearby';
import type { NetworkIndex } from './network-index';

export const MIN_SAVING_MINUTES = 3;
const MAX_STOP_DISTANCE_METERS = 900;
/** For a member who is late, the server looks for rides that arrive within this time. */
const MAX_LATE_SEARCH_MINUTES = 60;

export interface Journey {
  origin: Coordinates;
  destination: Coordinates;
  startAt: Date;
}

export interface RidePlan {
  ride: DirectRide;
  originStop: TransitStop;
  /** When to start walking to `originStop`. */
  leaveBy: Date;
  /** At the destination, after the walk from the last stop. */
  arriveAt: Date;
}

function addMinutes(instant: Date, minuteCount: number): Date {
  return addMilliseconds(instant, minuteCount * MINUTE_MS);
}

/** Returns the stops to search from or to. The server receives these, never the `point`. */
export function getRideStopIds(network: NetworkIndex, point: Coordinates): string[] {
  const limits = { maxCount: MAX_RIDE_STOP_COUNT, maxMeters: MAX_STOP_DISTANCE_METERS };
  // Sorted, so that their order does not reveal which stop is nearest.
  return getNearest(network.stops, point, limits)
    .map((stop) => stop.id)
    .sort();
}

/** Returns the start time or, once it is too late to walk, the time at which the walk would end. */
export function getArriveBy(startAt: Date, walkingMinutes: number, now: Date): Date {
  const walkEndAt = addMinutes(now, Math.min(walkingMinutes, MAX_LATE_SEARCH_MINUTES));
  return walkEndAt > startAt ? walkEndAt : startAt;
}

function planRide(ride: DirectRide, journey: Journey, network: NetworkIndex): RidePlan | null {
  const originStop = network.stopsById.get(ride.originStopId);
  const destinationStop = network.stopsById.get(ride.destinationStopId);
  if (!originStop || !destinationStop) return null;
  return {
    ride,
    originStop,
    leaveBy: addMinutes(ride.departsAt, -getWalkingMinutes(journey.origin, originStop)),
    arriveAt: addMinutes(ride.arrivesAt, getWalkingMinutes(destinationStop, journey.destination)),
  };
}

/**
 * Among the rides that are on time and at least three minutes shorter than the walk, door to door,
 * returns the last to leave. Without one, returns the first ride to arrive, provided that it
 * arrives three minutes before a walk that starts now, and that the walk would be late.
 */
export function chooseRide(
  rides: DirectRide[],
  journey: Journey,
  network: NetworkIndex,
  now: Date,
): RidePlan | null {
  const walkingMinutes = getWalkingMinutes(journey.origin, journey.destination);
  const isFasterThanWalk = (plan: RidePlan, walkStartAt: Date): boolean =>
    plan.arriveAt <= addMinutes(walkStartAt, walkingMinutes - MIN_SAVING_MINUTES);
  const plans = rides
    .filter((ride) => !isExpired(ride.updatedAt, now))
    .flatMap((ride) => planRide(ride, journey, network) ?? [])
    .filter((plan) => plan.leaveBy >= now)
    .sort((first, second) => first.arriveAt.getTime() - second.arriveAt.getTime());

  const [onTimePlan] = plans
    .filter((plan) => plan.arriveAt <= journey.startAt && isFasterThanWalk(plan, plan.leaveBy))
    .sort((first, second) => second.leaveBy.getTime() - first.leaveBy.getTime());
  return onTimePlan ?? plans.find((plan) => isFasterThanWalk(plan, now)) ?? null;
}

/** "Leave by 7:48 PM", followed by the date when that is not today. */
export function formatLeaveBy(leaveBy: Date, now: Date): string {
  const date = getLocalDate(leaveBy);
  const text = `Leave by ${formatTime(leaveBy)}`;
  return date === getLocalDate(now) ? text : `${text} · ${formatRelativeDate(date, now)}`;
}
