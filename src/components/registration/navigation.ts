import { router } from 'expo-router';

const DOUBLE_TAP_MS = 400;
let last = { shopId: '', at: 0 };

export function openRegistrationScreen(shopId: string, sensorId?: string): void {
  // A double tap would stack two forms on one draft.
  if (shopId === last.shopId && performance.now() - last.at < DOUBLE_TAP_MS) return;
  last = { shopId, at: performance.now() };
  router.push({ pathname: '/registration/[shopId]', params: { shopId, ...(sensorId && { sensor: sensorId }) } });
}

export const returnToShopPicker = (): void => router.dismissTo('/register');

/** A reloaded browser has no screen to go back to. */
export const leaveRegistration = (): void => (router.canGoBack() ? router.back() : router.replace('/register'));
