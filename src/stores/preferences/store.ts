import { panelSchema, sensorSchema } from '@domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { tryWrite } from '@/lib/storage/errors';
import { readJson, writeJson } from '@/lib/storage/json';
import type { Shelf } from '@/lib/storage/types';

import type { Preferences } from './types';

const KEY = 'preferences';

const schema = z.object({
  regionId: z.string().nullable().catch(null),
  marketId: z.string().nullable().catch(null),
  saveToLibrary: z.boolean().catch(false),
  libraryDenied: z.boolean().catch(false),
  lastSpecs: sensorSchema.pick({ ratedVoltageV: true, ratedCurrentA: true, phase: true }).nullable().catch(null),
  lastPanel: panelSchema.omit({ id: true }).nullable().catch(null),
});

export function createPreferences(settings: Shelf): StoreApi<Preferences> {
  const store = createStore<Preferences>(() => readJson(settings, KEY, schema) ?? schema.parse({}));
  store.subscribe((preferences) => tryWrite(() => writeJson(settings, KEY, preferences)));
  return store;
}
