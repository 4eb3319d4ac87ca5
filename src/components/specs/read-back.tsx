import { apparentPower, type Phase } from '@domain';
import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useSpecsReading } from '@/hooks/use-specs-reading';

interface KnownSpecs {
  phase: Phase;
  ratedVoltageV: number | undefined;
  ratedCurrentA: number | undefined;
}

/** "Three-phase · 380 V · 50 A ≈ 32.9 kVA", and the same with its units spelt out for a screen reader. */
export function describeSpecs(t: TFunction, specs: KnownSpecs): { line: string; spoken: string } {
  const { ratedVoltageV, ratedCurrentA } = specs;
  const figures = (missing: string): { phase: string; volts: string; amperes: string } => ({
    phase: t(`specs.phases.${specs.phase}`),
    volts: String(ratedVoltageV ?? missing),
    amperes: String(ratedCurrentA ?? missing),
  });
  const shown = figures(t('specs.missingFigure'));
  const said = figures(t('specs.spokenMissingFigure'));
  if (ratedVoltageV === undefined || ratedCurrentA === undefined) {
    return { line: t('specs.readBack', shown), spoken: t('specs.spokenReadBack', said) };
  }
  const kva = apparentPower({ phase: specs.phase, ratedVoltageV, ratedCurrentA }).toFixed(1);
  return {
    line: t('specs.readBackWithPower', { ...shown, kva }),
    spoken: t('specs.spokenReadBackWithPower', { ...said, kva }),
  };
}

/** The form's specs in one line, to be held against the plate. */
export function ReadBack({ prominent }: { prominent?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { form, ratedVoltageV, ratedCurrentA, voltageAdvice, currentAdvice } = useSpecsReading();
  const { line, spoken } = describeSpecs(t, { phase: form.phase, ratedVoltageV, ratedCurrentA });
  const unusual = voltageAdvice.length + currentAdvice.length > 0;
  return (
    <View className={prominent ? 'rounded-lg bg-sunken px-2 py-3' : 'items-center gap-1'}>
      {unusual && !prominent && <Badge tone="warning" icon={TriangleAlert} label={t('specs.unusual')} />}
      <View accessible role="status" aria-label={spoken} aria-live={prominent ? 'polite' : 'off'}>
        <Text variant={prominent ? 'strong' : 'label'} className="text-center">
          {line}
        </Text>
      </View>
    </View>
  );
}
