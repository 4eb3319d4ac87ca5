import { extinguisherSpecSchema, marketSchema, type Meta, noticeSchema, regionSchema, sortedByName } from '@domain';
import { z } from 'zod';

/** The one key that says which buckets count. It also holds all that Home needs, so that a start reads no bucket. */
export const headSchema = z.object({
  format: z.literal(1),
  generation: z.number(),
  cursor: z.string().nullable(),
  syncedAt: z.string().nullable(),
  refreshedAt: z.string().nullable(),
  regions: z.array(regionSchema),
  markets: z.array(marketSchema),
  specs: z.array(extinguisherSpecSchema),
  notice: noticeSchema.nullable(),
  totals: z.record(z.string(), z.object({ shops: z.number(), withSensor: z.number(), withConsent: z.number() })),
});

export type Head = z.infer<typeof headSchema>;

export const EMPTY_HEAD: Head = {
  format: 1,
  generation: 0,
  cursor: null,
  syncedAt: null,
  refreshedAt: null,
  regions: [],
  markets: [],
  specs: [],
  notice: null,
  totals: {},
};

function merged<Row extends { id: string }>(known: Row[], changed: Row[], sort: (rows: Row[]) => Row[]): Row[] {
  if (changed.length === 0) return known;
  return sort([...new Map([...known, ...changed].map((row) => [row.id, row])).values()]);
}

export const advanceHead = (head: Head, page: Meta): Head => ({
  ...head,
  cursor: page.cursor,
  regions: merged(head.regions, page.regions, sortedByName),
  markets: merged(head.markets, page.markets, sortedByName),
  specs: merged(head.specs, page.specs, (specs) => specs.sort((one, other) => one.maxVolumeL - other.maxVolumeL)),
  notice: page.notice ?? head.notice,
});
