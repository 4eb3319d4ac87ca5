import { closeSync, fsync, openSync } from 'node:fs';
import { promisify } from 'node:util';

const flushFile = promisify(fsync);

export interface SharedFlush {
  /** Resolves once all that was written before the call is on disk. */
  flush(): Promise<void>;
  close(): void;
}

/** Flushes a file or folder off the event loop. Callers who come while one flush runs share the next. */
export function sharedFlush(path: string, flags: 'r' | 'r+'): SharedFlush {
  // Held open, since Linux reports a failed write only to those who had the file open at the time.
  let descriptor: number | undefined;
  let running = Promise.resolve();
  let next: Promise<void> | undefined;

  function start(opened: number): Promise<void> {
    next = undefined;
    return (running = flushFile(opened));
  }

  return {
    async flush() {
      const opened = (descriptor ??= openSync(path, flags));
      // A failure passes to every later flush: the system has dropped that data, and would now report success.
      await (next ??= running.then(() => start(opened)));
    },
    close() {
      if (descriptor !== undefined) closeSync(descriptor);
      descriptor = undefined;
    },
  };
}
