import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';

import type { Progress } from '../import/shops';
import { openRegistry } from '../open-registry';
import { OperatorError } from '../operator-error';
import type { Registry } from '../registry';
import { readSettings } from '../settings';

const PROGRESS_EVERY_ROWS = 2000;
const INTERRUPTED = 130;

export const print = (text: string): void => void process.stdout.write(`${text}\n`);

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Columns are set apart by tabs, which no name can hold. */
export const printTable = (rows: string[][]): void => print(rows.map((cells) => cells.join('\t')).join('\n'));

export async function withRegistry(work: (registry: Registry) => Promise<void>): Promise<void> {
  const registry = await openRegistry(readSettings(process.env));
  await work(registry).finally(() => registry.database.close());
}

/** On standard error, and only for a list long enough to wait for. */
export function showProgress(): Progress {
  let shown = 0;
  return (done, total) => {
    if (total < PROGRESS_EVERY_ROWS || (done - shown < PROGRESS_EVERY_ROWS && done < total)) return;
    shown = done;
    process.stderr.write(`${done} of ${total} shops${process.stderr.isTTY && done < total ? '\r' : '\n'}`);
  };
}

/** Asked for twice and unseen at a terminal; otherwise the first line of standard input. */
export async function askForPassword(): Promise<string> {
  const terminal = process.stdin.isTTY === true;
  const unseen = new Writable({ write: (_text, _encoding, done) => done() });
  const reader = createInterface({ input: process.stdin, output: unseen, terminal, historySize: 0 });
  reader.on('SIGINT', () => process.exit(INTERRUPTED));
  const lines = reader[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (terminal) process.stderr.write(prompt);
    const line: string = (await lines.next()).value ?? '';
    if (terminal) process.stderr.write('\n');
    return line.replace(/^\ufeff/, '');
  }

  try {
    const password = await ask('Password: ');
    if (terminal && password !== (await ask('Once more: '))) throw new OperatorError('The two passwords differ.');
    return password;
  } finally {
    reader.close();
  }
}
