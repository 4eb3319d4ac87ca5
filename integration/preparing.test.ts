import { setImmediate as nextTurn } from 'node:timers/promises';

import { createWorld } from './support/world';

let world, phone, other, pauses;
beforeEach(async () => {
  world = await createWorld();
  const shops = Array.from({ length: 2500 }, (_, number) => `Wide,Zoo Market,Stall ${number}`);
  await world.server.importShops(['region,market,shop', ...shops].join('\n'));
  other = await world.phone('second');
  phone = await world.phone('first');
  pauses = [];
});
afterEach(() => world.close());

/** Restarts with every pause for the screen held until the test ends it. */
function restartPausing() {
  const breathe = () => new Promise((resume) => pauses.push(resume));
  phone.tamper = (device) => ({ ...device, clock: { ...device.clock, breathe } });
  phone.start();
}

async function endPauses(work, count = Infinity) {
  let isDone = false;
  void work.then(() => (isDone = true));
  for (await nextTurn(); !isDone && count > 0; await nextTurn()) {
    if (pauses.length === 0) continue;
    pauses.shift()();
    count -= 1;
  }
}

test('with unsent work, a start shows it at once and the totals when the shops are read', async () => {
  phone.setOnline(false);
  await phone.register('Bakery', 1);
  const totals = phone.view.progress();
  restartPausing();
  const [before, prepared] = [phone.view, phone.view.prepare()];
  expect([phone.state.pending, before.isProgressReady()]).toEqual([1, false]);
  await endPauses(prepared);
  expect(phone.view).not.toBe(before);
  expect([phone.view.isProgressReady(), phone.view.progress()]).toEqual([true, totals]);
});

test('the totals also come when a screen has read the shops first', async () => {
  phone.setOnline(false);
  await phone.register('Bakery', 1);
  phone.start();
  const before = phone.view;
  phone.names();
  await nextTurn();
  expect(phone.view).not.toBe(before);
});

describe.each(['now', 'refresh'])('a search, a save and a sync (%s)', (sync) => {
  test.each([0, 1, 2, 3])('after %d slices of preparing leave every list whole', async (slices) => {
    phone.setOnline(false);
    restartPausing();
    const prepared = phone.view.prepare();
    await endPauses(prepared, slices);
    expect(pauses).toHaveLength(1);
    phone.addShop('Mine');
    other.addShop('Theirs');
    await other.register('Bakery', 2);
    await other.idle();
    phone.setOnline(true);
    await endPauses(Promise.all([prepared, phone.app.sync[sync]()]));

    await other.app.sync.now();
    const seenBy = ({ view }) => [
      view.progress(),
      view.search({ query: '', noSensor: true }),
      view.search({ query: '', marketId: view.markets[0].id }),
    ];
    expect(phone.names()).toEqual(expect.arrayContaining(['Mine', 'Theirs']));
    expect(seenBy(phone)).toEqual(seenBy(other));
  });
});

test('a shop that arrives while its market is listed and Search first opens is in both lists', async () => {
  let onFlush = () => {};
  phone.tamper = (device) => ({
    ...device,
    storage: { ...device.storage, cache: { ...device.storage.cache, flush: async () => onFlush() } },
  });
  phone.start();
  await phone.idle();
  phone.shopId('Bakery');
  const added = other.addShop('Theirs');
  await other.idle();
  onFlush = () => phone.names();
  await phone.app.sync.now();
  expect(phone.shopId('Theirs')).toBe(added);
});
