import type { Commit, Engine, Work } from './engine';
import type { Db } from './tables';

export interface Database {
  /** For a single query that reads. */
  db: Db;
  /** Several reads that see one moment. */
  snapshot<Result>(work: Work<Result>): Promise<Result>;
  /**
   * One transaction, and the only writer among all servers and consoles. So what it checked still holds when it
   * commits, and changes become visible in the order of their numbers.
   */
  write<Result>(work: Work<Result>, commit?: Commit): Promise<Result>;
  scrub(): Promise<void>;
  close(): Promise<void>;
}

export function createDatabase({ db, exclusively, flush, scrub }: Engine): Database {
  // Writers queue here, not on the engine's lock, where they would hold the connections that readers need.
  let lastWrite: Promise<unknown> = Promise.resolve();

  return {
    db,
    scrub,
    snapshot: (work) => db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(work),
    async write(work, commit = 'durable') {
      const committed = lastWrite.then(() => exclusively(work, commit));
      lastWrite = committed.catch(() => {});
      const result = await committed;
      if (commit === 'durable') await flush();
      return result;
    },
    async close() {
      await lastWrite;
      await db.destroy();
    },
  };
}
