import type { Db } from './tables';

export type Work<Result> = (db: Db) => Promise<Result>;

/** `durable` returns only once the commit is on disk; `lazy` lets the next durable commit take it there. */
export type Commit = 'durable' | 'lazy';

/** All that differs between SQLite and PostgreSQL. Queries are written once, against `db`. */
export interface Engine {
  db: Db;
  /** Runs a transaction while no other process writes. */
  exclusively<Result>(work: Work<Result>, commit: Commit): Promise<Result>;
  /** Finishes a durable commit, once the next writer may go on. */
  flush(): Promise<void>;
  /** Clears what deleted and overwritten rows left in the engine's files. */
  scrub(): Promise<void>;
}

export const WRITE_LOCK_TIMEOUT_MS = 60_000;
