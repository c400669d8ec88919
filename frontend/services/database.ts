import type { UserUpdate } from '@quadhop/domain/accounts/user';
import type { AppError } from '@quadhop/domain/errors/app-error';
import type * as z from 'zod';

export type Unsubscribe = () => void;

export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

/** A query as plain data. The field name `id` stands for the document id. */
export interface CollectionQuery<T> {
  collection: string;
  schema: z.ZodType<T>;
  where?: [field: string, operator: FilterOperator, value: unknown][];
  orderBy?: [field: string, direction: 'asc' | 'desc'][];
  /** One value for each `orderBy` field. */
  startAfter?: unknown[];
  limit?: number;
}

export interface DocumentQuery<T> {
  collection: string;
  id: string;
  schema: z.ZodType<T>;
}

export interface Observer<T> {
  /** Receives only data that the server confirmed. An unchanged document keeps its identity. */
  onData(data: T): void;
  /** The server is unreachable. The listener keeps trying, and `onData` follows on success. */
  onDisconnect(): void;
  /** The listener has ended. */
  onError(error: AppError): void;
}

export interface Database {
  subscribeToQuery<T>(query: CollectionQuery<T>, observer: Observer<T[]>): Unsubscribe;
  /** A document that is missing, or that the member may not read, is null. */
  subscribeToDocument<T>(query: DocumentQuery<T>, observer: Observer<T | null>): Unsubscribe;
  getDocuments<T>(query: CollectionQuery<T>): Promise<T[]>;
  /** Retries the connection at once. Firestore's own retry can be a minute away. */
  reconnect(): void;
  updateUser(uid: string, update: UserUpdate): Promise<void>;
}
