import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';

import axios from 'axios';

import { findSensor } from '../../server/sensors/read';
import { createWorld } from '../support/world';
import { Ledger, markOfSensor } from './ledger';
import { MOVES } from './moves';

const STEPS = 200;

function seeded(seed) {
  let count = 0;
  const hex = () => createHash('md5').update(`${seed} ${count++}`).digest('hex');
  const below = (limit) => parseInt(hex().slice(0, 8), 16) % limit;
  return {
    below,
    pick: (list) => list[below(list.length || 1)],
    id: () => hex().replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}

/** Hands a request to the server without a socket, and notes in the ledger what it changed. */
function wireTo({ server, rows }, ledger) {
  const sensorAt = (url) => server.registry.database.write((db) => findSensor(db, url.split('/')[2]));
  return async (config) => {
    const { method, url, data } = config;
    const isForm = data instanceof FormData;
    const isSensor = method === 'put' && url.startsWith('/sensors');
    const before = isSensor ? await sensorAt(url) : undefined;
    const form = isForm && new Response(data);
    const { statusCode, headers, body } = await server.app.inject({
      method,
      url: axios.getUri({ url, params: config.params }),
      headers: { ...config.headers.toJSON(), ...(form && { 'Content-Type': form.headers.get('content-type') }) },
      payload: form ? Buffer.from(await form.arrayBuffer()) : data,
    });
    const after = isSensor ? await sensorAt(url) : undefined;
    if (after && after.rev !== before?.rev) ledger.applied(markOfSensor(after), before && markOfSensor(before));
    if (url.startsWith('/consents'))
      for (const { signerName } of await rows('consents')) ledger.saves.get(Number(signerName)).applied = 1;
    return { status: statusCode, headers, data: body, config };
  };
}

/** Phones as they show the records, in the server's terms. */
const shownOn = ({ view }) =>
  [...view.search({ query: '' })].sort().map((id) => {
    const { name, consent } = view.shop(id);
    return [
      id,
      name,
      consent?.id ?? null,
      view
        .sensorsOf(id)
        .map((it) => `${it.id} ${it.basis.rev} ${it.serial}`)
        .sort(),
    ];
  });

async function checkEnd(world, phones, ledger, drain) {
  ledger.checkNothingLost();
  for (const phone of phones) ledger.checkFailures(phone.state.unsent);

  // Whatever is still unsent must be a failure, or wait behind one.
  for (const phone of phones)
    while (phone.state.pending > 0) {
      assert.ok(phone.reasons.some(Boolean), 'Work is stuck with no failure to show');
      phone.app.failures.discard(phone.failedId);
      await drain();
    }
  await drain();

  const sensors = (await world.rows('sensors')).filter(({ deleted }) => !deleted);
  for (const field of ['serial', 'mac'])
    assert.equal(new Set(sensors.map((it) => it[field])).size, sensors.length, `A ${field} is active twice`);
  const shops = (await world.rows('shops')).sort((one, other) => (one.id < other.id ? -1 : 1));
  const inShop = (id) => sensors.filter((it) => it.shopId === id).map((it) => `${it.id} ${it.rev} ${it.serial}`);
  const expected = shops.map(({ id, name, consentId }) => [id, name, consentId, inShop(id).sort()]);
  for (const phone of phones) {
    // As text, since Jest and Node have different Array classes.
    assert.ok(JSON.stringify(shownOn(phone)) === JSON.stringify(expected), 'A phone does not show the server’s data');
    const withSensor = new Set(sensors.map(({ shopId }) => shopId)).size;
    const withConsent = shops.filter(({ consentId }) => consentId).length;
    assert.deepEqual(phone.view.progress()[0].totals, { shops: shops.length, withSensor, withConsent });
    assert.ok(![...phone.disk.outbox.keys()].some((key) => key.startsWith('item')), 'An item was left behind');
  }
}

/** Three phones make random moves while requests and replies are delayed and lost. `sabotage` alters each phone. */
export async function runSchedule(seed, sabotage = (_phone) => {}) {
  const world = await createWorld({ listen: false });
  const run = { random: seeded(seed), ledger: new Ledger() };
  const { random, ledger } = run;
  const phones = [];
  for (const name of ['first', 'second', 'manager'])
    phones.push(
      await world.phone(name, (phone) => {
        Object.assign(phone, { wire: wireTo(world, ledger), newId: random.id });
        sabotage(phone);
      }),
    );

  // Each request, and then its reply, waits here until the schedule delivers or loses it.
  const inTransit = [];
  for (const phone of phones)
    phone.network = (_, forward) =>
      new Promise((resolve, reject) => {
        const lose = () => reject(new Error('Lost'));
        const deliver = async () => {
          const reply = await forward();
          inTransit.push({ deliver: () => resolve(reply), lose });
        };
        inTransit.push({ deliver, lose });
      });

  async function drain() {
    for (const phone of phones) void phone.app.sync.now();
    for (await settle(); inTransit.length > 0; await settle()) await inTransit.shift().deliver();
  }

  try {
    for (let step = 0; step < STEPS; step++) {
      const roll = random.below(100);
      if (roll < 25 || inTransit.length === 0) await random.pick(MOVES)(run, random.pick(phones));
      else if (roll < 29) await world.time.advance(random.pick([5000, 60_000, 900_000]), settle);
      else await inTransit.splice(random.below(inTransit.length), 1)[0][roll < 37 ? 'lose' : 'deliver']();
      await settle();
      for (const phone of phones) if (phone.isDead) phone.start();
    }
    for (const phone of phones) {
      phone.setOnline(true);
      phone.start();
    }
    await drain();
    await checkEnd(world, phones, ledger, drain);
    return [...ledger.saves.values()].filter((save) => save.isSaved).length;
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
  } finally {
    await world.close();
  }
}
