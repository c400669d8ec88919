import { getErrorCode, getUserMessage } from '@quadhop/domain/errors/app-error';
import { formatUseTime } from '@quadhop/domain/passes/pass-text';

import type { ScanOutcome } from '../../stores/passes-scanner';
import type { ScannerTone } from '../../styles/passes-palette';
import type { IconName } from '../ui/icon';

export interface ScanPresentation {
  tone: ScannerTone;
  icon: IconName;
  title: string;
  message: string;
}

function getFailureMessage(error: unknown): string {
  const isUnanswered = getErrorCode(error) === 'unreachable';
  return isUnanswered ? 'No answer from Quadhop. Trying again is safe.' : getUserMessage(error);
}

export function getScanPresentation(outcome: ScanOutcome, now: Date): ScanPresentation {
  switch (outcome.status) {
    case 'valid':
      return {
        tone: 'success',
        icon: 'checkmark-circle',
        title: 'Valid',
        message: 'Ready for the next guest',
      };
    case 'alreadyUsed':
      return {
        tone: 'warning',
        icon: 'time',
        title: 'Already used',
        message: outcome.usedAt
          ? `First scanned ${formatUseTime(outcome.usedAt, now)}`
          : 'This pass was scanned before',
      };
    case 'wrongEvent':
      return {
        tone: 'danger',
        icon: 'alert-circle',
        title: 'Wrong event',
        message: 'This pass is for another event',
      };
    case 'revoked':
      return {
        tone: 'danger',
        icon: 'close-circle',
        title: 'Revoked',
        message: 'This pass is no longer valid',
      };
    case 'notAPass':
      return {
        tone: 'neutral',
        icon: 'help-circle',
        title: 'Not an event pass',
        message: 'Ask the guest to open their pass in Quadhop',
      };
    case 'failed':
      return {
        tone: 'neutral',
        icon: 'cloud-offline',
        title: 'Not checked',
        message: getFailureMessage(outcome.error),
      };
  }
}
