import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';

import { OperatorError } from '../operator-error';

const INTERRUPTED = 130;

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
