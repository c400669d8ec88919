import { useEffect, useMemo, useRef } from 'react';

import type { Unsubscribe } from '../../services/database';
import { addReferenceEntry, type ReferenceStoreDefinition } from '../../stores/feed-references';
import { useMemberState } from '../use-member-state';
import { useServices } from '../use-services';

/**
 * Listens to each of `ids` from its first mention until the caller unmounts, and returns the known
 * documents. Each has its own listener, because the rules refuse a hidden event's.
 */
export function useReferences<T>(
  definition: ReferenceStoreDefinition<T>,
  ids: string[],
): Map<string, T | null> {
  const { database } = useServices();
  const [entries, setEntries] = useMemberState(definition);
  const listenersRef = useRef(new Map<string, Unsubscribe>());
  // A refusal or an error ends a listener. The next change of `ids` starts it again.
  const endedIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const listeners = listenersRef.current;
    const endedIds = endedIdsRef.current;
    const { collection, schema } = definition;
    for (const id of new Set(ids)) {
      if (listeners.has(id) && !endedIds.has(id)) continue;
      endedIds.delete(id);
      listeners.get(id)?.();
      const unsubscribe = database.subscribeToDocument(
        { collection, id, schema },
        {
          onData(document) {
            if (document === null) endedIds.add(id);
            setEntries((current) => addReferenceEntry(current, [id, document], listeners.size));
          },
          // The saved document stays, and the feed's own listener reports the disconnection.
          onDisconnect: () => undefined,
          onError: () => endedIds.add(id),
        },
      );
      listeners.set(id, unsubscribe);
    }
  }, [database, definition, ids, setEntries]);

  useEffect(() => {
    const listeners = listenersRef.current;
    return () => {
      for (const unsubscribe of listeners.values()) unsubscribe();
      listeners.clear();
    };
  }, []);

  return useMemo(() => new Map(entries), [entries]);
}
