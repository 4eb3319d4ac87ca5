import { blankForm, type RegistrationForm, registrationToForm, type SensorIdentity } from '@domain';

import type { EditBasis } from '@/stores/records/types';

import type { Phone } from './phone';

/** What a registration form starts from. */
export interface OpenedRegistration {
  recordId: string;
  shopId: string;
  /** Null for a sensor that has never been saved. */
  basis: EditBasis | null;
  /** The saved record, or a blank form. */
  untouched: RegistrationForm;
  values: RegistrationForm;
  restored: boolean;
}

/** Opens that record. With none named: the shop's draft, else its newest sensor, else a new one. */
export function openRegistration(phone: Phone, shopId: string, namedId?: string): OpenedRegistration {
  const { view } = phone.records.getState();
  const recordId =
    namedId ?? phone.drafts.forShop(shopId, 'sensor')?.recordId ?? view.sensorsOf(shopId)[0]?.id ?? phone.newId();
  const sensor = view.sensor(recordId);
  const draft = phone.drafts.get(recordId);
  const untouched = sensor ? registrationToForm(sensor) : blankForm(shopId);
  return {
    recordId,
    shopId,
    basis: draft ? draft.basis : (sensor?.basis ?? null),
    untouched,
    values: draft ? (draft.values as RegistrationForm) : untouched,
    restored: draft !== undefined,
  };
}

/** Opens a form for one more sensor: filled in from a scan, else the unfinished one, else blank. */
export function openAnotherSensor(phone: Phone, shopId: string, scanned?: SensorIdentity): OpenedRegistration {
  if (scanned) {
    const opened = openRegistration(phone, shopId, phone.newId());
    return { ...opened, values: { ...opened.values, ...scanned, entryMethod: 'qr' } };
  }
  const unfinished = phone.drafts
    .list()
    .find((draft) => draft.kind === 'sensor' && draft.shopId === shopId && draft.basis === null);
  return openRegistration(phone, shopId, unfinished?.recordId ?? phone.newId());
}
