import { randomUUID } from 'node:crypto';
import { existsSync, writeFile } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { sharedFlush } from '../shared-flush';
import { isObjectKey, type MediaStore } from './store';

const ABANDONED_AFTER_MS = 60 * 60 * 1000;

// Not the one of `fs/promises`, whose file handles cost several times as much of the event loop.
const write = promisify(writeFile);

/** A new or removed name is on disk only once its folder is. Windows cannot flush a folder. */
const folderFlush = (folder: string): (() => Promise<void>) =>
  process.platform === 'win32' ? async () => {} : sharedFlush(folder, 'r').flush;

/** Removes what a killed server left half written. Newer files may be another server's work in progress. */
async function removeAbandoned(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const file = await stat(join(folder, name)).catch(() => null);
    if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) await rm(join(folder, name), { force: true });
  }
}

export async function openMediaFolder(folder: string): Promise<MediaStore> {
  const incoming = join(folder, 'incoming');
  if (await mkdir(incoming, { recursive: true })) await folderFlush(dirname(folder))();
  await removeAbandoned(incoming);

  const flushNames = folderFlush(folder);
  const has = (objectKey: string): boolean => isObjectKey(objectKey) && existsSync(join(folder, objectKey));

  // A file gets its name only when it is whole, so that a name is proof of its content.
  async function writeWhole(objectKey: string, bytes: Buffer): Promise<void> {
    const partial = join(incoming, randomUUID());
    try {
      await write(partial, bytes, { flush: true });
      await rename(partial, join(folder, objectKey));
    } catch (error) {
      await rm(partial, { force: true });
      throw error;
    }
  }

  return {
    has,
    async put(objectKey, bytes) {
      if (!has(objectKey)) await writeWhole(objectKey, bytes);
      // Also for a repeat: the first upload may not have got this far.
      await flushNames();
    },
    get: (objectKey) => readFile(join(folder, objectKey)),
    async remove(objectKey) {
      await rm(join(folder, objectKey), { force: true });
      await flushNames();
    },
  };
}
