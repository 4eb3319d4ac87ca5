import { router } from 'expo-router';

const DOUBLE_TAP_MS = 400;
let last = { shopId: '', at: 0 };

export function openRegistrationScreen(shopId: string, sensorId?: string): void {
  // A double tap would stack two forms on one draft.
  if (shopId === last.shopId && performance.now() - last.at < DOUBLE_TAP_MS) return;
  last = { shopId, at: performance.now() };
  router.push({ pathname: '/registration/[shopId]', params: { shopId, ...(sensorId && { sensor: sensorId }) } });
}

/** `itemId` reopens an unsent consent. Unlike push, navigate opens one screen for a double tap. */
export const openConsentScreen = (shopId: string, itemId?: string): void =>
  router.navigate({ pathname: '/consent/[shopId]', params: { shopId, ...(itemId && { item: itemId }) } });

export const returnToShopPicker = (): void => router.dismissTo('/register');

/** A reloaded browser has no screen to go back to. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/register'));
