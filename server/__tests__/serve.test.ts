import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { SMTPServer } from 'smtp-server';

import { client, PASSWORD } from './support/client';
import { buildCommand, COMMAND, runCommand, starterSettings, startServer } from './support/command';
import { afterTest, scratchFolder } from './support/engines';
import { visit } from './support/world';

beforeAll(buildCommand);

test('a reset goes by real mail, links to PUBLIC_URL, and the log holds no secret or person', async () => {
  let onData;
  const received = new Promise((resolve) => {
    onData = async (stream, { envelope }, done) => (resolve({ to: envelope.rcptTo, raw: await text(stream) }), done());
  });
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => new Promise((resolve) => smtp.close(resolve)));
  const server = await startServer({
    ...(await starterSettings()),
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'registry@example.com',
    PUBLIC_URL: 'https://sensors.example.com/',
  });
  const world = await visit(server.url);
  const consent = await world.consent();
  await world.installer.call('PUT', `/consents/${randomUUID()}`, consent);
  await world.installer.call('GET', `/media/${consent.signatureKey}`);

  await world.anyone.call('POST', '/auth/reset', { email: 'installer@example.com' });
  const { to, raw } = await received;
  expect([to[0].address, raw]).toEqual([
    'installer@example.com',
    expect.stringContaining('From: registry@example.com'),
  ]);
  const unquoted = raw.replaceAll('=\r\n', '').replaceAll('=3D', '=');
  const [, path, token] = /https:\/\/sensors\.example\.com(\/auth\S+=(\S+))/.exec(unquoted);
  await fetch(server.url + path, { method: 'POST', body: new URLSearchParams({ password: 'a new password' }) });
  expect((await world.anyone.login('installer@example.com', 'a new password')).status).toBe(200);

  await server.stop();
  expect(server.log()).toContain('"route":"/consents/:id","status":200');
  const { signerName, signerPhone, signatureKey } = consent;
  for (const secret of [token, world.installer.token, PASSWORD, 'installer@', signerName, signerPhone, signatureKey])
    expect(server.log()).not.toContain(secret);
});

test('SIGTERM lets a request finish, and then exits cleanly', async () => {
  const server = await startServer(await starterSettings());
  const slow = request(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');
  const stopped = server.stop();
  await sleep(200);
  slow.end(JSON.stringify({ email: 'other@example.com', password: PASSWORD }));
  expect((await once(slow, 'response'))[0].resume().statusCode).toBe(200);
  expect([await stopped, server.log()]).toEqual([0, expect.stringContaining('stopped')]);
});

test('behind a proxy, a client is the address that the proxy added', async () => {
  const anyone = client((await startServer({ ...(await starterSettings()), TRUST_PROXY: 'true' })).url);
  const login = (password, forwarded) => anyone.login('other@example.com', password, { 'x-forwarded-for': forwarded });
  for (let count = 0; count < 15; count += 1) await login('wrong', `198.51.100.${count}, 192.0.2.1`);
  expect([(await login(PASSWORD, '192.0.2.1')).status, (await login(PASSWORD, '192.0.2.2')).status]).toEqual([
    429, 200,
  ]);
});

test('a port in use is named', async () => {
  const settings = await starterSettings();
  const { port } = new URL((await startServer(settings)).url);
  const { status, stderr } = runCommand({ ...settings, PORT: port }, ['serve']);
  expect([status, stderr]).toEqual([1, expect.stringContaining(`Port ${port} is in use`)]);
});

test('the web app is served at each of its addresses', async () => {
  const folder = scratchFolder();
  const command = join(folder, 'sensor-registry.cjs');
  copyFileSync(COMMAND, command);
  symlinkSync(join(COMMAND, '../../node_modules'), join(folder, 'node_modules'));
  mkdirSync(join(folder, 'web/_expo'), { recursive: true });
  writeFileSync(join(folder, 'web/index.html'), 'the app');
  writeFileSync(join(folder, 'web/_expo/entry.js'), '// code\n'.repeat(1000));
  const anyone = client((await startServer(await starterSettings(), { command })).url);

  for (const page of ['/', '/sign-in', '/register', '/search?q=1', '/settings', '/registration/1', '/consent/1']) {
    const { bytes, headers } = await anyone.call('GET', page);
    expect([page, bytes.toString(), headers.get('cache-control')]).toEqual([page, 'the app', 'no-cache']);
  }
  const { headers } = await anyone.call('GET', '/_expo/entry.js');
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    'gzip',
    'max-age=31536000, immutable',
  ]);
  for (const path of ['/_expo/old.js', '/..%2fsensor-registry.cjs', '/_expo/'])
    expect((await anyone.call('GET', path)).outcome).toBe('404 not_found');
});
