import type { Registration } from '@domain';

import type { OpenedRegistration } from '@/services/open-registration';
import type { Outcome, Work } from '@/services/types';

import { usePhone } from './use-phone';
import { useSaveToLibrary } from './use-save-to-library';

type SaveOutcome = ReturnType<Work['saveSensor']> | Outcome<{ reason: 'shop_gone' }>;

export function useSaveRegistration({
  recordId,
  basis,
  untouched,
}: OpenedRegistration): (registration: Registration) => SaveOutcome {
  const phone = usePhone();
  const library = useSaveToLibrary();
  return (registration) => {
    const { view } = phone.records.getState();
    const shop = view.shop(registration.shopId);
    if (!shop) return { ok: false, reason: 'shop_gone' };
    const panel = { ...registration.panel, id: view.sensor(recordId)?.panel.id ?? phone.newId() };
    const outcome = phone.work.saveSensor({ ...registration, id: recordId, shopId: shop.id, panel }, basis);
    if (outcome.ok)
      library.saveAll(registration.photos.filter((photo) => !untouched.photos.some(({ id }) => id === photo.id)));
    return outcome;
  };
}
