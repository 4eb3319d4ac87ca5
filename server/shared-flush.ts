import { closeSync, fsync, openSync } from 'node:fs';
import { promisify } from 'node:util';

const flushFile = promisify(fsync);

/**
 * A function that resolves once all that was written to a file or folder before the call is on disk.
 * It works off the event loop, and callers who come while one flush runs share the next.
 */
export function sharedFlush(path: string, flags: 'r' | 'r+'): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  // Kept until a restart: the system drops what it could not write, so a second try would report success.
  let failure: unknown;

  async function flush(): Promise<void> {
    next = undefined;
    if (failure) throw failure;
    const descriptor = openSync(path, flags);
    await flushFile(descriptor).catch((error: unknown) => (failure = error));
    closeSync(descriptor);
    if (failure) throw failure;
  }

  return () => {
    if (!next) running = (next = running.then(flush)).catch(() => {});
    return next;
  };
}
