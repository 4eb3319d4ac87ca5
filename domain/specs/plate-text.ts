import { FIGURE } from '../figure';
import { plainText } from '../text';

// Korean and Japanese keyboards offer these units as single characters.
const UNIT_SIGNS: Record<string, string> = { '㎃': 'ma', '㎄': 'ka', '㎸': 'kv', '㎾': 'kw', '㎐': 'hz', '⎓': 'dc' };
const UNIT_SIGN = new RegExp(`[${Object.keys(UNIT_SIGNS).join('')}]`, 'g');

const UNITS = new Set('v ac vac dc vdc mv kv a at af ma ka ah w kw kwh va kva hz'.split(' '));
const SEVERAL_FIGURES = new RegExp(`^_?${FIGURE}(?:,?_${FIGURE})+_?$`);

/** Text copied from a rating plate, in lower case and with single spaces. */
export const plateText = (text: string): string =>
  plainText(text)
    .replace(UNIT_SIGN, (sign) => UNIT_SIGNS[sign] ?? sign)
    .replace(/[∼〜]/g, '~')
    .toLowerCase();

export const wordsOf = (plate: string): string[] => plate.match(/[a-z]+/g) ?? [];

/** Why text is not one figure with the field's own marks. */
export function whyUnreadable(
  plate: string,
  ownMarks: readonly string[],
): 'not_a_number' | 'wrong_unit' | 'two_values' {
  const foreign = wordsOf(plate).filter((word) => !ownMarks.includes(word));
  if (!/\d/.test(plate) || foreign.some((word) => !UNITS.has(word))) return 'not_a_number';
  if (foreign.length > 0) return 'wrong_unit';
  return SEVERAL_FIGURES.test(plate.replace(/[a-z ~/-]+/g, '_')) ? 'two_values' : 'not_a_number';
}
