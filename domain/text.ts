import { accept, type Reading, refuse } from './reading';

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\u3164\ufeff]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const HALF_WIDTH = /[\uff61-\uff9f]/g;
const HALF_WIDTH_START = 0xff61;
const WIDE_KANA =
  '。「」、・ヲァィゥェォャュョッーアイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨラリルレロワン\u3099\u309a';
const DASHES = /[\u2010-\u2015\u2212]/g;
const UNSTORABLE = /[\p{Cc}\p{Cs}]/u;

/** Written out because NFKC, which would do this, has crashed Hermes on Android. */
const foldWidth = (text: string): string =>
  text
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(HALF_WIDTH, (narrow) => WIDE_KANA.charAt(narrow.charCodeAt(0) - HALF_WIDTH_START));

/** Undoes what keyboards do to a figure or code: full-width characters, smart dashes, stray spaces. */
export const plainText = (text: string): string => foldWidth(text).replace(DASHES, '-').replace(/\s+/g, ' ').trim();

/** An iPhone or a word processor curls the quotes that it is given. */
export const straightenQuotes = (text: string): string => text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

/**
 * Names are compared and searched by this key: no case, spaces, width, zero-width characters or curl in quotes.
 * The server stores it, so a change needs a migration.
 */
export const nameKey = (name: string): string =>
  straightenQuotes(foldWidth(name)).replace(/\s/g, '').normalize('NFC').toLowerCase();

export type NameReason = 'empty' | 'too_long' | 'bad_character';

/** A one-line name in any script, as it is stored: NFC and trimmed. */
export function readName(text: string, maxLength: number): Reading<string, NameReason> {
  const name = text.normalize('NFC').trim();
  if (nameKey(name) === '') return refuse('empty');
  if (name.length > maxLength * 2 || [...name].length > maxLength) return refuse('too_long');
  return UNSTORABLE.test(name) ? refuse('bad_character') : accept(name);
}

/** As `readName`, but a blank is the empty string. */
export function readOptionalName(text: string, maxLength: number): Reading<string, NameReason> {
  const name = readName(text, maxLength);
  return !name.ok && name.reason === 'empty' ? accept('') : name;
}
