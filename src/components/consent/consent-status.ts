import { type ConsentFacts, type ConsentSummary, missingConsentParts } from '@domain';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { StatusTone } from '@/components/ui/badge';

export const STATUS_LOOKS = {
  none: { tone: 'muted', icon: CircleDashed },
  incomplete: { tone: 'warning', icon: TriangleAlert },
  complete: { tone: 'success', icon: CircleCheck },
  failed: { tone: 'danger', icon: CircleAlert },
} satisfies Record<string, { tone: StatusTone; icon: LucideIcon }>;

export const consentStatus = (consent: ConsentSummary | null): keyof typeof STATUS_LOOKS =>
  consent === null ? 'none' : consent.complete ? 'complete' : 'incomplete';

/** "Still missing: …", or undefined for a complete consent. */
export function describeMissing(t: TFunction, consent: ConsentFacts): string | undefined {
  const parts = missingConsentParts(consent).map((part) => t(`consent.part.${part}`));
  return parts.length > 0 ? t('consent.missing', { parts: parts.join(', ') }) : undefined;
}
