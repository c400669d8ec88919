import { AppError } from '@quadhop/domain/errors/app-error';
import { scanPassContract } from '@quadhop/domain/passes/contracts';
import { parsePassCode } from '@quadhop/domain/passes/pass-code';
import type { ScanStatus } from '@quadhop/domain/passes/pass-status';
import {
  CODE_COOLDOWN_MS,
  isRepeatSighting,
  recordSighting,
  type CodeSightings,
} from '@quadhop/domain/passes/scan-filter';
import { SECOND_MS } from '@quadhop/domain/time/durations';
import { createStore } from 'zustand';

import type { Services } from '../services/services';
import { useDeviceStore } from './device-store';

/** After this, other codes are read again. A late response is still shown if none was. */
export const SCAN_TIMEOUT_MS = 10 * SECOND_MS;

/** A result is cleared soon after its code leaves the view, so it cannot admit the next guest. */
export const RESULT_DISPLAY_MS = CODE_COOLDOWN_MS + SECOND_MS;

export type ScanOutcome =
  { status: ScanStatus | 'notAPass'; usedAt?: Date } | { status: 'failed'; error: unknown };

export interface ScannerState {
  /** Null while the scanner waits for a code. */
  scan: ScanOutcome | 'checking' | null;
  validScanCount: number;
}

const TIMEOUT_OUTCOME: ScanOutcome = {
  status: 'failed',
  error: new AppError('unreachable', `scanPass did not respond within ${SCAN_TIMEOUT_MS} ms`),
};

const HAPTIC_BY_STATUS = {
  valid: 'success',
  alreadyUsed: 'warning',
  wrongEvent: 'error',
  revoked: 'error',
  notAPass: 'error',
  failed: 'error',
} as const;

/** Turns the camera's stream of codes into one request per guest, for one event. */
export class PassScanner {
  readonly state = createStore<ScannerState>(() => ({
    scan: null,
    validScanCount: 0,
  }));
  private sightings: CodeSightings = new Map();
  private currentCode = '';
  private attemptCount = 0;
  /** By code: the `scanId` of a request that the server may have applied, with no result shown. */
  private readonly unansweredScanIds = new Map<string, string>();
  private resultTimeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Pick<Services, 'functions' | 'system'>,
    private readonly eventId: string,
  ) {}

  handleCode(code: string): void {
    if (isRepeatSighting(this.sightings, code, Date.now())) this.extendSighting(code);
    // A code that arrives during a request is not recorded, so its next report is handled.
    else if (this.state.getState().scan !== 'checking') void this.scanCode(code);
  }

  retry(): void {
    if (this.state.getState().scan !== 'checking') void this.scanCode(this.currentCode);
  }

  private async scanCode(code: string): Promise<void> {
    this.attemptCount += 1;
    const attemptNumber = this.attemptCount;
    this.currentCode = code;
    this.state.setState({ scan: 'checking' });
    this.extendSighting(code);

    const timeoutId = setTimeout(() => this.showOutcome(TIMEOUT_OUTCOME), SCAN_TIMEOUT_MS);
    const outcome = await this.getOutcome(code).catch((error: unknown): ScanOutcome => ({
      status: 'failed',
      error,
    }));
    clearTimeout(timeoutId);
    if (attemptNumber === this.attemptCount) this.showOutcome(outcome);
  }

  private async getOutcome(code: string): Promise<ScanOutcome> {
    const token = parsePassCode(code)?.token;
    if (!token) return { status: 'notAPass' };
    if (!useDeviceStore.getState().isOnline) {
      throw new AppError('offline', 'scanPass needs a connection');
    }
    const scanId = this.unansweredScanIds.get(code) ?? this.services.system.createId();
    this.unansweredScanIds.set(code, scanId);
    return this.services.functions.call(scanPassContract, { eventId: this.eventId, token, scanId });
  }

  private showOutcome(outcome: ScanOutcome): void {
    if (outcome.status !== 'failed') this.unansweredScanIds.delete(this.currentCode);
    this.state.setState(({ validScanCount }) => ({
      scan: outcome,
      validScanCount: validScanCount + (outcome.status === 'valid' ? 1 : 0),
    }));
    this.services.system.playHaptic(HAPTIC_BY_STATUS[outcome.status]);
    this.extendSighting(this.currentCode);
  }

  private extendSighting(code: string): void {
    this.sightings = recordSighting(this.sightings, code, Date.now());
    if (code !== this.currentCode) return;
    clearTimeout(this.resultTimeoutId);
    const { scan } = this.state.getState();
    if (scan === 'checking' || scan?.status === 'failed') return;
    this.resultTimeoutId = setTimeout(() => this.state.setState({ scan: null }), RESULT_DISPLAY_MS);
  }
}
