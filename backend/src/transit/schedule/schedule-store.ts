import { gunzipSync, gzipSync } from 'node:zlib';

import { operatorIdSchema, type OperatorId } from '@quadhop/domain/transit/operators';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { getSha256 } from '../../platform/hash';
import { SCHEDULE_FORMAT_VERSION, type Schedule } from './schedule';

const MANIFEST_PATH = `transitSchedules/format-${SCHEDULE_FORMAT_VERSION}`;
/** A document holds 1 MiB. */
const CHUNK_BYTE_COUNT = 900_000;
const VERSION_LENGTH = 16;

const manifestEntrySchema = z.object({ version: z.string(), chunkCount: z.number() });
const manifestSchema = z.partialRecord(operatorIdSchema, manifestEntrySchema);
const chunkSchema = z.object({ bytes: z.instanceof(Uint8Array) });

export type ManifestEntry = z.infer<typeof manifestEntrySchema>;
/** The current schedule version of each operator that has one. */
export type Manifest = z.infer<typeof manifestSchema>;

export interface EncodedSchedule {
  /** A hash of the compiled content. Neither `feed_info.txt` nor the zip's bytes are reliable. */
  version: string;
  bytes: Buffer;
}

export function encodeSchedule(schedule: Schedule): EncodedSchedule {
  const json = Buffer.from(JSON.stringify(schedule));
  return { version: getSha256(json).slice(0, VERSION_LENGTH), bytes: gzipSync(json) };
}

function getChunksPath(operatorId: OperatorId): string {
  return `${MANIFEST_PATH}/${operatorId}`;
}

export async function readManifest(db: Firestore): Promise<Manifest> {
  return manifestSchema.parse((await db.doc(MANIFEST_PATH).get()).data() ?? {});
}

export async function readSchedule(
  db: Firestore,
  operatorId: OperatorId,
  { version, chunkCount }: ManifestEntry,
): Promise<Schedule> {
  const references = Array.from({ length: chunkCount }, (_, chunkIndex) =>
    db.doc(`${getChunksPath(operatorId)}/${version}_${chunkIndex}`),
  );
  const snapshots = await db.getAll(...references);
  const bytes = Buffer.concat(
    snapshots.map((snapshot) => chunkSchema.parse(snapshot.data()).bytes),
  );
  // The gzip checksum and the format version in the path vouch for the content.
  return JSON.parse(gunzipSync(bytes).toString()) as Schedule;
}

/**
 * Writes the chunks, then switches the manifest to them, so a failure keeps the previous version.
 * That version's chunks stay until the next switch, for instances that hold the previous manifest.
 */
export async function writeSchedule(
  db: Firestore,
  operatorId: OperatorId,
  { version, bytes }: EncodedSchedule,
  previousVersion: string | undefined,
): Promise<void> {
  const chunks = db.collection(getChunksPath(operatorId));
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTE_COUNT);
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    const offset = chunkIndex * CHUNK_BYTE_COUNT;
    const chunk = { bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT) };
    await chunks.doc(`${version}_${chunkIndex}`).set(chunk);
  }
  await db.doc(MANIFEST_PATH).set({ [operatorId]: { version, chunkCount } }, { merge: true });

  const storedChunks = await chunks.select().get();
  const obsoleteChunks = storedChunks.docs.filter(
    ({ id }) => ![version, previousVersion].includes(id.slice(0, VERSION_LENGTH)),
  );
  await Promise.all(obsoleteChunks.map((chunk) => chunk.ref.delete()));
}
