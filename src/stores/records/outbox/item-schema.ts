import { consentSchema, consentSummarySchema, duplicateSchema, sensorSchema, shopSchema, userSchema } from '@domain';
import { z } from 'zod';

import type { Change, Failure } from '../types';

// This is the stored form of unsent work. Whatever a released version wrote must always pass it, or be migrated.

export const photoRefSchema = z.object({
  id: z.string(),
  takenAt: z.string(),
  fileName: z.string().nullable(),
  objectKey: z.string().nullable(),
});

const shop = shopSchema.pick({ id: true, marketId: true, name: true, unitNo: true });

const sensor = sensorSchema
  .omit({ rev: true, installedBy: true, installedAt: true, deleted: true })
  .extend({ photos: z.array(photoRefSchema) });

const consent = consentSchema
  .omit({ signatureKey: true, signedAt: true, collectedBy: true })
  .extend({ signature: photoRefSchema.nullable(), paperPhoto: photoRefSchema.nullable() });

const change: z.ZodType<Change> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('new_shop'), shop }),
  z.object({ kind: z.literal('rename'), name: z.string() }),
  z.object({ kind: z.literal('sensor'), sensor }),
  z.object({ kind: z.literal('deletion'), serial: z.string() }),
  z.object({ kind: z.literal('consent'), consent }),
]);

const failure: z.ZodType<Failure> = z.union([
  z.object({ reason: z.enum(['network', 'server']) }),
  z.object({ reason: z.literal('name_conflict'), existing: shopSchema }),
  z.object({ reason: z.enum(['duplicate_serial', 'duplicate_mac']), existing: duplicateSchema }),
  z.object({ reason: z.literal('invalid'), fields: z.record(z.string(), z.string()) }),
  z.object({ reason: z.enum(['photo_missing', 'photo_refused']), photoId: z.string() }),
  z.object({ reason: z.literal('shop_deleted') }),
  z.object({ reason: z.literal('stale'), current: sensorSchema }),
  z.object({ reason: z.literal('consent_conflict'), current: consentSummarySchema.nullable() }),
  z.object({ reason: z.enum(['deleted', 'forbidden', 'edit_window_closed', 'consent_erased']) }),
]);

export const itemSchema = z.object({
  format: z.literal(1),
  /** Sent as the idempotency key. */
  id: z.string(),
  /** Orders the work, and is its key in storage. */
  seq: z.number(),
  table: z.enum(['shops', 'sensors', 'consents']),
  op: z.enum(['upsert', 'delete']),
  recordId: z.string(),
  change,
  /** Enough to name the shop, and to add it again if it is deleted meanwhile. */
  shop,
  author: userSchema.pick({ id: true, displayName: true }),
  /** When the sensor was installed or the consent signed. */
  recordedAt: z.string(),
  /** The revision that a sensor edit applies to. */
  baseRev: z.number().nullable(),
  draftStamp: z.string().nullable(),
  state: z.enum(['queued', 'sending', 'done', 'failed']),
  attempts: z.number(),
  lastError: failure.nullable(),
  /** Sent, and not refused. Such an item is never altered. */
  mayHaveArrived: z.boolean(),
});

export type Item = z.infer<typeof itemSchema>;
export type ShopFacts = Item['shop'];
