import { getPassId, type Pass } from '../passes/pass';
import { TEST_NOW } from './builders';

export const TEST_PASS_TOKEN = 'A'.repeat(43);

/** Builds an active pass of the default member for the default event. */
export function buildPass(overrides: Partial<Pass> = {}): Pass {
  const { eventId = 'event-1', userId = 'member' } = overrides;
  return {
    id: getPassId(eventId, userId),
    eventId,
    userId,
    tokenHash: 'token-hash',
    status: 'active',
    usedAt: null,
    scanId: null,
    createdAt: TEST_NOW,
    ...overrides,
  };
}
