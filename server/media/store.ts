import { createHash } from 'node:crypto';

export interface MediaStore {
  /** Resolves once the bytes would survive a power cut. */
  put(objectKey: string, bytes: Buffer): Promise<void>;
  /** Synchronous, because it is asked while the write lock is held. */
  has(objectKey: string): boolean;
  get(objectKey: string): Promise<Buffer>;
  remove(objectKey: string): Promise<void>;
}

const FORMATS = [
  { extension: '.jpg', contentType: 'image/jpeg', start: Buffer.from('ffd8ff', 'hex') },
  { extension: '.png', contentType: 'image/png', start: Buffer.from('89504e470d0a1a0a', 'hex') },
];

export const isObjectKey = (text: string): boolean => /^[0-9a-f]{64}\.(jpg|png)$/.test(text);

/** The key that this content is stored under, or null when it is neither JPEG nor PNG. */
export function objectKeyOf(bytes: Buffer): string | null {
  const format = FORMATS.find(({ start }) => start.equals(bytes.subarray(0, start.length)));
  return format ? createHash('sha256').update(bytes).digest('hex') + format.extension : null;
}

export const contentTypeOf = (objectKey: string): string =>
  FORMATS.find(({ extension }) => objectKey.endsWith(extension))!.contentType;
