import { logger } from 'react-native-logs';

const output = logger.createLogger({ severity: 'warn' });

/** Logs the error's name and message alone: the rest of it may hold a token or a signer's details. */
export function logError(during: string, error: unknown): void {
  output.warn(during, error instanceof Error ? `${error.name}: ${error.message}` : 'unknown error');
}
