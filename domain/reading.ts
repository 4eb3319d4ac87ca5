/** What a rule makes of a person's input: the value, or a code that the app turns into words. */
export type Reading<Value, Reason extends string> = { ok: true; value: Value } | { ok: false; reason: Reason };

export const accept = <Value>(value: Value): Reading<Value, never> => ({ ok: true, value });

export const refuse = <Reason extends string>(reason: Reason): Reading<never, Reason> => ({ ok: false, reason });

export interface Range {
  readonly min: number;
  readonly max: number;
}

export const withinRange = (value: number, { min, max }: Range): Reading<number, 'out_of_range'> =>
  value >= min && value <= max ? accept(value) : refuse('out_of_range');
