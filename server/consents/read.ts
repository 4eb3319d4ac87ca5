import type { Consent } from '@domain';

import type { Db } from '../database/tables';

export async function findConsent(db: Db, id: string): Promise<{ consent: Consent; erased: boolean } | undefined> {
  const row = await db.selectFrom('consents').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) return undefined;
  const paperPhoto = await db
    .selectFrom('photos')
    .select(['id', 'objectKey', 'takenAt'])
    .where('ownerId', '=', id)
    .where('ownerType', '=', 'consent')
    .executeTakeFirst();
  return {
    erased: row.erased === 1,
    consent: {
      id,
      shopId: row.shopId,
      replacesId: row.replacesId,
      privacyAgreed: row.privacyAgreed === 1,
      installAgreed: row.installAgreed === 1,
      signerName: row.signerName,
      signerPhone: row.signerPhone,
      method: row.method,
      signatureKey: row.signatureKey,
      signaturePoints: row.signaturePoints,
      paperPhoto: paperPhoto ?? null,
      noticeVersion: row.noticeVersion,
      signedAt: row.signedAt,
      collectedBy: row.collectedBy,
    },
  };
}
