import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDraftButton } from '@/components/common/discard-draft-button';
import { EmptyState } from '@/components/common/empty-state';
import { Page } from '@/components/common/page';
import { usePhone, useView } from '@/hooks/use-phone';
import { openConsent } from '@/services/open-consent';

import { ConsentEditor } from './consent-editor';

interface ConsentPageProps {
  shopId: string;
  /** An unsent consent to reopen. */
  itemId?: string;
  onLeave: () => void;
}

export function ConsentPage({ shopId, itemId, onLeave }: ConsentPageProps): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const shop = useView().shop(shopId);
  const [opened, setOpened] = useState(() => openConsent(phone, shopId, itemId));
  const [discards, setDiscards] = useState(0);

  if (!shop || !opened.ok) {
    const reason = opened.ok ? 'not_found' : opened.reason;
    const draft = shop ? undefined : phone.drafts.forShop(shopId, 'consent');
    const discard = (recordId: string): void => {
      phone.drafts.discard(recordId);
      onLeave();
    };
    return (
      <Page
        action={draft && <DiscardDraftButton onDiscard={() => discard(draft.recordId)} />}
        title={t('consent.title')}
        onBack={onLeave}
      >
        <EmptyState icon={FileX} title={t('consent.cannotOpen.title')} detail={t(`consent.cannotOpen.${reason}`)} />
      </Page>
    );
  }

  const startOver = (): void => {
    setOpened(openConsent(phone, shopId, itemId));
    setDiscards(discards + 1);
  };
  return <ConsentEditor key={discards} shop={shop} opened={opened} onDiscarded={startOver} onLeave={onLeave} />;
}
