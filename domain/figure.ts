import { accept, type Reading, refuse } from './reading';

/** A regular-expression fragment: digits with an optional point or comma, and no sign or exponent. */
export const FIGURE = String.raw`(?:\d+(?:[.,]\d*)?|[.,]\d+)`;

/** The figure's value if it needs no more than `decimals` places. Nothing is rounded or cut short. */
function exactValue(figure: string, decimals: number): number | null {
  const [whole = '', fraction = ''] = figure.split(/[.,]/);
  // Three digits after the mark may be thousands, even when they are zeros.
  if (fraction.length > 2 || /[1-9]/.test(fraction.slice(decimals))) return null;
  return Number(`${whole}.${fraction}0`);
}

export function readWhole(figure: string): Reading<number, 'not_whole'> {
  const value = exactValue(figure, 0);
  return value === null ? refuse('not_whole') : accept(value);
}

export function readTenths(figure: string): Reading<number, 'too_precise'> {
  const value = exactValue(figure, 1);
  return value === null ? refuse('too_precise') : accept(value);
}
