import { verifyCodeContract } from '@quadhop/domain/auth/contracts';
import { CODE_LENGTH, getCodeDigits } from '@quadhop/domain/auth/sign-in-code';
import { getErrorCode } from '@quadhop/domain/errors/app-error';
import type { ErrorCode } from '@quadhop/domain/errors/error-messages';
import { useRef, useState } from 'react';

import { useAction } from '../use-action';
import { useServices } from '../use-services';

const REFUSAL_CODES: ErrorCode[] = ['codeIncorrect', 'codeExpired', 'codeAttemptsExhausted'];

export interface CodeEntry {
  code: string;
  /** Submits the code as soon as it is complete. */
  setCodeText(text: string): void;
  errorMessage: string | null;
  isComplete: boolean;
  isPending: boolean;
  submit(): void;
  reset(): void;
}

export function useCodeEntry(email: string): CodeEntry {
  const { auth, functions, system } = useServices();
  const [code, setCode] = useState('');
  // The server accepts a code once, so a retry after a failed sign-in reuses the token.
  const tokenRef = useRef<string | null>(null);

  const signIn = useAction(
    async (enteredCode: string) => {
      const request = { email, code: enteredCode };
      tokenRef.current ??= (await functions.call(verifyCodeContract, request)).token;
      await auth.signInWithToken(tokenRef.current);
    },
    {
      onError(error) {
        system.playHaptic('error');
        if (REFUSAL_CODES.includes(getErrorCode(error))) setCode('');
      },
    },
  );

  return {
    code,
    setCodeText(text) {
      const digits = getCodeDigits(text);
      if (signIn.isPending || digits === code) return;
      setCode(digits);
      signIn.clearError();
      if (digits.length === CODE_LENGTH) void signIn.run(digits);
    },
    errorMessage: signIn.errorMessage,
    isComplete: code.length === CODE_LENGTH,
    isPending: signIn.isPending,
    submit: () => void signIn.run(code),
    reset() {
      tokenRef.current = null;
      setCode('');
      signIn.clearError();
    },
  };
}
