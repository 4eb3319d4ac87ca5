import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4">
      <Text tone="muted">{label}</Text>
      <Text className="max-w-full">{value}</Text>
    </View>
  );
}
