import { readServerAddress, textField } from '@domain';
import { Platform } from 'react-native';

export interface Env {
  /** Empty when a phone build has none. */
  serverUrl: string;
  allowHttp: boolean;
}

export function readEnv(): Env {
  // Expo replaces this exact expression when it bundles.
  const setting = process.env.EXPO_PUBLIC_SERVER_URL;
  const allowHttp = __DEV__;
  if (!setting) return { serverUrl: Platform.OS === 'web' ? window.location.origin : '', allowHttp };

  const address = textField((text) => readServerAddress(text, allowHttp)).safeParse(setting);
  if (!address.success) throw new Error(`EXPO_PUBLIC_SERVER_URL is not usable: ${address.error.issues[0]?.message}`);
  return { serverUrl: address.data, allowHttp };
}
