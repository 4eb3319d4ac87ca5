import type { Db } from '../tables';

/** Earlier uploads get no time, and so are never swept. */
export async function waitingUploads(db: Db): Promise<void> {
  await db.schema.alterTable('uploads').addColumn('waitingSince', 'text').execute();
  await db.schema.createIndex('uploads_waiting').on('uploads').column('waitingSince').execute();
}
