import { describe, expect, it } from 'vitest';

import { buildEvent, buildImportedEvent, TEST_NOW } from '../testing/builders';
import { buildPass } from '../testing/pass-builders';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { getPassHint } from './pass-text';

const activePass = buildPass();
const usedYesterdayPass = buildPass({ status: 'used', usedAt: addMilliseconds(TEST_NOW, -DAY_MS) });

describe('getPassHint', () => {
  it.each([
    ['Show this at the door', activePass, buildEvent()],
    ['The organizer handles entry.', activePass, buildImportedEvent()],
    ['Checked in on Jan 14, 6:41 PM', usedYesterdayPass, buildEvent()],
    ['This event has ended.', activePass, buildEvent({ endAt: TEST_NOW })],
    ['This event was cancelled.', usedYesterdayPass, buildEvent({ status: 'cancelled' })],
    ['This pass is no longer valid.', buildPass({ status: 'revoked' }), buildEvent()],
    ['This event is no longer available.', activePass, null],
  ])('returns "%s"', (expectedHint, pass, event) => {
    expect(getPassHint(pass, event, TEST_NOW)).toContain(expectedHint);
  });
});
