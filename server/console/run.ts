import { openRegistry } from '../open-registry';
import { OperatorError } from '../operator-error';
import type { Registry } from '../registry';
import { readSettings } from '../settings';

/** Reports a failure in one message and exit code 1. Only a fault in this program is worth its stack. */
export function run(work: () => Promise<unknown>): void {
  // A reader such as `head` may leave before the end.
  process.stdout.on('error', () => {});
  work().catch((error: Error & { code?: string }) => {
    const isExpected = error instanceof OperatorError || error.code !== undefined;
    process.stderr.write(`error: ${isExpected ? error.message || error.code : error.stack}\n`);
    process.exitCode = 1;
  });
}

export async function withRegistry(work: (registry: Registry) => Promise<void>): Promise<void> {
  const registry = await openRegistry(readSettings(process.env));
  await work(registry).finally(() => registry.database.close());
}
