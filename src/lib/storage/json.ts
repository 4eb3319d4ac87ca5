import type { z } from 'zod';

import type { Shelf } from './types';

/** Undefined when the key is absent, or its text is not what the schema describes. */
export function readJson<Value>(shelf: Shelf, key: string, schema: z.ZodType<Value>): Value | undefined {
  const text = shelf.get(key);
  if (text === undefined) return undefined;
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

export const writeJson = (shelf: Shelf, key: string, value: unknown): void => shelf.set(key, JSON.stringify(value));
