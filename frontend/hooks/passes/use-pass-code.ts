import type { Pass } from '@quadhop/domain/passes/pass';
import { formatPassCode } from '@quadhop/domain/passes/pass-code';
import { useEffect, useState } from 'react';

import { getTokenSecretName, ISSUED_TOKENS } from '../../stores/passes-stores';
import { useMemberState } from '../use-member-state';
import { useServices } from '../use-services';
import { useSession } from '../use-session';

/**
 * Returns the text of the pass's QR code, null when this phone does not hold the pass's current
 * token, and undefined until that is known.
 */
export function usePassCode({ eventId, tokenHash }: Pass): string | null | undefined {
  const { system } = useServices();
  const { storage } = useSession();
  const [issuedTokens] = useMemberState(ISSUED_TOKENS);
  const issuedToken = issuedTokens[eventId];
  const [result, setResult] = useState<{ tokenHash: string; code: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    async function loadCode(): Promise<void> {
      const token = issuedToken ?? (await storage.readSecret(getTokenSecretName(eventId)));
      const isValid = token !== null && (await system.getSha256(token)) === tokenHash;
      const code = isValid ? formatPassCode({ eventId, token }) : null;
      if (isCurrent) setResult({ tokenHash, code });
    }
    void loadCode();
    return () => {
      isCurrent = false;
    };
  }, [eventId, tokenHash, issuedToken, storage, system]);

  return result?.tokenHash === tokenHash ? result.code : undefined;
}
