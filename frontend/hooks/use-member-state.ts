import { useCallback, type Dispatch, type SetStateAction } from 'react';
import { useStore } from 'zustand';

import type { MemberStoreDefinition } from '../stores/member-session';
import { useSession } from './use-session';

/** Like `useState`, but shared by every user of `definition` and discarded at sign-out. */
export function useMemberState<T>(
  definition: MemberStoreDefinition<T>,
): [T, Dispatch<SetStateAction<T>>] {
  const store = useSession().getStore(definition);
  const setState = useCallback(
    (update: SetStateAction<T>) => store.setState(update, true),
    [store],
  );
  return [useStore(store), setState];
}
