import { isExpired } from '../transit/freshness';
import type { OperatorId } from '../transit/operators';
import type {
  AvailableOperator,
  OperatorSnapshot,
  TransitSnapshot,
  Vehicle,
} from '../transit/snapshot';

/** A snapshot with the stops that its request named. */
export interface LiveTransit extends TransitSnapshot {
  stopIds: string[];
}

export interface OperatorVehicle extends Vehicle {
  operatorId: OperatorId;
}

export function findOperator(
  live: LiveTransit | null,
  operatorId: OperatorId,
): OperatorSnapshot | undefined {
  return live?.operators.find((operator) => operator.operatorId === operatorId);
}

export function isOperatorAvailable(
  operator: OperatorSnapshot,
  now: Date,
): operator is AvailableOperator {
  return operator.status === 'available' && !isExpired(operator.updatedAt, now);
}

export function getVehicles(live: LiveTransit | null, now: Date): OperatorVehicle[] {
  return (live?.operators ?? [])
    .filter((operator) => isOperatorAvailable(operator, now))
    .flatMap(({ operatorId, vehicles }) => vehicles.map((vehicle) => ({ ...vehicle, operatorId })))
    .filter((vehicle) => !isExpired(vehicle.updatedAt, now));
}

function keepNewerVehicles(
  previous: OperatorSnapshot | undefined,
  next: OperatorSnapshot,
): OperatorSnapshot {
  if (previous?.status !== 'available' || next.status !== 'available') return next;
  const previousVehicles = new Map(previous.vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const vehicles = next.vehicles.map((vehicle) => {
    const previousVehicle = previousVehicles.get(vehicle.id);
    return previousVehicle && previousVehicle.updatedAt > vehicle.updatedAt
      ? previousVehicle
      : vehicle;
  });
  return { ...next, vehicles };
}

/**
 * Returns the newer snapshot. Server instances can hold feeds of different ages, so each vehicle
 * also keeps its newest position and never drives backwards.
 */
export function mergeLiveTransit(previous: LiveTransit | null, next: LiveTransit): LiveTransit {
  if (previous && previous.serverTime > next.serverTime) return previous;
  const operators = next.operators.map((operator) =>
    keepNewerVehicles(findOperator(previous, operator.operatorId), operator),
  );
  return { ...next, operators };
}
