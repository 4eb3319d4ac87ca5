import { isAuthorOrManager, type User } from '@domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionState } from '@/stores/session/types';

import type { Cache } from './cache/cache';
import { isUnsent } from './outbox/item';
import type { Item } from './outbox/item-schema';
import type { Outbox } from './outbox/outbox';
import type { RecordsState, UnsentWork } from './types';
import { createViews } from './view/view';

const WITHHELD = { signerName: '', signerPhone: '', signature: null, signaturePoints: null, paperPhoto: null };

function shownTo(user: User | null, { id, recordId, shop, author, change, state, lastError }: Item): UnsentWork {
  const mayRead = user !== null && isAuthorOrManager(user, author.id);
  return {
    id,
    recordId,
    shopId: shop.id,
    shopName: shop.name,
    author,
    change: change.kind === 'consent' && !mayRead ? { ...change, consent: { ...change.consent, ...WITHHELD } } : change,
    failure: state === 'failed' ? lastError : null,
  };
}

/** What the screens read: the cache and the outbox, as the signed-in user may see them. */
export function createRecords(
  cache: Cache,
  outbox: Outbox,
  session: StoreApi<SessionState>,
  breathe: () => Promise<void>,
): StoreApi<RecordsState> {
  const views = createViews(cache, outbox, breathe);

  function read(changedShopIds: readonly string[] = []): RecordsState {
    const { user } = session.getState();
    const unsent = outbox.items().filter(isUnsent);
    const unreadable = [...outbox.unreadable().keys()];
    return {
      view: views.next(changedShopIds),
      unsent: unsent.map((item) => shownTo(user, item)),
      unreadable,
      pending: new Set(unsent.map((item) => item.shop.id)).size + unreadable.length,
      lastSyncedAt: cache.head().syncedAt,
      lastRefreshedAt: cache.head().refreshedAt,
    };
  }

  const store = createStore<RecordsState>(() => read());
  cache.subscribe((shopIds) => store.setState(read(shopIds)));
  outbox.subscribe(() => store.setState(read()));
  session.subscribe(() => store.setState(read()));
  return store;
}
