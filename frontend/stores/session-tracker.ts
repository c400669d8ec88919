import type { Unsubscribe } from '../services/database';
import type { Services } from '../services/services';
import { MemberSession } from './member-session';
import { MemberStorage } from './member-storage';
import { closeDialog } from './overlay-store';

export const LAST_UID_KEY = 'quadhop.lastUid';

/**
 * Reports the session of the signed-in member, or null, and erases a session's data when it ends.
 * Firebase Auth contacts its server before it reports a stored sign-in. The last uid is reported
 * first, so that cached lists appear with no network wait.
 */
export function trackSession(
  services: Services,
  onChange: (session: MemberSession | null) => void,
): Unsubscribe {
  let session: MemberSession | null = null;

  async function endSession(endedSession: MemberSession): Promise<void> {
    endedSession.stopListeners();
    closeDialog();
    await Promise.allSettled([endedSession.storage.erase(), services.push.cancelAllReminders()]);
    await Promise.allSettled([services.storage.removeItem(LAST_UID_KEY)]);
  }

  async function switchSession(uid: string | null): Promise<void> {
    if (session?.uid === uid) return;
    const previousSession = session;
    session = uid ? new MemberSession(uid, await MemberStorage.load(services, uid)) : null;
    onChange(session);
    if (previousSession) await endSession(previousSession);
    if (uid) await Promise.allSettled([services.storage.setItem(LAST_UID_KEY, uid)]);
  }

  async function restoreSession(): Promise<void> {
    const lastUid = await services.storage.getItem(LAST_UID_KEY).catch(() => null);
    if (lastUid) await switchSession(lastUid);
  }

  let lastSwitch = restoreSession();
  const unsubscribe = services.auth.subscribe((uid) => {
    lastSwitch = lastSwitch.then(() => switchSession(uid));
  });
  return () => {
    unsubscribe();
    session?.stopListeners();
  };
}
