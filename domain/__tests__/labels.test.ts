import { readLabel, readMac, readSerial } from '..';
import cases from './cases/labels.json';

const IDENTITY = { serial: 'SN24A00917', mac: 'A4CF123B9E01' };

it.each([
  ...cases.readLabel,
  { payload: '\u0002SN24A00917\tA4 CF 12 3B 9E 01\u0003', value: IDENTITY },
  { payload: '{"Serial":"SN24A00917","sn":"sn24a00917","mac":"A4CF123B9E01","x":{"mac":"0"}}', value: IDENTITY },
  { payload: 'serial = SN24A00917\nm = A4CF123B9E01\nmac:a4cf123b9e01', value: IDENTITY },
  { payload: '{"sn":"SN24A00917","sn":"SN24A00918","mac":"A4CF123B9E01"}', reason: 'unrecognized' },
  { payload: '{"sn":"SN24A00917","mac":"A4CF123B9E01"', reason: 'unrecognized' },
  { payload: 'SN:SN24A00917;MAC:A4CF123B9E01;A4:CF:12:3B:9E:02', reason: 'unrecognized' },
  { payload: 'A4:CF:12:3B:9E:01;SN24A00917', reason: 'unrecognized' },
])('readLabel reads $payload', ({ payload, value, reason }) => {
  expect(readLabel(payload)).toEqual(reason ? { ok: false, reason } : { ok: true, value });
});

it.each([
  [' sn24\u2013a00917 ', 'SN24-A00917'],
  ['ＳＮ２４００', 'SN2400'],
  ['', 'empty'],
  ['SN123', 'too_short'],
  ['S'.repeat(21), 'too_long'],
  ['SN24 A00917', 'bad_character'],
  ['straße1', 'bad_character'],
])('readSerial makes "%s" %s', (text, expected) => {
  const reading = readSerial(text);
  expect(reading.value ?? reading.reason).toBe(expected);
});

it.each([
  ['a4-cf-12-3b-9e-01', 'A4CF123B9E01'],
  ['A4CF123B9EO1', 'letter_o'],
  ['A4CF123B9EG1', 'bad_character'],
  ['A4CF123B9E', 'wrong_length'],
  [' ', 'empty'],
])('readMac makes "%s" %s', (text, expected) => {
  const reading = readMac(text);
  expect(reading.value ?? reading.reason).toBe(expected);
});
