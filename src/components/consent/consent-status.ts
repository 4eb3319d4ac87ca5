import type { ConsentSummary } from '@domain';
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
  refused: { tone: 'danger', icon: CircleAlert },
} satisfies Record<string, { tone: StatusTone; icon: LucideIcon }>;

export function consentStatus(consent: ConsentSummary | null, hasConsent: boolean): keyof typeof STATUS_LOOKS {
  if (hasConsent) return 'complete';
  if (!consent) return 'none';
  return consent.complete ? 'refused' : 'incomplete';
}
