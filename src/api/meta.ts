import { type Meta, metaSchema } from '@domain';

import type { Answer, Client } from './client';

// A full page on a slow link takes far longer than a write.
const PAGE_TIMEOUT_MS = 120_000;

export const getMeta = (client: Client, since: string | null): Promise<Answer<Meta>> =>
  client({ url: '/meta', params: { since }, timeout: PAGE_TIMEOUT_MS }, metaSchema);
