import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openConsentScreen, openRegistrationScreen } from '@/components/common/navigation';
import { showToast } from '@/components/common/toast';
import { RenameShopSheet } from '@/components/shops/shop-name-sheet';
import { Button } from '@/components/ui/button';
import { usePhone } from '@/hooks/use-phone';
import type { Failure, UnsentWork } from '@/stores/records/types';

/** What mends this failure, short of discarding the work. */
export function WaysOut({ work, failure }: { work: UnsentWork; failure: Failure }): ReactNode {
  const { t } = useTranslation();
  const { failures } = usePhone();
  const [renaming, setRenaming] = useState(false);
  const { id, shopId, change } = work;
  const action = (label: string, act: (itemId: string) => { ok: boolean }): ReactNode => (
    <Button label={label} onPress={() => act(id).ok || showToast(t('common.storageFull'))} />
  );
  const adoptExisting = (): { ok: boolean } => {
    const outcome = failures.adoptExistingShop(id);
    if (outcome.ok && change.kind === 'rename') openRegistrationScreen(outcome.shopId);
    return outcome;
  };
  const edit = (): void =>
    change.kind === 'consent' ? openConsentScreen(shopId, id) : openRegistrationScreen(shopId, work.recordId);

  switch (failure.reason) {
    case 'network':
    case 'server':
      return action(t('common.retry'), failures.retry);
    case 'name_conflict':
      return (
        <>
          {action(t('shops.openExisting'), adoptExisting)}
          <Button variant="outline" label={t('shops.anotherName')} onPress={() => setRenaming(true)} />
          {renaming && (
            <RenameShopSheet
              shop={{ id: shopId, name: work.shopName }}
              onClose={() => setRenaming(false)}
              onUseExisting={(existingId) =>
                existingId === failure.existing.id ? adoptExisting() : openRegistrationScreen(existingId)
              }
            />
          )}
        </>
      );
    case 'duplicate_serial':
    case 'duplicate_mac':
    case 'invalid':
    case 'photo_missing':
    case 'photo_refused':
      return (
        (change.kind === 'sensor' || change.kind === 'consent') && <Button label={t('failures.edit')} onPress={edit} />
      );
    case 'shop_deleted':
      return action(t('failures.addShopAgain'), failures.addShopAgain);
    case 'stale':
    case 'consent_conflict':
      return action(t('failures.useMine'), failures.overwrite);
    case 'deleted':
      return change.kind === 'sensor' && action(t('failures.registerAsNew'), failures.registerAsNew);
    default:
      return null;
  }
}
