import { requestCodeContract } from '@quadhop/domain/auth/contracts';
import { getResendWaitSeconds } from '@quadhop/domain/auth/sign-in-code';
import { SECOND_MS } from '@quadhop/domain/time/durations';
import { useState } from 'react';

import { useAction, type Action } from '../use-action';
import { useNow } from '../use-now';
import { useServices } from '../use-services';

export interface CodeResend extends Action<[]> {
  waitSeconds: number;
}

/** The countdown starts at the first render, when the first code has just been sent. */
export function useCodeResend(email: string): CodeResend {
  const { functions } = useServices();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(() => new Date());
  const resend = useAction(async () => {
    await functions.call(requestCodeContract, { email });
    setSentAt(new Date());
  });
  return { ...resend, waitSeconds: getResendWaitSeconds(sentAt, now) };
}
