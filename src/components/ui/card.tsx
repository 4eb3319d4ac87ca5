import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Stands opposite the title. */
  aside?: ReactNode;
}

export function Card({ title, aside, children }: CardProps): ReactNode {
  return (
    <View role="group" aria-label={title} className="gap-3 rounded-xl bg-card p-4 shadow-xs">
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading" className="shrink">
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
