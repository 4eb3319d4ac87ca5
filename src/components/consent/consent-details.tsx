import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Callout } from '@/components/common/callout';
import { Thumbnail } from '@/components/photos/thumbnail';
import { Text } from '@/components/ui/text';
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
  const rows = [
    [t('consent.signerName'), consent.signerName],
    [t('consent.phone'), consent.signerPhone],
    [t('consent.privacy.title'), answer(consent.privacyAgreed)],
    [t('consent.installation.title'), answer(consent.installAgreed)],
    [t('consent.wordingVersion'), String(consent.noticeVersion)],
  ];
  return (
    <>
      {missing && <Callout tone="muted" message={missing} />}
      {rows.map(([label, value]) => (
        <View key={label} className="flex-row flex-wrap justify-between gap-x-3">
          <Text tone="muted">{label}</Text>
          <Text className="shrink">{value || t('consent.notGiven')}</Text>
        </View>
      ))}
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
