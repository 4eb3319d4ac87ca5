import {
  EDIT_WINDOW_DAYS,
  type EditLock,
  mayDeleteSensors,
  type Registration,
  type RegistrationForm,
  registrationFormSchema,
  type SensorIdentity,
} from '@domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout } from '@/components/common/callout';
import { DiscardDraftButton } from '@/components/common/discard-draft-button';
import { FieldAnchors } from '@/components/common/field-anchor';
import { goBack, returnToShopPicker } from '@/components/common/navigation';
import { Page, PageFooter, PageScroll } from '@/components/common/page';
import { showToast } from '@/components/common/toast';
import { ConsentRow } from '@/components/consent/consent-row';
import { ReadBack } from '@/components/specs/read-back';
import { SpecsCard } from '@/components/specs/specs-card';
import { Button } from '@/components/ui/button';
import { usePhone, useUser, useView } from '@/hooks/use-phone';
import { useRegistrationDraft } from '@/hooks/use-registration-draft';
import { useSaveRegistration } from '@/hooks/use-save-registration';
import { useScrollToField } from '@/hooks/use-scroll-to-field';
import type { OpenedRegistration } from '@/services/open-registration';

import { DeleteSensorButton } from './delete-sensor-button';
import { IdentityCard } from './identity-card';
import { PanelCard } from './panel-card';
import { PhotosCard } from './photos-card';
import { ShopHeader } from './shop-header';

interface RegistrationEditorProps extends PropsWithChildren {
  opened: OpenedRegistration;
  onAddScanned: (scanned: SensorIdentity) => void;
  onDiscarded: () => void;
}

/** The form for one sensor. Its children stand under the shop's name. */
export function RegistrationEditor({
  opened,
  onAddScanned,
  onDiscarded,
  children,
}: RegistrationEditorProps): ReactNode {
  const { t } = useTranslation();
  const { work, drafts } = usePhone();
  const view = useView();
  const user = useUser();
  const form = useForm<RegistrationForm, unknown, Registration>({
    defaultValues: opened.values,
    resolver: zodResolver(registrationFormSchema(view.specs)),
    shouldFocusError: false,
  });
  const draft = useRegistrationDraft(opened, form);
  const saveRegistration = useSaveRegistration(opened);
  const { anchors, scrollRef, contentRef, scrollTo } = useScrollToField();
  const [problem, setProblem] = useState<'storage_full' | EditLock>();
  const [photosArriving, setPhotosArriving] = useState(false);
  const finished = useRef(false);
  const shopId = useWatch({ control: form.control, name: 'shopId' });

  const saved = view.sensor(opened.recordId);
  const lock = saved ? work.lockOn(saved) : null;
  const readOnly = lock !== null;
  const explain = (reason: 'storage_full' | EditLock): string =>
    reason === 'storage_full' ? t('common.storageFull') : t(`registration.lock.${reason}`, { days: EDIT_WINDOW_DAYS });

  const finish = (): void => {
    finished.current = true;
    draft.stop();
    returnToShopPicker();
  };

  const save = (registration: Registration): void => {
    // The second tap of a double tap arrives while the screen is leaving.
    if (finished.current) return;
    const outcome = saveRegistration(registration);
    if (outcome.ok) {
      const shop = view.shop(registration.shopId);
      const reminder = shop?.hasConsent === false ? t('registration.consentMissing', { shop: shop.name }) : undefined;
      showToast(t('registration.saved', { serial: registration.serial }), reminder);
      finish();
    } else if (outcome.reason === 'duplicate') scrollTo('serial');
    else if (outcome.reason === 'shop_gone') scrollTo('shopId');
    else setProblem(outcome.reason);
  };

  const discard = (): void => {
    draft.stop();
    drafts.discard(opened.recordId);
    onDiscarded();
  };

  return (
    <Page
      title={t(readOnly ? 'registration.viewTitle' : saved ? 'registration.editTitle' : 'registration.newTitle')}
      onBack={goBack}
      action={draft.state !== 'none' && <DiscardDraftButton onDiscard={discard} />}
    >
      <FormProvider {...form}>
        <FieldAnchors value={anchors}>
          <PageScroll ref={scrollRef}>
            <View ref={contentRef} collapsable={false} className="gap-3">
              {opened.restored && <Callout tone="muted" message={t('registration.draft.restored')} />}
              {lock && <Callout tone="muted" message={explain(lock)} />}
              <ShopHeader openedShopId={opened.shopId} movable={saved !== undefined && !readOnly} />
              {children}
              <IdentityCard recordId={opened.recordId} readOnly={readOnly} onAddScanned={onAddScanned} />
              <SpecsCard readOnly={readOnly} />
              <PanelCard readOnly={readOnly} />
              <PhotosCard
                recordId={opened.recordId}
                readOnly={readOnly}
                onLeaveApp={draft.keep}
                onArriving={setPhotosArriving}
              />
              <ConsentRow shopId={shopId} />
              {saved && user && mayDeleteSensors(user) && <DeleteSensorButton sensor={saved} onDeleted={finish} />}
            </View>
          </PageScroll>
        </FieldAnchors>
        {!readOnly && (
          <PageFooter>
            {problem && <Callout tone="danger" message={explain(problem)} />}
            {!problem && draft.state === 'not_kept' && (
              <Callout tone="warning" message={t('registration.draft.notKept')} />
            )}
            <ReadBack />
            <Button
              label={t('common.save')}
              busy={photosArriving}
              disabled={photosArriving}
              onPress={() => void form.handleSubmit(save, (errors) => scrollTo(...Object.keys(errors)))()}
            />
          </PageFooter>
        )}
      </FormProvider>
    </Page>
  );
}
