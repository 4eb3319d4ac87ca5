import type { Passwords } from './accounts/passwords';
import type { Database } from './database/database';
import type { MediaStore } from './media/store';

/** What the API and the console work on. */
export interface Registry {
  database: Database;
  media: MediaStore;
  passwords: Passwords;
  /** Milliseconds since 1970. */
  now: () => number;
}

export const isoTime = (ms: number): string => new Date(ms).toISOString();

/** A phone's clock may run ahead, and nothing is stored as in the future. */
export const notAfter = (time: string, nowMs: number): string => (Date.parse(time) > nowMs ? isoTime(nowMs) : time);
