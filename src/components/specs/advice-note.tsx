import { type Advice, type SensorSpecs, type SpecsFix, type SpecsForm, specsToForm } from '@domain';
import type { TFunction } from 'i18next';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/callout';
import { Button } from '@/components/ui/button';
import { useFillFields } from '@/hooks/use-registration-fields';
import type { SpecsReading } from '@/hooks/use-specs-reading';

function describeFix(t: TFunction, fix: SpecsFix): { label: string; usual?: number; values: Partial<SpecsForm> } {
  if ('phase' in fix) return { label: t(`specs.usePhase.${fix.phase}`), values: fix };
  const [field, value] =
    'ratedVoltageV' in fix ? (['voltage', fix.ratedVoltageV] as const) : (['current', fix.ratedCurrentA] as const);
  const figure = t(`specs.figure.${field}`, { value });
  return { label: t('specs.useFigure', { figure }), usual: value, values: { [field]: String(value) } };
}

/** A doubt about a value, as a question with its one-tap answer. */
export function AdviceNote({ advice, reading }: { advice: Advice; reading: SpecsReading }): ReactNode {
  const { t } = useTranslation();
  const fill = useFillFields();
  const fix = advice.fix && describeFix(t, advice.fix);
  const question =
    advice.code === 'three_phase_low_voltage' && fix?.usual === undefined
      ? 'three_phase_very_low_voltage'
      : advice.code;
  const figures = { volts: reading.ratedVoltageV, amperes: reading.ratedCurrentA, usual: fix?.usual };
  return (
    <Callout tone="warning" message={t(`specs.advice.${question}`, figures)}>
      {fix && <Button variant="outline" label={fix.label} onPress={() => fill(fix.values)} />}
    </Callout>
  );
}

export function SwapNote({ swapped }: { swapped: SensorSpecs }): ReactNode {
  const { t } = useTranslation();
  const fill = useFillFields();
  const label = t('specs.swap', { volts: swapped.ratedVoltageV, amperes: swapped.ratedCurrentA });
  return (
    <Callout tone="warning" message={t('specs.swapQuestion')}>
      <Button variant="outline" icon={ArrowDownUp} label={label} onPress={() => fill(specsToForm(swapped))} />
    </Callout>
  );
}
