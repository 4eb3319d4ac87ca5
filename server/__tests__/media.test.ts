import { readdirSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { MAX_UPLOAD_BYTES } from '@domain';

import { jpeg, png } from './support/client';
import { openWorld } from './support/world';

let world;
beforeEach(async () => void (world = await openWorld()));
const stored = (folder = '') => readdirSync(join(world.settings.DATA_DIR, 'media', folder));

test('the bytes come back with their type, and a repeat stores nothing new', async () => {
  for (const [bytes, type] of [
    [jpeg(300_000), 'image/jpeg'],
    [png(), 'image/png'],
  ]) {
    const before = stored().length;
    const answers = await Promise.all([1, 2, 3].map(() => world.installer.post(bytes)));
    expect(answers.map(({ status, body }) => [status, body])).toEqual(Array(3).fill([201, answers[0].body]));
    expect([stored().length, stored('incoming')]).toEqual([before + 1, []]);
    const back = await world.installer.call('GET', `/media/${answers[0].body.objectKey}`);
    expect([back.headers.get('content-type'), back.bytes.equals(bytes)]).toEqual([type, true]);
  }
});

test('a sensor’s photo is for every signed-in user', async () => {
  const path = `/media/${(await world.register()).sent.photos[0].objectKey}`;
  expect([(await world.other.call('GET', path)).status, (await world.anyone.call('GET', path)).status]).toEqual([
    200, 401,
  ]);
});

test('10 MB is taken, and more gets an answer', async () => {
  expect((await world.installer.post(jpeg(MAX_UPLOAD_BYTES))).status).toBe(201);
  for (const length of [MAX_UPLOAD_BYTES + 1, 3 * MAX_UPLOAD_BYTES])
    expect((await world.installer.post(jpeg(length))).outcome).toBe('413 too_large');
  expect((await world.anyone.post(jpeg(MAX_UPLOAD_BYTES))).outcome).toBe('401 unauthorized');
});

test('a client that reads only after it has sent everything gets the 413 too', async () => {
  const start = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const body = Buffer.concat([Buffer.from(start), jpeg(2 * MAX_UPLOAD_BYTES), Buffer.from('\r\n--b--\r\n')]);
  const socket = connect(new URL(world.url).port, '127.0.0.1').pause();
  socket.write(`POST /media HTTP/1.1\r\nHost: x\r\nAuthorization: Bearer ${world.installer.token}\r\n`);
  socket.write(
    'Connection: close\r\nContent-Type: multipart/form-data; boundary=b\r\nTransfer-Encoding: chunked\r\n\r\n',
  );
  socket.write(`${body.length.toString(16)}\r\n`);
  socket.write(body);
  await new Promise((resolve) => socket.write('\r\n0\r\n\r\n', resolve));
  expect(await text(socket)).toMatch(/^HTTP\/1.1 413[^]*too_large/);
});

test('anything but a JPEG or PNG is refused by its content', async () => {
  for (const content of ['', 'GIF89a', '<svg onload="alert(1)"/>'])
    expect((await world.installer.post(Buffer.from(content))).outcome).toBe('415 unsupported_media');
  expect((await world.installer.call('POST', '/media', { file: 'x' })).outcome).toBe('415 unsupported_media');
  expect((await world.installer.post(jpeg(), 'photo')).body.fields).toEqual({ file: 'empty' });
});

test.each([
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', ''],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off',
  ],
])('a broken form is invalid: %s, %j', async (type, body) => {
  expect((await world.installer.call('POST', '/media', body, { 'content-type': type })).outcome).toBe('400 invalid');
});

test.each(['..%2Fregistry.sqlite', 'incoming', `${'0'.repeat(64)}.jpg`])('/media/%s is not found', async (key) => {
  expect((await world.manager.call('GET', `/media/${key}`)).outcome).toBe('404 not_found');
});
