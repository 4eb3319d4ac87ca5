import { consentRequestSchema, isAuthorOrManager } from '@domain';
import type { FastifyInstance } from 'fastify';

import { pathId, writeRoute } from '../http/write-route';
import { Refusal, validated } from '../refusal';
import type { Registry } from '../registry';
import { findConsent } from './read';
import { saveConsent } from './write';

export function consentRoutes(app: FastifyInstance, registry: Registry): void {
  app.put(
    '/consents/:id',
    writeRoute(registry, (write, request) =>
      saveConsent(write, pathId(request), validated(consentRequestSchema, request.body)),
    ),
  );

  app.get('/consents/:id', async (request) => {
    const id = pathId(request);
    const found = await registry.database.snapshot((db) => findConsent(db, id));
    if (!found) throw new Refusal({ error: 'not_found', message: 'No consent has this id.' });
    if (!isAuthorOrManager(request.user, found.consent.collectedBy)) throw new Refusal({ error: 'forbidden' });
    return found.consent;
  });
}
