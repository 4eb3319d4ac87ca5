import { readMac, readSerial, type SensorIdentity } from './identity';
import { accept, type Reading, refuse } from './reading';

type Field = [name: string, value: unknown];

// The most that a QR code holds.
const MAX_PAYLOAD_LENGTH = 7089;
const SURROUNDINGS = /^[\s\p{Cc}]+|[\s\p{Cc}]+$/gu;
const JSON_STRING = /"((?:[^"\\]|\\.)*)"(\s*:)?/g;

/** The one valid value that all the named fields agree on. */
function agreedValue(fields: Field[], names: string[], read: (text: string) => Reading<string, string>): string | null {
  const values = fields
    .filter(([name]) => names.includes(name.trim().toLowerCase()))
    .map(([, value]) => {
      const reading = typeof value === 'string' ? read(value) : null;
      return reading?.ok ? reading.value : null;
    });
  return new Set(values).size === 1 ? values[0]! : null;
}

function identityOf(fields: Field[], serialNames: string[], macNames: string[]): SensorIdentity | null {
  const serial = agreedValue(fields, serialNames, readSerial);
  const mac = agreedValue(fields, macNames, readMac);
  return serial !== null && mac !== null ? { serial, mac } : null;
}

function fromJson(text: string): SensorIdentity | null {
  // JSON.parse keeps the last of two equal keys, so each key is numbered first.
  const numbered = text.replace(JSON_STRING, (whole, key, colon, at) => (colon ? `"${at}:${key}":` : whole));
  let entries: Field[];
  try {
    entries = Object.entries(JSON.parse(numbered));
  } catch {
    return null;
  }
  const fields = entries.map(([key, value]): Field => [key.replace(/^\d+:/, ''), value]);
  return identityOf(fields, ['sn', 'serial'], ['mac']);
}

function fromDelimited(text: string): SensorIdentity | null {
  const parts = text.split(/[;,|\t\r\n]/).filter((part) => part.trim() !== '');
  const [first = '', second = ''] = parts;
  const serial = readSerial(first);
  const mac = readMac(second);
  if (parts.length === 2 && serial.ok && mac.ok) return { serial: serial.value, mac: mac.value };

  const fields = parts.map((part): Field | null => {
    const [, name, value] = /^([^:=]+)[:=](.*)$/.exec(part) ?? [];
    return name === undefined || readMac(part).ok ? null : [name, value];
  });
  // An unlabelled field among labelled ones could be a second serial or MAC.
  if (!fields.every((field) => field !== null)) return null;
  return identityOf(fields, ['sn', 's/n', 'serial'], ['mac', 'm']);
}

/** Reads the QR code on a sensor's label. Never log the payload: some labels carry passwords. */
export function readLabel(payload: string): Reading<SensorIdentity, 'unrecognized'> {
  if (payload.length > MAX_PAYLOAD_LENGTH) return refuse('unrecognized');
  const text = payload.replace(SURROUNDINGS, '');
  const identity = text.startsWith('{') ? fromJson(text) : fromDelimited(text);
  return identity ? accept(identity) : refuse('unrecognized');
}
