import { z } from 'zod';

import { tryWrite } from '@/lib/storage/errors';
import { readJson, writeJson } from '@/lib/storage/json';
import type { Shelf } from '@/lib/storage/types';
import { photoRefSchema } from '@/stores/records/outbox/item-schema';

import type { Draft } from './types';

export interface StoredDraft {
  userId: string;
  /** Names this state of the draft. The outbox item made from it carries the same stamp. */
  stamp: string;
  order: number;
  draft: Draft;
}

/** Every user's drafts. */
export interface DraftStore {
  all(): StoredDraft[];
  get(userId: string, recordId: string): StoredDraft | undefined;
  put(userId: string, draft: Draft): void;
  /** Gone from memory even if storage refuses. */
  remove(stored: StoredDraft): void;
}

const schema: z.ZodType<StoredDraft> = z.object({
  userId: z.string(),
  stamp: z.string(),
  order: z.number(),
  draft: z.object({
    kind: z.enum(['sensor', 'consent']),
    recordId: z.string(),
    shopId: z.string(),
    basis: z.object({ rev: z.number().nullable(), itemId: z.string().nullable() }).nullable(),
    values: z.unknown(),
    photos: z.array(photoRefSchema),
  }),
});

const keyOf = (userId: string, recordId: string): string => `${userId}:${recordId}`;

/** `onReplaced` gets each draft that was overwritten or removed. */
export function createDraftStore(shelf: Shelf, newId: () => string, onReplaced: (draft: Draft) => void): DraftStore {
  const drafts = new Map<string, StoredDraft>();
  let order = 0;
  for (const key of shelf.keys()) {
    const stored = readJson(shelf, key, schema);
    if (stored) drafts.set(key, stored);
    order = Math.max(order, stored?.order ?? 0);
  }

  return {
    all: () => [...drafts.values()].sort((one, other) => other.order - one.order),
    get: (userId, recordId) => drafts.get(keyOf(userId, recordId)),
    put(userId, draft) {
      const key = keyOf(userId, draft.recordId);
      const before = drafts.get(key);
      const stored = { userId, stamp: newId(), order: ++order, draft };
      writeJson(shelf, key, stored);
      drafts.set(key, stored);
      if (before) onReplaced(before.draft);
    },
    remove({ userId, draft }) {
      const key = keyOf(userId, draft.recordId);
      drafts.delete(key);
      if (tryWrite(() => shelf.remove(key))) onReplaced(draft);
    },
  };
}
