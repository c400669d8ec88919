import {
  cancelRsvpContract,
  createPassContract,
  getCheckInCountContract,
  getPassEventsContract,
  scanPassContract,
} from '@quadhop/domain/passes/contracts';

import { defineMemberCallable } from '../platform/callable';
import { cancelRsvp as handleCancelRsvp } from './cancel-rsvp';
import { createPass as handleCreatePass } from './create-pass';
import { getCheckInCount as handleGetCheckInCount } from './get-check-in-count';
import { getPassEvents as handleGetPassEvents } from './get-pass-events';
import { scanPass as handleScanPass } from './scan-pass';

export const createPass = defineMemberCallable(createPassContract, handleCreatePass);
export const cancelRsvp = defineMemberCallable(cancelRsvpContract, handleCancelRsvp);
export const scanPass = defineMemberCallable(scanPassContract, handleScanPass);
export const getCheckInCount = defineMemberCallable(getCheckInCountContract, handleGetCheckInCount);
export const getPassEvents = defineMemberCallable(getPassEventsContract, handleGetPassEvents);
