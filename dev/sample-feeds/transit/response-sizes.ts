import { gzipSync } from 'node:zlib';

import { buildOperatorSnapshot } from '@quadhop/backend/src/transit/arrivals/build-snapshot';
import type { OperatorView } from '@quadhop/backend/src/transit/arrivals/describe-run';
import { buildOperatorNetwork } from '@quadhop/backend/src/transit/schedule/build-network';
import { getDistanceMeters } from '@quadhop/domain/geo/distance';
import { MAX_SNAPSHOT_STOP_COUNT } from '@quadhop/domain/transit/contracts';
import { getFeedIds } from '@quadhop/domain/transit/qualified-id';

/** The busiest place near campus, where three operators meet. */
const PALO_ALTO_STATION = { lat: 37.44322, lng: -122.16429 };

export interface ResponseSizes {
  networkByteCount: number;
  snapshotByteCount: number;
  vehicleCount: number;
  arrivalCount: number;
}

function getGzipByteCount(value: unknown): number {
  return gzipSync(JSON.stringify(value)).length;
}

/** Measures the network, and a snapshot of every vehicle and the most stops that a request allows. */
export function measureResponseSizes(views: OperatorView[]): ResponseSizes {
  const networks = views.map(({ operatorId, timetable }) =>
    buildOperatorNetwork(operatorId, timetable.index),
  );
  const stopIds = networks
    .flatMap(({ stops }) => stops)
    .sort(
      (a, b) => getDistanceMeters(a, PALO_ALTO_STATION) - getDistanceMeters(b, PALO_ALTO_STATION),
    )
    .slice(0, MAX_SNAPSHOT_STOP_COUNT)
    .map((stop) => stop.id);
  const operators = views.map((view) =>
    buildOperatorSnapshot(view, {
      stopIds: getFeedIds(stopIds, view.operatorId),
      includesVehicles: true,
    }),
  );
  return {
    networkByteCount: getGzipByteCount(networks),
    snapshotByteCount: getGzipByteCount(operators),
    vehicleCount: operators.flatMap(({ vehicles }) => vehicles).length,
    arrivalCount: operators.flatMap(({ arrivals }) => arrivals).length,
  };
}
