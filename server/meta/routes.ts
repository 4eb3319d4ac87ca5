import type { Meta } from '@domain';
import type { FastifyInstance } from 'fastify';

import type { Registry } from '../registry';
import { readMetaPage } from './page';

export function metaRoutes(app: FastifyInstance, { database }: Registry): void {
  app.get<{ Querystring: { since?: unknown } }>('/meta', async ({ query, user }): Promise<Meta> => {
    const page = await database.snapshot((db) => readMetaPage(db, String(query.since ?? '')));
    return { ...page, user };
  });
}
