import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { softGround, type StatusTone } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

const ICONS = { muted: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface CalloutProps extends PropsWithChildren {
  tone: StatusTone;
  message: string;
}

/** A message on a tinted ground, with any buttons that answer it as children. */
export function Callout({ tone, message, children }: CalloutProps): ReactNode {
  const urgent = tone === 'danger' || tone === 'warning';
  useAnnouncement(urgent ? message : undefined);
  return (
    <View className={softGround({ tone, class: 'gap-2 rounded-lg p-3' })}>
      <View role={urgent ? 'alert' : undefined} className="flex-row gap-2">
        <Icon as={ICONS[tone]} tone={tone} size={18} className="pt-px" />
        <Text variant="caption" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
