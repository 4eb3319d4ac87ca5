import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@/components/common/navigation';
import { ConsentPage } from '@/components/consent/consent-page';

// On iOS, a stroke from left to right would otherwise swipe the screen away.
const NO_SWIPE = { gestureEnabled: false };

export default function ConsentScreen(): ReactNode {
  const { shopId, item } = useLocalSearchParams<{ shopId: string; item?: string }>();
  return (
    <>
      <Stack.Screen options={NO_SWIPE} />
      <ConsentPage key={`${shopId} ${item}`} shopId={shopId} itemId={item} onLeave={goBack} />
    </>
  );
}
