import {
  cancelRsvpContract,
  createPassContract,
  getCheckInCountContract,
  getPassEventsContract,
  scanPassContract,
} from '@quadhop/domain/passes/contracts';
import { defineInt } from 'firebase-functions/params';

import { defineMemberCallable } from '../platform/callable';
import { cancelRsvp as handleCancelRsvp } from './cancel-rsvp';
import { createPass as handleCreatePass } from './create-pass';
import { getCheckInCount as handleGetCheckInCount } from './get-check-in-count';
import { getPassEvents as handleGetPassEvents } from './get-pass-events';
import { scanPass as handleScanPass } from './scan-pass';

const SCAN_PASS_MIN_INSTANCES = defineInt('SCAN_PASS_MIN_INSTANCES', {
  default: 0,
  description:
    'Instances of scanPass to keep warm, so that the first guest waits for no cold start.',
});

export const createPass = defineMemberCallable(createPassContract, handleCreatePass);
export const cancelRsvp = defineMemberCallable(cancelRsvpContract, handleCancelRsvp);
export const scanPass = defineMemberCallable(scanPassContract, handleScanPass, {
  minInstances: SCAN_PASS_MIN_INSTANCES,
});
export const getCheckInCount = defineMemberCallable(getCheckInCountContract, handleGetCheckInCount);
export const getPassEvents = defineMemberCallable(getPassEventsContract, handleGetPassEvents);
