import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Callout } from '@/components/common/callout';
import { ValueRow } from '@/components/common/value-row';
import { Thumbnail } from '@/components/photos/thumbnail';
import { useConsentDetails } from '@/hooks/use-consent-details';
import { usePalette } from '@/hooks/use-palette';

import { describeMissing } from './consent-status';

/** Who signed, to what, and the proof. Only for the collector and managers. */
export function ConsentDetails({ consentId }: { consentId: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const details = useConsentDetails(consentId);
  if (!details) return <ActivityIndicator aria-label={t('consent.loading')} color={palette.muted} />;
  if (!details.ok) return <Callout tone="warning" message={t(`consent.noDetails.${details.reason}`)} />;

  const { consent } = details;
  const evidence = consent.method === 'signature' ? consent.signature : consent.paperPhoto;
  const missing = describeMissing(t, consent);
  const answer = (agreed: boolean): string => t(agreed ? 'consent.agreed' : 'consent.notAgreed');
  return (
    <>
      {missing && <Callout tone="muted" message={missing} />}
      <ValueRow label={t('consent.signerName')} value={consent.signerName || t('consent.notGiven')} />
      <ValueRow label={t('consent.phone')} value={consent.signerPhone || t('consent.notGiven')} />
      <ValueRow label={t('consent.privacy.title')} value={answer(consent.privacyAgreed)} />
      <ValueRow label={t('consent.installation.title')} value={answer(consent.installAgreed)} />
      <ValueRow label={t('consent.wordingVersion')} value={String(consent.noticeVersion)} />
      {evidence && (
        <Thumbnail
          photo={evidence}
          label={t(`consent.method.${consent.method}`)}
          fit="contain"
          className="h-48 w-full"
        />
      )}
    </>
  );
}
