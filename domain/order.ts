import { nameKey } from './text';

/** By code unit, which is alphabetical for Hangul and Latin keys. `localeCompare` is very slow on Hermes. */
export const compareText = (one: string, other: string): number => (one < other ? -1 : one > other ? 1 : 0);

export const sortedByName = <Named extends { name: string }>(list: readonly Named[]): Named[] =>
  list
    .map((entry) => ({ entry, key: nameKey(entry.name) }))
    .sort((one, other) => compareText(one.key, other.key))
    .map(({ entry }) => entry);
