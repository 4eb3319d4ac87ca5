import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  detail?: string;
}

export function EmptyState({ icon, title, detail, children }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <Icon as={icon} tone="muted" size={32} className="rounded-full bg-sunken p-4" />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {detail !== undefined && (
        <Text tone="muted" className="text-center">
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}
