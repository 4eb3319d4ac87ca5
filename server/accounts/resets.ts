import type { Db } from '../database/tables';
import { isoTime, type Registry } from '../registry';
import { hashToken, newToken } from './tokens';
import { findUser, replacePasswordHash } from './users';

const LINK_LIFE_MS = 60 * 60 * 1000;
/** However many addresses ask, one mailbox gets no more mails than this in an hour. */
const MAX_LIVE_LINKS = 5;

/** The token for a reset link, or null when no mail is to be sent. */
export const startReset = ({ database, now }: Registry, email: string): Promise<string | null> =>
  database.write(async (db) => {
    const user = await findUser(db, email);
    if (!user?.active) return null;
    await db.deleteFrom('passwordResets').where('expiresAt', '<=', isoTime(now())).execute();
    const live = await db.selectFrom('passwordResets').select('tokenHash').where('userId', '=', user.id).execute();
    if (live.length >= MAX_LIVE_LINKS) return null;
    const token = newToken();
    await db
      .insertInto('passwordResets')
      .values({ tokenHash: hashToken(token), userId: user.id, expiresAt: isoTime(now() + LINK_LIFE_MS) })
      .execute();
    return token;
  });

const findReset = (db: Db, token: string, nowMs: number): Promise<{ userId: string } | undefined> =>
  db
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'passwordResets.userId')
    .select('userId')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', isoTime(nowMs))
    .where('active', '=', 1)
    .executeTakeFirst();

export const isResetOpen = async ({ database, now }: Registry, token: string): Promise<boolean> =>
  (await findReset(database.db, token, now())) !== undefined;

/** False when the link is unknown, used or too old. */
export async function finishReset(registry: Registry, token: string, password: string): Promise<boolean> {
  const passwordHash = await registry.passwords.hash(password);
  return registry.database.write(async (db) => {
    const reset = await findReset(db, token, registry.now());
    if (reset) await replacePasswordHash(db, reset.userId, passwordHash);
    return reset !== undefined;
  });
}
