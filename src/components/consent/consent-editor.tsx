import { type ConsentSummary, isConsentComplete } from '@domain';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Callout } from '@/components/common/callout';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { DiscardDraftButton } from '@/components/common/discard-draft-button';
import { Page, PageFooter, PageScroll } from '@/components/common/page';
import { showToast } from '@/components/common/toast';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useConsentForm } from '@/hooks/use-consent-form';
import { useSignatureKeeper } from '@/hooks/use-signature-keeper';
import type { ConsentValues, OpenedConsent } from '@/services/open-consent';
import type { ShopView } from '@/stores/records/types';

import { AgreementCard } from './agreement-card';
import { Completeness } from './completeness';
import { describeMissing } from './consent-status';
import { CurrentConsent } from './current-consent';
import { EvidenceCard } from './evidence-card';
import { SignerCard } from './signer-card';

interface ConsentEditorProps {
  shop: ShopView;
  opened: OpenedConsent;
  onDiscarded: () => void;
  onLeave: () => void;
}

export function ConsentEditor({ shop, opened, onDiscarded, onLeave }: ConsentEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, hasDraft, storageFull, save, discard } = useConsentForm(shop.id, opened);
  const keeper = useSignatureKeeper(form);
  const [signing, setSigning] = useState(false);
  const [replacing, setReplacing] = useState<{ old: ConsentSummary; values: ConsentValues } | null>(null);
  const current = shop.consent?.id === opened.id ? null : shop.consent;

  const finish = (values: ConsentValues, replacesId: string | null): void => {
    if (!save(values, replacesId)) return;
    const missing = describeMissing(t, values);
    showToast(t(missing ? 'consent.savedIncomplete' : 'consent.saved'), missing);
    onLeave();
  };
  const submit = async (): Promise<void> => {
    if (form.getValues('method') === 'signature' && !(await keeper.settled())) return;
    await form.handleSubmit((values) => {
      Keyboard.dismiss();
      if (current) setReplacing({ old: current, values });
      else finish(values, shop.consent?.id ?? null);
    })();
  };
  const startOver = (): void => {
    discard();
    onDiscarded();
  };

  const weakens = replacing !== null && replacing.old.complete && !isConsentComplete(replacing.values);
  return (
    <FormProvider {...form}>
      <Page
        title={t('consent.title')}
        onBack={onLeave}
        action={hasDraft && <DiscardDraftButton onDiscard={startOver} />}
      >
        <PageScroll scrollEnabled={!signing}>
          <Text variant="title">{shop.name}</Text>
          {current && (
            <>
              <CurrentConsent consent={current} />
              <Text tone="muted">{t('consent.anotherBelow')}</Text>
            </>
          )}
          <AgreementCard subject="privacy" />
          <AgreementCard subject="installation" />
          <SignerCard />
          <EvidenceCard keeper={keeper} onTouching={setSigning} />
        </PageScroll>
        <PageFooter>
          {storageFull || keeper.storageFull ? (
            <Callout tone="danger" message={t('common.storageFull')} />
          ) : (
            <Completeness />
          )}
          <Button label={t('consent.save')} onPress={() => void submit()} />
        </PageFooter>
      </Page>
      {replacing && (
        <ConfirmSheet
          destructive={weakens}
          title={t('consent.replace.title')}
          message={t(weakens ? 'consent.replace.weakens' : 'consent.replace.message', { shop: shop.name })}
          confirmLabel={t('consent.replace.confirm')}
          onConfirm={() => finish(replacing.values, replacing.old.id)}
          onClose={() => setReplacing(null)}
        >
          {weakens && <Text tone="muted">{describeMissing(t, replacing.values)}</Text>}
        </ConfirmSheet>
      )}
    </FormProvider>
  );
}
