import { sensorRequestSchema } from '@domain';
import type { FastifyInstance } from 'fastify';

import { pathId, writeRoute } from '../http/write-route';
import { validated } from '../refusal';
import type { Registry } from '../registry';
import { deleteSensor, saveSensor } from './write';

export function sensorRoutes(app: FastifyInstance, registry: Registry): void {
  app.put(
    '/sensors/:id',
    writeRoute(registry, (write, request) =>
      saveSensor(write, pathId(request), validated(sensorRequestSchema, request.body)),
    ),
  );
  app.delete(
    '/sensors/:id',
    writeRoute(registry, (write, request) => deleteSensor(write, pathId(request))),
  );
}
