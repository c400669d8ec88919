import type { DocumentData, DocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';
import type * as z from 'zod';

/** Returns the validated document with its `id`, or null when it does not exist. */
export function parseDocument<T>(schema: z.ZodType<T>, snapshot: DocumentSnapshot): T | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

export function parseDocuments<T>(schema: z.ZodType<T>, snapshot: QuerySnapshot): T[] {
  return snapshot.docs.map((document) => schema.parse({ ...document.data(), id: document.id }));
}

/** Returns the fields to store for `entity`. Its `id` is the document's name, not a field. */
export function getDocumentData<T extends { id: string }>(entity: T): DocumentData {
  const { id, ...data } = entity;
  return data;
}
