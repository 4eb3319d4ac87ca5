import { router } from 'expo-router';

const DOUBLE_TAP_MS = 400;
let openedAt = -Infinity;

export function openRegistrationScreen(shopId: string, sensorId?: string): void {
  // A double tap would stack two forms on one draft.
  if (performance.now() - openedAt < DOUBLE_TAP_MS) return;
  openedAt = performance.now();
  router.push({ pathname: '/registration/[shopId]', params: { shopId, ...(sensorId && { sensor: sensorId }) } });
}

export const returnToShopPicker = (): void => router.dismissTo('/register');

/** A reloaded browser has no screen to go back to. */
export const leaveRegistration = (): void => (router.canGoBack() ? router.back() : router.replace('/register'));
