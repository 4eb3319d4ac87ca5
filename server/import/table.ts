import { nameKey } from '@domain';
import Papa from 'papaparse';

import { OperatorError } from '../operator-error';
import type { Problems } from './problems';

const HEADER_WITHIN = { lines: 50, characters: 100_000 };
/** One row, whose quoted cells may hold line breaks. */
const FIRST_ROW = /^(?:"[^"]*"|[^"\n]+|")*/;
const TOTAL_ENDING = /((grand|sub)?total|sum|합계|총계|소계|요약|계):?$/;

type Row<Column extends string> = Record<Column, string> & { line: number };

interface Columns<Column extends string> {
  required: readonly Column[];
  optional?: readonly Column[];
}

/** So that "Max volume (L)" is `max_volume_l`. */
const headingKey = (heading: string): string => nameKey(heading).replace(/[^\p{L}\p{N}]/gu, '');

function missingColumns(cells: string[], required: readonly string[]): string[] {
  const headings = cells.map(headingKey);
  return required.filter((column) => !headings.includes(headingKey(column)));
}

const isBlank = (cell: string): boolean => cell.trim() === '';

/** A spreadsheet labels a subtotal with the name of what it adds up, so `earlier` holds the keys of those names. */
export function isTotal(cell: string, earlier?: ReadonlySet<string>): boolean {
  const key = nameKey(cell);
  const stem = key.replace(TOTAL_ENDING, '');
  return stem !== key && (stem === '' || (earlier?.has(stem) ?? false));
}

/** The library would take the quotes in `North, "Kim, Lee"` for text, and cut the name at its comma. */
const withoutSpacesBeforeQuotes = (text: string, delimiter: string): string =>
  text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)(?= *(?:[${delimiter}]|$))`, 'gm'), '$1$2');

/** The separator is detected on the header alone, since a title or a decimal comma would mislead the library. */
function findHeader(lines: string[], required: readonly string[]): { index: number; delimiter: string } {
  let lacking = required;
  for (const index of lines.keys()) {
    const [row] = FIRST_ROW.exec(lines.slice(index).join('\n'))!;
    const { data, meta } = Papa.parse<string[]>(row, { delimitersToGuess: [',', ';', '\t', '|'] });
    const missing = missingColumns(data[0] ?? [], required);
    if (missing.length === 0) return { index, delimiter: meta.delimiter };
    if (missing.length < lacking.length) lacking = missing;
  }
  throw new OperatorError(
    `Nothing was imported: no header row names the column${lacking.length > 1 ? 's' : ''} ${lacking.join(', ')}. ` +
      `The header needs ${required.join(', ')}, separated by commas, semicolons or tabs.`,
  );
}

/** The rows under the header, each with its line in the file. A column that is absent reads as empty. */
export function readTable<Column extends string>(
  text: string,
  { required, optional = [] }: Columns<Column>,
  problems: Problems,
): Row<Column>[] {
  const content = text.replace(/\r\n?/g, '\n');
  const top = content.slice(0, HEADER_WITHIN.characters).split('\n', HEADER_WITHIN.lines);
  const { index, delimiter } = findHeader(top, required);
  const start = top.slice(0, index).reduce((length, line) => length + line.length + 1, 0);
  const table = withoutSpacesBeforeQuotes(content.slice(start), delimiter);
  const { data, errors } = Papa.parse<string[]>(table, { delimiter, newline: '\n' });

  const headings = data[0]!.map(headingKey);
  const places = [...required, ...optional].map((column) => [column, headings.indexOf(headingKey(column))] as const);
  for (const [column, place] of places)
    if (headings.lastIndexOf(headingKey(column)) !== place) problems.add(index + 1, `two columns are named ${column}`);
  // One cell rules out nearly every row, which spares normalising the rest.
  const isHeader = (cells: string[]): boolean =>
    headings.includes(headingKey(cells[places[0]![1]] ?? '')) && missingColumns(cells, required).length === 0;
  const repeatsHeader = (cells: string[]): boolean =>
    places.every(([column, place]) => cells.map(headingKey).indexOf(headingKey(column)) === place);
  const misquoted = new Set(errors.map(({ row }) => row));

  const rows: Row<Column>[] = [];
  let nextLine = index + 1;
  for (const [number, cells] of data.entries()) {
    const line = nextLine;
    nextLine += cells.reduce((lines, cell) => lines + (cell.match(/\n/g)?.length ?? 0), 1);
    if (misquoted.has(number)) problems.add(line, 'a quotation mark is not closed, or has text right after it');
    else if (isHeader(cells)) {
      if (!repeatsHeader(cells))
        problems.add(line, `this header's columns differ from those on line ${index + 1}. Import each list by itself`);
    } else if (!cells.slice(headings.length).every(isBlank))
      problems.add(
        line,
        `more cells than the header has. Put a value that holds ${JSON.stringify(delimiter)} in quotes`,
      );
    else if (!cells.every(isBlank)) {
      const row: Record<string, string | number> = { line };
      for (const [column, place] of places) row[column] = cells[place] ?? '';
      rows.push(row as Row<Column>);
    }
  }
  return rows;
}
