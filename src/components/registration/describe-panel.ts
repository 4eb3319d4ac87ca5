import type { ExtinguisherSpec, PanelDetails } from '@domain';
import type { TFunction } from 'i18next';

export const describePanel = (t: TFunction, panel: PanelDetails, specs: readonly ExtinguisherSpec[]): string =>
  t('registration.panel.summary', {
    ...panel,
    volume: panel.protectedVolumeL.toFixed(1),
    spec: specs.find(({ id }) => id === panel.extinguisherSpecId)?.label ?? t('specs.missingFigure'),
  });
