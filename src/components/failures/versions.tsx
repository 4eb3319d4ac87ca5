import { type ConsentSummary, isConsentComplete, type Sensor } from '@domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePanel } from '@/components/registration/describe-panel';
import { describeSpecs } from '@/components/specs/describe-specs';
import { Text } from '@/components/ui/text';
import { useView } from '@/hooks/use-phone';
import { formatTime } from '@/lib/format-time';
import type { Change, Failure, SensorEntry } from '@/stores/records/types';

function Version({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    <View accessible className="rounded-lg bg-sunken p-3">
      <Text variant="label">{title}</Text>
      <Text variant="caption">{lines.filter(Boolean).join('\n')}</Text>
    </View>
  );
}

/** The unsent values and, in a conflict, the server's beside them. */
export function Versions({ change, failure }: { change: Change; failure: Failure }): ReactNode {
  const { t } = useTranslation();
  const view = useView();
  const sensorLines = (sensor: Sensor | SensorEntry): string[] => [
    t('failures.identity', { serial: sensor.serial, mac: sensor.mac }),
    describeSpecs(t, sensor).line,
    describePanel(t, sensor.panel, view.specs),
    t('failures.photos', {
      count: sensor.photos.length,
      shop: view.shop(sensor.shopId)?.name ?? t('specs.missingFigure'),
    }),
  ];
  const consentLine = ({ complete, method }: Pick<ConsentSummary, 'complete' | 'method'>): string =>
    `${t(complete ? 'failures.consentState.complete' : 'failures.consentState.incomplete')}, ${t(`failures.consentMethod.${method}`)}`;

  return (
    <>
      {failure.reason === 'stale' && <Version title={t('failures.theirs')} lines={sensorLines(failure.current)} />}
      {failure.reason === 'consent_conflict' && (
        <Version
          title={t('failures.theirs')}
          lines={
            failure.current
              ? [consentLine(failure.current), formatTime(failure.current.signedAt)]
              : [t('failures.consentState.none')]
          }
        />
      )}
      {change.kind === 'sensor' && <Version title={t('failures.mine')} lines={sensorLines(change.sensor)} />}
      {change.kind === 'consent' && (
        <Version
          title={t('failures.mine')}
          lines={[
            consentLine({ ...change.consent, complete: isConsentComplete(change.consent) }),
            change.consent.signerName,
          ]}
        />
      )}
    </>
  );
}
