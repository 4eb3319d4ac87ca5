import type { PhotoRef } from '@domain';

import { postMedia } from '@/api/media';
import { findBlockers } from '@/stores/records/outbox/dependence';
import { isUnsent, photosOf, withPhotos } from '@/stores/records/outbox/item';
import type { Item } from '@/stores/records/outbox/item-schema';
import type { Failure } from '@/stores/records/types';
import type { Connection } from '@/stores/session/store';

import type { Context } from '../context';
import type { Unreachable } from '../types';
import { deliver, failureOf, unreachable } from './deliver';
import type { Retries } from './retries';

const UPLOADS_AT_ONCE = 3;
// When this many items in a row get no answer, the link is down, and the rest need not each wait for a timeout.
const SILENT_ITEMS_TO_STOP = 3;
const RECORD = 'record';

const lacksKey = (photo: PhotoRef): boolean => photo.objectKey === null;

/** One pass over the outbox: records one by one in saved order, with photo uploads running ahead of them. */
export class Push {
  trouble: Unreachable | null = null;
  private readonly inFlight = new Map<string, Promise<void>>();
  private readonly reuploaded = new Set<string>();
  private sent = 0;
  private silentItems = 0;
  private wentOffline = false;
  private crash: { error: unknown } | null = null;

  constructor(
    private readonly context: Context,
    private readonly connection: Connection,
    private readonly retries: Retries,
  ) {}

  get isLinkDown(): boolean {
    return this.silentItems >= SILENT_ITEMS_TO_STOP || this.wentOffline;
  }

  async run(): Promise<void> {
    if (this.context.outbox.items().some(isUnsent)) await this.context.cache.load();
    const stopWatching = this.context.syncStatus.subscribe((now, before) => {
      if (before.online && !now.online) this.wentOffline = true;
    });
    try {
      for (this.startMore(); this.inFlight.size > 0; this.startMore()) await Promise.race(this.inFlight.values());
    } finally {
      stopWatching();
    }
    if (this.crash) throw this.crash.error;
  }

  private startMore(): void {
    const { outbox, cache, syncStatus } = this.context;
    if (this.crash || this.isLinkDown || this.connection.ended.aborted || !outbox.items().some(isUnsent)) return;

    const blockers = findBlockers(outbox.items(), cache.tables());
    const verdicts = new Map<Item, boolean>();
    const canGo = (item: Item): boolean => {
      if (!verdicts.has(item)) verdicts.set(item, this.isDue(item) && blockers.get(item)!.every(canGo));
      return verdicts.get(item)!;
    };
    const going = [...blockers.keys()].filter(canGo);
    if (going.length === 0) return;
    syncStatus.setState({ activity: 'sending', sent: this.sent, toSend: this.sent + going.length });

    for (const item of going)
      for (const photo of photosOf(item).filter(lacksKey))
        if (this.inFlight.size - Number(this.inFlight.has(RECORD)) < UPLOADS_AT_ONCE)
          this.start(photo.id, () => this.upload(item, photo));

    const next = going.find((item) => blockers.get(item)!.length === 0);
    if (next && !photosOf(next).some(lacksKey)) this.start(RECORD, () => this.send(next));
  }

  private isDue(item: Item): boolean {
    const isOurs = item.table === 'shops' || item.author.id === this.connection.userId;
    return isOurs && item.state !== 'failed' && !this.retries.isWaiting(item);
  }

  private start(name: string, job: () => Promise<void>): void {
    if (this.inFlight.has(name)) return;
    const running = job()
      .catch((error: unknown) => void (this.crash ??= { error }))
      .finally(() => this.inFlight.delete(name));
    this.inFlight.set(name, running);
  }

  private async upload(item: Item, { id: photoId, fileName }: PhotoRef): Promise<void> {
    const { outbox, files } = this.context;
    const file = fileName === null ? null : await files.upload(fileName).catch(() => null);
    if (!file) return this.fail(item, { reason: 'photo_missing', photoId });

    const answer = await postMedia(this.connection.client, file);
    if (!answer.ok) {
      const isBadFile = ['too_large', 'unsupported_media'].includes(answer.refusal.error);
      return this.fail(item, isBadFile ? { reason: 'photo_refused', photoId } : unreachable(answer.refusal));
    }
    this.silentItems = 0;
    // The item may have been edited meanwhile, and a later edit may hold the same photo.
    const isThis = (photo: PhotoRef): boolean => photo.fileName === fileName && lacksKey(photo);
    for (const holder of outbox.items().filter((other) => photosOf(other).some(isThis)))
      outbox.put(withPhotos(holder, (photo) => (isThis(photo) ? { ...photo, ...answer.value } : photo)));
  }

  private async send(item: Item): Promise<void> {
    const { outbox } = this.context;
    // Stored before the request leaves: from here on, an edit must not replace this item.
    outbox.put({ ...item, state: 'sending', mayHaveArrived: true });
    const answer = await deliver(this.connection.client, item);
    const current = outbox.find(item.id);
    if (!current) return;

    const error = answer.ok ? null : answer.refusal.error;
    if (error !== 'network') this.silentItems = 0;
    if (answer.ok || (item.op === 'delete' && (error === 'not_found' || error === 'deleted'))) {
      outbox.put({ ...current, state: 'done', lastError: null });
      this.sent++;
    } else if (error === 'unknown_media') {
      await this.uploadAgain(item.id);
    } else {
      this.fail(item, failureOf(answer.refusal, item));
    }
  }

  /** The server lost or swept a file, and does not say which. A photo whose file has left the phone keeps its key. */
  private async uploadAgain(itemId: string): Promise<void> {
    const { outbox, files } = this.context;
    const names = await files.names();
    const item = outbox.find(itemId);
    if (!item) return;
    const isOnPhone = ({ fileName }: PhotoRef): boolean => fileName !== null && names.includes(fileName);

    if (this.reuploaded.has(itemId)) {
      const lost = photosOf(item).find((photo) => !isOnPhone(photo));
      return this.fail(item, lost ? { reason: 'photo_missing', photoId: lost.id } : { reason: 'server' });
    }
    this.reuploaded.add(itemId);
    const forgetKey = (photo: PhotoRef): PhotoRef => (isOnPhone(photo) ? { ...photo, objectKey: null } : photo);
    outbox.put({ ...withPhotos(item, forgetKey), state: 'queued', mayHaveArrived: false });
  }

  /** `tried` is the item as it was when the request began. */
  private fail(tried: Item, failure: Failure): void {
    const { outbox, syncStatus } = this.context;
    const item = outbox.find(tried.id);
    if (!item || !isUnsent(item) || item.state === 'failed') return;
    if (failure.reason !== 'network' && failure.reason !== 'server')
      return outbox.put({ ...item, state: 'failed', lastError: failure, mayHaveArrived: false });

    this.trouble = { reason: failure.reason };
    if (!syncStatus.getState().online) this.wentOffline = true;
    // Being offline or signed out costs no attempt, and photos that fail together cost one.
    if (this.wentOffline || this.connection.ended.aborted || item.attempts !== tried.attempts) return;
    if (failure.reason === 'network') this.silentItems++;
    this.retries.charge(item, this.trouble);
  }
}
