import { idField, type User } from '@domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { prepared, preparedInsert } from '../database/prepared';
import type { Db } from '../database/tables';
import type { MediaStore } from '../media/store';
import { invalid, validated } from '../refusal';
import type { Registry } from '../registry';

const KEY_MAX_LENGTH = 200;

/** One user's write, inside its transaction. */
export interface Write {
  db: Db;
  media: MediaStore;
  user: User;
  nowMs: number;
}

const pathSchema = z.object({ id: idField });
export const pathId = (request: FastifyRequest): string => validated(pathSchema, request.params).id;

const idIn = (value: unknown): string => {
  const id = idField.safeParse((value as { id?: unknown } | null | undefined)?.id);
  return id.success ? id.data : '';
};

const writesUnder = prepared((db, { key, target }: { key: string; target: string }) =>
  db.selectFrom('appliedWrites').selectAll().where('key', '=', key).where('target', '=', target),
);
const noteWrite = preparedInsert('appliedWrites');

/**
 * A handler that applies a write once per `Idempotency-Key`, storing the answer in the same transaction.
 * A key belongs to one method and path. Under another sign-in it is a repeat only if it names the same record, as when
 * a shared phone resends. That reveals nothing, since these answers hold only what `/meta` gives everyone.
 */
export function writeRoute(
  { database, media, now }: Registry,
  apply: (write: Write, request: FastifyRequest) => Promise<object>,
  status = 200,
): (request: FastifyRequest, reply: FastifyReply) => Promise<FastifyReply> {
  return async (request, reply) => {
    const { user } = request;
    const key = String(request.headers['idempotency-key'] ?? '');
    if (key.length > KEY_MAX_LENGTH) throw invalid({ 'Idempotency-Key': 'too_long' });
    const idInPath = idIn(request.params);
    const target = `${request.method} ${request.routeOptions.url!.replace(':id', idInPath)}`;
    const recordId = idInPath || idIn(request.body);

    const answer = await database.write(async (db) => {
      const earlier = key ? await writesUnder(db, { key, target }) : [];
      const first = earlier.find((write) => write.recordId === recordId || write.userId === user.id);
      if (first) return first.answer;

      const answer = JSON.stringify(await apply({ db, media, user, nowMs: now() }, request));
      if (key) await noteWrite(db, { key, target, userId: user.id, recordId, answer });
      return answer;
    });
    return reply.code(status).type('application/json; charset=utf-8').send(answer);
  };
}
