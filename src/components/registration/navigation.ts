import { router } from 'expo-router';

export const openRegistrationScreen = (shopId: string, sensorId?: string): void =>
  router.push({ pathname: '/registration/[shopId]', params: { shopId, ...(sensorId && { sensor: sensorId }) } });

export const returnToShopPicker = (): void => router.dismissTo('/register');

/** A reloaded browser has no screen to go back to. */
export const leaveRegistration = (): void => (router.canGoBack() ? router.back() : router.replace('/register'));
