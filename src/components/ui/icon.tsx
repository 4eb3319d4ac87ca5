import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import type { Colour } from '@/lib/palette';

interface IconProps {
  as: LucideIcon;
  tone?: Colour;
  size?: number;
  className?: string;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ as: Glyph, tone = 'ink', size = 20, className }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden className={className}>
      <Glyph size={size} color={palette[tone]} />
    </View>
  );
}
