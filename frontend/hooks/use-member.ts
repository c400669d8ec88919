import { userSchema, type User, type UserUpdate } from '@quadhop/domain/accounts/user';
import { createContext, use, useCallback, useEffect } from 'react';

import { useLiveDocument, type LiveData } from './use-live-data';
import { useServices } from './use-services';
import { useSession } from './use-session';

export const MemberContext = createContext<User | null>(null);

/** Returns the signed-in member's `users` document. */
export function useMember(): User {
  const member = use(MemberContext);
  if (!member) throw new Error('useMember requires a MemberContext provider');
  return member;
}

/** Listens to the session's `users` document, and signs out when the account no longer exists. */
export function useSessionUser(): LiveData<User | null> {
  const { auth } = useServices();
  const { uid } = useSession();
  const user = useLiveDocument({ collection: 'users', id: uid, schema: userSchema }, 'user');
  const isDeleted = user.isLive && user.data === null;
  useEffect(() => {
    if (isDeleted) void auth.signOut();
  }, [auth, isDeleted]);
  return user;
}

/** Returns the app's only direct write. Run it through `useAction`. */
export function useUpdateMember(): (update: UserUpdate) => Promise<void> {
  const { database } = useServices();
  const { uid } = useSession();
  return useCallback((update) => database.updateUser(uid, update), [database, uid]);
}
