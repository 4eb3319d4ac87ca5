import { apparentPower, type Phase } from '@domain';
import type { TFunction } from 'i18next';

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
