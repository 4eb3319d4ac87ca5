import type { StoreApi } from 'zustand/vanilla';

import type { Drafts } from '@/stores/drafts/types';
import type { Preferences } from '@/stores/preferences/types';
import type { RecordsState } from '@/stores/records/types';
import type { SessionState } from '@/stores/session/types';
import type { SyncStatus } from '@/stores/sync-status/store';

import type { Account, Failures, Photos, Remote, Sync, Work } from './types';

/** All that the screens may use. */
export interface Phone {
  records: StoreApi<RecordsState>;
  session: StoreApi<SessionState>;
  syncStatus: StoreApi<SyncStatus>;
  preferences: StoreApi<Preferences>;
  drafts: Drafts;
  account: Account;
  work: Work;
  failures: Failures;
  sync: Sync;
  remote: Remote;
  photos: Photos;
  /** The server's time as best known, in ISO form. */
  now(): string;
  newId(): string;
}
