import { MAX_UPLOAD_BYTES } from '@domain';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { invalid, Refusal } from '../refusal';
import { isoTime, type Registry } from '../registry';
import { mayReadFile } from './access';
import { contentTypeOf, objectKeyOf } from './store';
import { noteUpload } from './uploads';

/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;
const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024, parts: 11 };

const tooLarge = (): Refusal =>
  new Refusal({ error: 'too_large', message: `A file may be up to ${MAX_UPLOAD_BYTES / 1024 / 1024} MB.` });

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw new Refusal({ error: 'unsupported_media' });
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES + ENVELOPE_BYTES) throw tooLarge();

  const chunks: Buffer[] = [];
  const part = await request.file().catch(() => {
    throw invalid({ file: 'unreadable' });
  });
  if (part?.fieldname !== 'file') throw invalid({ file: 'empty' });
  await new Promise<void>((resolve, reject) => {
    const cutShort = (): void => reject(invalid({ file: 'unreadable' }));
    if (part.file.truncated) reject(tooLarge());
    if (part.file.destroyed) cutShort();
    part.file
      .on('data', (chunk: Buffer) => chunks.push(chunk))
      .on('limit', () => reject(tooLarge()))
      .on('error', cutShort)
      .on('close', () => part.file.readableEnded || cutShort())
      .on('end', resolve);
  });
  return Buffer.concat(chunks);
}

export async function mediaRoutes(app: FastifyInstance, { database, media, now }: Registry): Promise<void> {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  await app.register(multipart, { limits: LIMITS });

  app.post('/media', async (request, reply) => {
    const bytes = await readUpload(request);
    const objectKey = objectKeyOf(bytes);
    if (!objectKey) throw new Refusal({ error: 'unsupported_media' });
    const upload = { objectKey, userId: request.user.id, waitingSince: isoTime(now()) };
    // Lazy: no record depends on it, and the one that names the file flushes it.
    await database.write((db) => noteUpload(db, upload), 'lazy');
    await media.put(objectKey, bytes);
    return reply.code(201).send({ objectKey });
  });

  app.get<{ Params: { key: string } }>('/media/:key', async ({ params: { key }, user }, reply) => {
    if (!media.has(key)) throw new Refusal({ error: 'not_found' });
    if (!(await database.snapshot((db) => mayReadFile(db, user, key)))) throw new Refusal({ error: 'forbidden' });
    const bytes = await media.get(key);
    return reply.type(contentTypeOf(key)).send(bytes);
  });
}
