import { createActivePass, type Pass } from '../passes/pass';
import { TEST_NOW } from './builders';

export const TEST_PASS_TOKEN = 'A'.repeat(43);

/** Builds an active pass of the default member for the default event. */
export function buildPass(overrides: Partial<Pass> = {}): Pass {
  const { eventId = 'event-1', userId = 'member' } = overrides;
  return { ...createActivePass(eventId, userId, 'token-hash', TEST_NOW), ...overrides };
}
