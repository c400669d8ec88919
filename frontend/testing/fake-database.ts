import type { UserUpdate } from '@quadhop/domain/accounts/user';
import type { AppError } from '@quadhop/domain/errors/app-error';

import type {
  CollectionQuery,
  Database,
  DocumentQuery,
  FilterOperator,
  Observer,
  Unsubscribe,
} from '../services/database';
import { assertQueryIsIndexed } from './query-indexes';

type StoredDocument = { id: string } & Record<string, unknown>;

interface Listener {
  collection: string;
  observer: Observer<never>;
  deliver(): void;
}

function compareValues(first: unknown, second: unknown): number {
  const [left, right] = [first, second].map((value) =>
    value instanceof Date ? value.getTime() : value,
  );
  if (left === right) return 0;
  return (left as number) < (right as number) ? -1 : 1;
}

const OPERATORS: Record<FilterOperator, (actual: unknown, expected: unknown) => boolean> = {
  '==': (actual, expected) => compareValues(actual, expected) === 0,
  '<': (actual, expected) => compareValues(actual, expected) < 0,
  '<=': (actual, expected) => compareValues(actual, expected) <= 0,
  '>': (actual, expected) => compareValues(actual, expected) > 0,
  '>=': (actual, expected) => compareValues(actual, expected) >= 0,
  in: (actual, expected) => (expected as unknown[]).includes(actual),
  'array-contains': (actual, expected) => (actual as unknown[]).includes(expected),
};

/** An in-memory `Database` for screen tests. It applies no security rules. */
export class FakeDatabase implements Database {
  readonly listeners = new Set<Listener>();
  private readonly collections = new Map<string, StoredDocument[]>();
  readonly reconnect = jest.fn();
  private isReachable = true;

  /** Adds or replaces `documents`, and notifies the listeners. */
  setDocuments(collection: string, documents: { id: string }[]): void {
    const ids = new Set(documents.map(({ id }) => id));
    const otherDocuments = this.getCollection(collection).filter(({ id }) => !ids.has(id));
    this.replaceCollection(collection, [...otherDocuments, ...documents]);
  }

  deleteDocument(collection: string, id: string): void {
    this.replaceCollection(
      collection,
      this.getCollection(collection).filter((document) => document.id !== id),
    );
  }

  /** While unreachable, listeners receive nothing, as Firestore's do. */
  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    for (const listener of [...this.listeners]) {
      if (isReachable) listener.deliver();
      else listener.observer.onDisconnect();
    }
  }

  failListeners(collection: string, error: AppError): void {
    for (const listener of [...this.listeners]) {
      if (listener.collection === collection) listener.observer.onError(error);
    }
  }

  subscribeToQuery<T>(query: CollectionQuery<T>, observer: Observer<T[]>): Unsubscribe {
    assertQueryIsIndexed(query);
    return this.addListener(query.collection, observer, () => this.runQuery(query));
  }

  subscribeToDocument<T>(query: DocumentQuery<T>, observer: Observer<T | null>): Unsubscribe {
    return this.addListener(
      query.collection,
      observer,
      () => this.runQuery({ ...query, where: [['id', '==', query.id]] })[0] ?? null,
    );
  }

  async getDocuments<T>(query: CollectionQuery<T>): Promise<T[]> {
    assertQueryIsIndexed(query);
    return this.runQuery(query);
  }

  async updateUser(uid: string, update: UserUpdate): Promise<void> {
    const user = this.getCollection('users').find(({ id }) => id === uid);
    this.setDocuments('users', [{ ...user, ...update, id: uid }]);
  }

  private getCollection(collection: string): StoredDocument[] {
    return this.collections.get(collection) ?? [];
  }

  private replaceCollection(collection: string, documents: StoredDocument[]): void {
    this.collections.set(collection, documents);
    for (const listener of [...this.listeners]) {
      if (listener.collection === collection) listener.deliver();
    }
  }

  private addListener<T>(
    collection: string,
    observer: Observer<T>,
    readData: () => T,
  ): Unsubscribe {
    const listener = {
      collection,
      observer,
      deliver: () => this.isReachable && observer.onData(readData()),
    };
    this.listeners.add(listener);
    listener.deliver();
    return () => this.listeners.delete(listener);
  }

  private runQuery<T>({
    collection,
    where = [],
    orderBy = [],
    startAfter,
    limit,
  }: CollectionQuery<T>): T[] {
    const getSortValues = (document: StoredDocument): unknown[] =>
      orderBy.map(([field]) => document[field]);
    function compareToValues(document: StoredDocument, values: unknown[]): number {
      const results = orderBy.map(
        ([field, direction], index) =>
          compareValues(document[field], values[index]) * (direction === 'asc' ? 1 : -1),
      );
      return results.find((result) => result !== 0) ?? 0;
    }
    return this.getCollection(collection)
      .filter((document) =>
        where.every(([field, operator, value]) => OPERATORS[operator](document[field], value)),
      )
      .filter((document) => !startAfter || compareToValues(document, startAfter) > 0)
      .sort((first, second) => compareToValues(first, getSortValues(second)))
      .slice(0, limit) as T[];
  }
}
