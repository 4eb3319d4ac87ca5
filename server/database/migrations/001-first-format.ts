import type { Range } from '@domain';
import { sql } from 'kysely';

import { SAMPLE_NOTICE } from '../../consents/sample-notice';
import { recordChange } from '../changes';
import type { Db } from '../tables';

const text = (name: string): string => `"${name}" text not null`;
const key = (name: string): string => `${text(name)} primary key`;
const link = (name: string, table: string): string => `${text(name)} references ${table} (id)`;
const flag = (name: string): string => `"${name}" integer not null check ("${name}" in (0, 1))`;
const oneOf = (name: string, values: readonly string[]): string =>
  `${text(name)} check ("${name}" in ('${values.join("', '")}'))`;
const sized = (name: string, { min, max }: Range): string =>
  `${text(name)} check (length("${name}") between ${min} and ${max})`;
const code = (name: string, length: Range, alphabet: string): string =>
  `${sized(name, length)} check (ltrim("${name}", '${alphabet}') = '')`;
const whole = (name: string, { min, max }: Range): string =>
  `"${name}" integer not null check ("${name}" between ${min} and ${max} and "${name}" = round("${name}"))`;
const tenths = (name: string, { min, max }: Range): string =>
  `"${name}" double precision not null
   check ("${name}" between ${min} and ${max} and "${name}" = round("${name}" * 10) / 10)`;
const SEQ = 'seq integer not null';

// The limits are written out, not taken from the domain: changing a rule must not change a released format.
const DIMENSION_RANGE = { min: 50, max: 3000 };
const VOLUME_RANGE = { min: 0.1, max: 27000 };

const TABLES: Record<string, string[]> = {
  changes: [`${SEQ} primary key`, text('token')],
  users: [
    key('id'),
    `${text('email')} unique`,
    oneOf('role', ['installer', 'manager']),
    text('displayName'),
    flag('active'),
    text('passwordHash'),
  ],
  sessions: [key('tokenHash'), link('userId', 'users'), text('lastUsedAt')],
  passwordResets: [key('tokenHash'), link('userId', 'users'), text('expiresAt')],
  regions: [key('id'), text('name'), SEQ],
  markets: [key('id'), link('regionId', 'regions'), text('name'), text('code'), SEQ],
  specs: [key('id'), text('label'), tenths('maxVolumeL', VOLUME_RANGE), SEQ],
  notices: ['version integer not null primary key', text('privacy'), text('installation'), SEQ],
  shops: [
    key('id'),
    link('marketId', 'markets'),
    sized('name', { min: 1, max: 60 }),
    text('nameKey'),
    '"unitNo" text',
    text('createdBy'),
    text('createdAt'),
    text('updatedAt'),
    flag('deleted'),
    '"consentId" text',
    '"consentErasedAt" text',
    SEQ,
  ],
  importedShops: [link('marketId', 'markets'), text('nameKey'), 'primary key ("marketId", "nameKey")'],
  sensors: [
    key('id'),
    'rev integer not null',
    link('shopId', 'shops'),
    code('serial', { min: 6, max: 20 }, 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789-'),
    code('mac', { min: 12, max: 12 }, '0123456789ABCDEF'),
    whole('ratedVoltageV', { min: 100, max: 480 }),
    tenths('ratedCurrentA', { min: 1, max: 400 }),
    oneOf('phase', ['single', 'three']),
    oneOf('entryMethod', ['qr', 'manual']),
    link('installedBy', 'users'),
    text('installedAt'),
    flag('deleted'),
    SEQ,
  ],
  // Panels and photos are keyed by their owner: a registration made anew may bring the same ids again.
  panels: [
    text('id'),
    `${link('sensorId', 'sensors')} primary key`,
    whole('widthMm', DIMENSION_RANGE),
    whole('heightMm', DIMENSION_RANGE),
    whole('depthMm', DIMENSION_RANGE),
    tenths('protectedVolumeL', VOLUME_RANGE),
    link('extinguisherSpecId', 'specs'),
  ],
  photos: [
    text('id'),
    oneOf('ownerType', ['sensor', 'consent']),
    text('ownerId'),
    whole('position', { min: 0, max: 5 }),
    text('objectKey'),
    text('takenAt'),
    'primary key ("ownerId", "ownerType", "position")',
  ],
  consents: [
    key('id'),
    link('shopId', 'shops'),
    '"replacesId" text',
    flag('privacyAgreed'),
    flag('installAgreed'),
    text('signerName'),
    text('signerPhone'),
    oneOf('method', ['signature', 'paper']),
    '"signatureKey" text',
    '"signaturePoints" integer',
    '"paperPhotoId" text',
    '"noticeVersion" integer not null references notices (version)',
    text('signedAt'),
    link('collectedBy', 'users'),
    flag('complete'),
    flag('erased'),
    SEQ,
  ],
  uploads: [text('objectKey'), link('userId', 'users'), 'primary key ("objectKey", "userId")'],
  appliedWrites: [
    text('key'),
    text('target'),
    link('userId', 'users'),
    text('recordId'),
    text('answer'),
    'primary key ("key", "target", "userId")',
  ],
};

const INDEXES = [
  'unique index shops_name on shops ("marketId", "nameKey") where deleted = 0',
  'index shops_seq on shops (seq)',
  'unique index sensors_serial on sensors (serial) where deleted = 0',
  'unique index sensors_mac on sensors (mac) where deleted = 0',
  'index sensors_shop on sensors ("shopId")',
  'index sensors_seq on sensors (seq)',
  'index photos_file on photos ("objectKey")',
  'index consents_shop on consents ("shopId")',
  'index consents_signature on consents ("signatureKey")',
];

export async function firstFormat(db: Db): Promise<void> {
  for (const [table, columns] of Object.entries(TABLES))
    await sql.raw(`create table "${table}" (${columns.join(', ')})`).execute(db);
  for (const index of INDEXES) await sql.raw(`create ${index}`).execute(db);
  await db
    .insertInto('notices')
    .values({ version: 1, ...SAMPLE_NOTICE, seq: await recordChange(db) })
    .execute();
}
