import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  updateDoc,
  where,
  type DocumentSnapshot,
  type FieldPath,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type * as z from 'zod';

import type { CollectionQuery, Database, DocumentQuery, Observer, Unsubscribe } from '../database';
import { rejectAfterTimeout } from '../reject-after-timeout';
import { throwAppError, toAppError } from './firebase-error';

const DISCONNECT_TIMEOUT_MS = 5000;
const WRITE_TIMEOUT_MS = 15_000;
const LISTENER_OPTIONS = { includeMetadataChanges: true };

function getFieldPath(field: string): string | FieldPath {
  return field === 'id' ? documentId() : field;
}

function buildQuery<T>(firestore: Firestore, source: CollectionQuery<T>): Query {
  return query(
    collection(firestore, source.collection),
    ...(source.where ?? []).map(([field, operator, value]) =>
      where(getFieldPath(field), operator, value),
    ),
    ...(source.orderBy ?? []).map(([field, direction]) => orderBy(getFieldPath(field), direction)),
    ...(source.startAfter ? [startAfter(...source.startAfter)] : []),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}

/** Returns null for a missing or invalid document, so that one bad document never blanks a list. */
function parseDocument<T>(schema: z.ZodType<T>, snapshot: DocumentSnapshot): T | null {
  if (!snapshot.exists()) return null;
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  console.warn(`document ${snapshot.ref.path} does not match its schema: ${result.error.message}`);
  return null;
}

/**
 * Firestore reports no error offline. It delivers `fromCache` snapshots, which are empty or partial,
 * and it also does so briefly while connected. They are withheld, and count as a disconnection
 * when no server snapshot follows within `DISCONNECT_TIMEOUT_MS`.
 */
function createSnapshotFilter<T>(observer: Observer<T>): {
  deliver(data: T, isFromCache: boolean): void;
  cancelTimeout(): void;
} {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const cancelTimeout = (): void => clearTimeout(timeoutId);
  return {
    cancelTimeout,
    deliver(data, isFromCache) {
      cancelTimeout();
      if (isFromCache) timeoutId = setTimeout(() => observer.onDisconnect(), DISCONNECT_TIMEOUT_MS);
      else observer.onData(data);
    },
  };
}

function subscribeToQuery<T>(
  firestore: Firestore,
  source: CollectionQuery<T>,
  observer: Observer<T[]>,
): Unsubscribe {
  const filter = createSnapshotFilter(observer);
  const documentsById = new Map<string, T | null>();
  const unsubscribe = onSnapshot(
    buildQuery(firestore, source),
    LISTENER_OPTIONS,
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') documentsById.delete(change.doc.id);
        else documentsById.set(change.doc.id, parseDocument(source.schema, change.doc));
      }
      const documents = snapshot.docs.flatMap(({ id }) => documentsById.get(id) ?? []);
      filter.deliver(documents, snapshot.metadata.fromCache);
    },
    (error) => {
      filter.cancelTimeout();
      observer.onError(toAppError(error));
    },
  );
  return () => {
    filter.cancelTimeout();
    unsubscribe();
  };
}

function subscribeToDocument<T>(
  firestore: Firestore,
  source: DocumentQuery<T>,
  observer: Observer<T | null>,
): Unsubscribe {
  const filter = createSnapshotFilter(observer);
  const unsubscribe = onSnapshot(
    doc(firestore, source.collection, source.id),
    LISTENER_OPTIONS,
    (snapshot) =>
      filter.deliver(parseDocument(source.schema, snapshot), snapshot.metadata.fromCache),
    (error) => {
      filter.cancelTimeout();
      if (error.code === 'permission-denied') observer.onData(null);
      else observer.onError(toAppError(error));
    },
  );
  return () => {
    filter.cancelTimeout();
    unsubscribe();
  };
}

export function createFirestoreDatabase(firestore: Firestore): Database {
  return {
    subscribeToQuery: (source, observer) => subscribeToQuery(firestore, source, observer),
    subscribeToDocument: (source, observer) => subscribeToDocument(firestore, source, observer),
    async getDocuments(source) {
      const snapshot = await getDocsFromServer(buildQuery(firestore, source)).catch(throwAppError);
      return snapshot.docs.flatMap((document) => parseDocument(source.schema, document) ?? []);
    },
    reconnect: () => void disableNetwork(firestore).then(() => enableNetwork(firestore)),
    // A direct write stays pending for as long as the server is unreachable.
    updateUser: (uid, update) =>
      rejectAfterTimeout(
        updateDoc(doc(firestore, 'users', uid), update).catch(throwAppError),
        WRITE_TIMEOUT_MS,
      ),
  };
}
