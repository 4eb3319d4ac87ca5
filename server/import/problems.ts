import type { NameReason, Reading } from '@domain';

import { OperatorError } from '../operator-error';

const NAME_PROBLEMS: Record<NameReason, string> = {
  empty: 'is empty',
  too_long: 'is too long',
  bad_character: 'holds a line break, a tab or another control character',
};
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|ERROR)!)$/;
const QUOTED_LENGTH = 80;

/** A cell as it is shown in a message: on one line, and without the codes that would steer a terminal. */
export const quoted = (cell: string): string =>
  JSON.stringify(cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell);

/** Gathers every bad line of a list, so that the operator can mend them all before trying again. */
export class Problems {
  private readonly found: { line: number; text: string }[] = [];

  add(line: number, text: string): void {
    this.found.push({ line, text });
  }

  /** The cell as a name, or undefined once its problem is noted. */
  name(
    line: number,
    column: string,
    cell: string,
    read: (text: string) => Reading<string, NameReason>,
  ): string | undefined {
    const name = read(cell);
    if (name.ok && !FORMULA_ERROR.test(name.value)) return name.value;
    const problem = name.ok ? "is a spreadsheet formula's error" : NAME_PROBLEMS[name.reason];
    this.add(line, `${column} ${!name.ok && name.reason === 'empty' ? '' : `${quoted(cell)} `}${problem}`);
    return undefined;
  }

  stopIfAny(): void {
    if (this.found.length === 0) return;
    const lines = this.found
      .sort((one, other) => one.line - other.line)
      .map(({ line, text }) => `line ${line}: ${text}`);
    throw new OperatorError(['Nothing was imported.', ...lines].join('\n'));
  }
}
