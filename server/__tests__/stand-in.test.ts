import { randomUUID } from 'node:crypto';

import { createStandIn } from '../stand-in';
import { PASSWORD, signIn } from './support/client';
import { afterTest } from './support/engines';

async function start() {
  const standIn = await createStandIn({ now: () => Date.parse('2031-05-06T07:08:09Z') });
  afterTest(standIn.close);
  await standIn.addUser({ email: 'installer@example.com', role: 'installer', password: PASSWORD });
  await standIn.importShops('region,market,shop\nNorth,Central,');
  const user = await signIn(await standIn.listen(), 'installer@example.com');
  const shop = { id: randomUUID(), marketId: (await user.meta()).markets[0].id, name: 'Shop A' };
  return { standIn, user, addShop: () => user.call('POST', '/shops', shop) };
}

test('fails or conflicts as told, changing nothing, and then works again', async () => {
  const { standIn, user, addShop } = await start();
  standIn.setFault({ match: /^POST \/shops/, fail: true, times: 2 });
  expect([(await addShop()).outcome, (await addShop()).outcome]).toEqual(['500 internal', '500 internal']);
  standIn.setFault({ match: /^POST/, conflict: true });
  expect((await addShop()).outcome).toBe('409 duplicate_serial');
  expect((await user.meta()).shops).toEqual([]);
  standIn.setFault(null);
  expect((await addShop()).status).toBe(201);
});

test('a delayed request is overtaken', async () => {
  const { standIn, user, addShop } = await start();
  standIn.setFault({ match: /^POST/, delayMs: 1000 });
  const adding = addShop();
  expect((await user.meta()).shops).toEqual([]);
  expect((await adding).status).toBe(201);
});

test('the Date header follows the given clock, on errors too', async () => {
  const { user } = await start();
  for (const url of ['/health', '/meta', '/nowhere'])
    expect((await user.call('GET', url)).headers.get('date')).toBe('Tue, 06 May 2031 07:08:09 GMT');
});
