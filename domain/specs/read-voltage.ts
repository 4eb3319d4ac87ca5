import { FIGURE, readWhole } from '../figure';
import { accept, type Reading, refuse, withinRange } from '../reading';
import { plateText, whyUnreadable } from './plate-text';
import { type Phase, VOLTAGE_RANGE } from './ratings';

export type VoltageReason = 'empty' | 'not_a_number' | 'not_whole' | 'out_of_range' | 'two_values' | 'wrong_unit';

const MARKS = '(?:v|ac|~| )*';
const VOLTS = `${MARKS}(${FIGURE})${MARKS}`;
const ONE_OR_PAIR = new RegExp(`^${VOLTS}(?:/${VOLTS})?$`);
const PAIR_TOLERANCE = 0.05;

/** A pair in the ratio √3 is one supply: line to neutral and line to line. */
function chooseFromPair(first: string, second: string, phase: Phase): Reading<number, VoltageReason> {
  const one = readWhole(first);
  const other = readWhole(second);
  if (!one.ok || !other.ok) return refuse('two_values');
  const lower = Math.min(one.value, other.value);
  const higher = Math.max(one.value, other.value);
  const isOneSupply = Math.abs(higher / lower / Math.sqrt(3) - 1) <= PAIR_TOLERANCE;
  return isOneSupply ? accept(phase === 'three' ? higher : lower) : refuse('two_values');
}

/** Reads a rated voltage as typed or as printed on a plate, such as `AC220V` or `220/380V`. */
export function readVoltage(text: string, phase: Phase): Reading<number, VoltageReason> {
  const plate = plateText(text);
  if (plate === '') return refuse('empty');
  const [, first, second] = ONE_OR_PAIR.exec(plate) ?? [];
  if (first === undefined) return refuse(whyUnreadable(plate, ['v', 'ac', 'vac', 'to']));
  const volts = second === undefined ? readWhole(first) : chooseFromPair(first, second, phase);
  return volts.ok ? withinRange(volts.value, VOLTAGE_RANGE) : volts;
}
