import { impactAsync } from 'expo-haptics';

/** Confirms by touch, for someone who is looking at the panel. A phone that cannot vibrate stays still. */
export const tick = (): void => void impactAsync().catch(() => {});
