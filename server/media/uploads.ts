import { prepared } from '../database/prepared';
import type { Db, Tables } from '../database/tables';
import { isoTime, type Registry } from '../registry';
import { isNamed } from './access';

/** A phone keeps each file until its record is stored, and uploads it again if it has gone. */
const UNUSED_KEPT_MS = 7 * 24 * 60 * 60 * 1000;
const SWEPT_AT_ONCE = 200;

export const noteUpload = prepared((db, upload: Tables['uploads']) =>
  db
    .insertInto('uploads')
    .values(upload)
    .onConflict((conflict) =>
      conflict
        .columns(['objectKey', 'userId'])
        .doUpdateSet({ waitingSince: upload.waitingSince })
        .where('uploads.waitingSince', 'is not', null),
    ),
);

export async function keepForGood(db: Db, objectKey: string): Promise<void> {
  await db.updateTable('uploads').set({ waitingSince: null }).where('objectKey', '=', objectKey).execute();
}

/**
 * Removes the files that no record has named within a week, such as the signature of a refused consent.
 * It goes by this database's own uploads, never by the folder: a wrong database must not empty that.
 */
export async function sweepUploads({ database, media, now }: Registry): Promise<void> {
  const cutoff = isoTime(now() - UNUSED_KEPT_MS);
  async function sweepSome(db: Db): Promise<number> {
    const due = await db
      .selectFrom('uploads')
      .selectAll()
      .where('waitingSince', '<', cutoff)
      .limit(SWEPT_AT_ONCE)
      .execute();
    for (const { objectKey, userId } of due) {
      if (await isNamed(db, objectKey)) {
        await keepForGood(db, objectKey);
        continue;
      }
      await db.deleteFrom('uploads').where('objectKey', '=', objectKey).where('userId', '=', userId).execute();
      const others = await db.selectFrom('uploads').select('userId').where('objectKey', '=', objectKey).execute();
      if (others.length === 0) await media.remove(objectKey);
    }
    return due.length;
  }
  // Requests are answered during each batch's flush.
  while ((await database.write(sweepSome)) === SWEPT_AT_ONCE);
}
