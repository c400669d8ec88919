import { describe, expect, it } from 'vitest';

import { buildEvent } from '../testing/builders';
import { buildPass } from '../testing/pass-builders';
import { getPassStatus, getScanStatus } from './pass-status';

const usedPass = buildPass({ status: 'used', scanId: 'scan-1' });
const cancelledEvent = buildEvent({ status: 'cancelled' });

describe('getPassStatus', () => {
  it('returns the stored status while the event is published', () => {
    expect(getPassStatus(usedPass, buildEvent())).toBe('used');
  });

  it.each(['cancelled', 'hidden', 'draft'] as const)('returns revoked for a %s event', (status) => {
    expect(getPassStatus(buildPass(), buildEvent({ status }))).toBe('revoked');
  });

  it('returns revoked for a deleted event', () => {
    expect(getPassStatus(buildPass(), null)).toBe('revoked');
  });
});

describe('getScanStatus', () => {
  it('returns valid for an active pass', () => {
    expect(getScanStatus(buildPass(), buildEvent(), 'scan-1')).toBe('valid');
  });

  it('returns revoked for an unknown token', () => {
    expect(getScanStatus(null, buildEvent(), 'scan-1')).toBe('revoked');
  });

  it('returns wrongEvent for another event’s pass, even a revoked one', () => {
    const pass = buildPass({ eventId: 'event-2', status: 'revoked' });

    expect(getScanStatus(pass, buildEvent(), 'scan-1')).toBe('wrongEvent');
  });

  it('returns revoked for a revoked pass', () => {
    expect(getScanStatus(buildPass({ status: 'revoked' }), buildEvent(), 'scan-1')).toBe('revoked');
  });

  it('returns revoked for a retry after the event is cancelled', () => {
    expect(getScanStatus(usedPass, cancelledEvent, 'scan-1')).toBe('revoked');
  });

  it('returns valid for a retry with the same scanId', () => {
    expect(getScanStatus(usedPass, buildEvent(), 'scan-1')).toBe('valid');
  });

  it('returns alreadyUsed for a second scan', () => {
    expect(getScanStatus(usedPass, buildEvent(), 'scan-2')).toBe('alreadyUsed');
  });
});
