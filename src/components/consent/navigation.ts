import { router } from 'expo-router';

/** `itemId` reopens an unsent consent. Unlike push, navigate opens one screen for a double tap. */
export const openConsentScreen = (shopId: string, itemId?: string): void =>
  router.navigate({ pathname: '/consent/[shopId]', params: { shopId, ...(itemId && { item: itemId }) } });
