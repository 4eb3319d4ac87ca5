import type { Meta, Sensor, Shop } from '@domain';

import { logError } from '@/lib/logging';
import { tryWrite } from '@/lib/storage/errors';
import { readJson, writeJson } from '@/lib/storage/json';
import type { CacheShelf } from '@/lib/storage/types';

import { readTable, tablePrefix, writeRows } from './buckets';
import { advanceHead, EMPTY_HEAD, type Head, headSchema } from './head';
import { Tables } from './tables';

/** What the server said. A method that writes rejects with `WriteFailed`, and then leaves the old cursor. */
export interface Cache {
  head(): Head;
  /** Read from storage when first asked for. A replaced cache has new tables. */
  tables(): Tables;
  /** Null when everything must be downloaded. */
  cursor(): string | null;
  /** Lays changes over what is there. */
  update(pages: Meta[], at: string): Promise<void>;
  /** Writes a new generation, then switches to it. */
  replace(pages: Meta[], at: string): Promise<void>;
  clear(): Promise<void>;
  /** The listener gets the ids of the shops that changed within the same tables. */
  subscribe(listener: (shopIds: string[]) => void): void;
}

const HEAD = 'head';
const ROWS_PER_BREATH = 2000;

export function createCache(shelf: CacheShelf, breathe: () => Promise<void>): Cache {
  let head = readJson(shelf, HEAD, headSchema) ?? EMPTY_HEAD;
  let loaded: Tables | undefined;
  const listeners: ((shopIds: string[]) => void)[] = [];
  const announce = (shopIds: string[]): void => listeners.forEach((listener) => listener(shopIds));

  function tables(): Tables {
    if (loaded) return loaded;
    const read = (loaded = new Tables());
    try {
      readTable<Sensor>(shelf, tablePrefix(head.generation, 'sensors'), (sensor) => read.putSensor(sensor));
      readTable<Shop>(shelf, tablePrefix(head.generation, 'shops'), (shop) => read.putShop(shop));
    } catch {
      logError('Reading the cache', new Error('A bucket is damaged, so all will be downloaded again.'));
      head = { ...head, cursor: null };
    }
    return read;
  }

  async function store(generation: number, shops: Iterable<Shop>, sensors: Iterable<Sensor>): Promise<void> {
    let rows = 0;
    for (const [table, changed] of [['shops', shops] as const, ['sensors', sensors] as const]) {
      for (const written of writeRows(shelf, tablePrefix(generation, table), changed)) {
        if ((rows += written) < ROWS_PER_BREATH) continue;
        rows = 0;
        await shelf.flush();
        await breathe();
      }
    }
  }

  async function storeHead(next: Head): Promise<void> {
    writeJson(shelf, HEAD, next);
    try {
      await shelf.flush();
    } catch (error) {
      // A later flush must not switch to a generation that has been swept since.
      tryWrite(() => writeJson(shelf, HEAD, head));
      throw error;
    }
    head = next;
  }

  function sweepOtherGenerations(): void {
    for (const key of shelf.keys()) if (key !== HEAD && !key.startsWith(`${head.generation}:`)) shelf.remove(key);
  }

  async function replace(pages: Meta[], at: string | null): Promise<void> {
    const fresh = new Tables();
    for (const page of pages) {
      page.sensors.forEach((sensor) => fresh.putSensor(sensor));
      page.shops.forEach((shop) => fresh.putShop(shop));
      await breathe();
    }
    const generation = head.generation + 1;
    const lists = pages.reduce(advanceHead, EMPTY_HEAD);
    try {
      sweepOtherGenerations();
      await store(generation, fresh.allShops(), fresh.allSensors());
      await storeHead({ ...lists, generation, totals: { ...fresh.totals }, syncedAt: at, refreshedAt: at });
      loaded = fresh;
      announce([]);
    } finally {
      tryWrite(sweepOtherGenerations);
    }
    await shelf.flush();
  }

  async function update(pages: Meta[], at: string): Promise<void> {
    const shops = pages.flatMap((page) => page.shops);
    const sensors = pages.flatMap((page) => page.sensors);
    const known = shops.length + sensors.length > 0 ? tables() : loaded;
    // Reading the tables may have found damage.
    if (head.cursor === null) return;

    await store(head.generation, shops, sensors);
    const shopIds = shops.map((shop) => shop.id);
    for (const sensor of sensors) {
      shopIds.push(sensor.shopId, known?.sensor(sensor.id)?.shopId ?? sensor.shopId);
      known?.putSensor(sensor);
    }
    shops.forEach((shop) => known?.putShop(shop));
    try {
      await storeHead({ ...pages.reduce(advanceHead, head), totals: { ...(known ?? head).totals }, syncedAt: at });
    } finally {
      announce(shopIds);
    }
  }

  return {
    head: () => head,
    tables,
    cursor: () => head.cursor,
    update,
    replace,
    clear: () => replace([], null),
    subscribe: (listener) => void listeners.push(listener),
  };
}
