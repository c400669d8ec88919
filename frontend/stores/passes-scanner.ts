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

import { rejectAfterTimeout } from '../services/reject-after-timeout';
import type { Services } from '../services/services';
import { useDeviceStore } from './device-store';

/** A queue cannot wait as long as other calls do. The retry reuses the `scanId`. */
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
  /** By token: the `scanId` of a request that the server may have applied without answering. */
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
    this.currentCode = code;
    this.state.setState({ scan: 'checking' });
    this.extendSighting(code);
    const scan = await this.getOutcome(code).catch((error: unknown): ScanOutcome => ({
      status: 'failed',
      error,
    }));
    this.state.setState(({ validScanCount }) => ({
      scan,
      validScanCount: validScanCount + (scan.status === 'valid' ? 1 : 0),
    }));
    this.services.system.playHaptic(HAPTIC_BY_STATUS[scan.status]);
    this.extendSighting(code);
  }

  private async getOutcome(code: string): Promise<ScanOutcome> {
    const token = parsePassCode(code)?.token;
    if (!token) return { status: 'notAPass' };
    if (!useDeviceStore.getState().isOnline) {
      throw new AppError('offline', 'scanPass needs a connection');
    }
    const scanId = this.unansweredScanIds.get(token) ?? this.services.system.createId();
    this.unansweredScanIds.set(token, scanId);
    const response = await rejectAfterTimeout(
      this.services.functions.call(scanPassContract, { eventId: this.eventId, token, scanId }),
      SCAN_TIMEOUT_MS,
    );
    this.unansweredScanIds.delete(token);
    return response;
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
