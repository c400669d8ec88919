import { createContext, use, useEffect, useState } from 'react';

import type { MemberSession } from '../stores/member-session';
import { trackSession } from '../stores/session-tracker';
import { useServices } from './use-services';

export const SessionContext = createContext<MemberSession | null>(null);

export function useSession(): MemberSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in member');
  return session;
}

/** Returns null when signed out, and undefined until that is known. */
export function useTrackedSession(): MemberSession | null | undefined {
  const services = useServices();
  const [session, setSession] = useState<MemberSession | null>();
  useEffect(() => trackSession(services, setSession), [services]);
  return session;
}
