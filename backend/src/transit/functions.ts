import {
  findDirectRidesContract,
  getTransitNetworkContract,
  getTransitSnapshotContract,
  getTripStopTimesContract,
} from '@quadhop/domain/transit/contracts';

import { defineMemberCallable, type FunctionOptions } from '../platform/callable';
import { defineScheduledJob } from '../platform/scheduled';
import { findDirectRides as handleFindDirectRides } from './find-direct-rides';
import { getTransitNetwork as handleGetTransitNetwork } from './get-transit-network';
import { getTransitSnapshot as handleGetTransitSnapshot } from './get-transit-snapshot';
import { getTripStopTimes as handleGetTripStopTimes } from './get-trip-stop-times';
import { assertNoImportFailed, importSchedules as runImport } from './schedule/import-schedules';
import { TRANSIT_SECRETS } from './sources';

const OPTIONS: FunctionOptions = { isCompressed: true, memory: '512MiB', secrets: TRANSIT_SECRETS };

export const getTransitNetwork = defineMemberCallable(
  getTransitNetworkContract,
  handleGetTransitNetwork,
  OPTIONS,
);
export const getTransitSnapshot = defineMemberCallable(
  getTransitSnapshotContract,
  handleGetTransitSnapshot,
  OPTIONS,
);
export const getTripStopTimes = defineMemberCallable(
  getTripStopTimesContract,
  handleGetTripStopTimes,
  OPTIONS,
);
export const findDirectRides = defineMemberCallable(
  findDirectRidesContract,
  handleFindDirectRides,
  OPTIONS,
);

export const importSchedules = defineScheduledJob(
  { schedule: 'every day 03:15', memory: '1GiB', timeoutSeconds: 540, secrets: TRANSIT_SECRETS },
  async (context) => assertNoImportFailed(await runImport(context)),
);
