import format1 from './fixtures/phone-format-1.json';
import { FakeTime } from './support/fake-time';
import { TestPhone } from './support/world';

// The fixture is what a released version stored. Never regenerate it: add one for each new format.
test('a phone’s storage in format 1 opens whole', async () => {
  const phone = new TestPhone('', new FakeTime());
  for (const [shelf, values] of Object.entries(format1)) phone.disk[shelf] = new Map(Object.entries(values));
  phone.setOnline(false);
  await phone.start().sync.idle();

  expect(phone.app.session.getState()).toMatchObject({
    serverUrl: 'https://registry.example.com',
    user: { email: 'manager@example.com' },
  });
  expect(phone.state.unreadable).toEqual([]);
  expect(phone.state.unsent).toMatchObject([
    { shopId: phone.shopId('Tea'), change: { sensor: { serial: 'UNIT-0003' } } },
    { change: { sensor: { ratedCurrentA: 50 } }, failure: { reason: 'stale', current: { ratedCurrentA: 60 } } },
    { change: { kind: 'new_shop', shop: { name: '떡집' } } },
    { change: { sensor: { serial: 'UNIT-0004', panel: { protectedVolumeL: 48 } } } },
    { change: { consent: { signerName: 'Demo signer', signerPhone: '01000000000' } } },
    { change: { kind: 'rename', name: '행복마트' } },
    { change: { kind: 'deletion', serial: 'UNIT-0002' } },
  ]);
  expect(phone.names()).toEqual(['Bakery', 'Tea', 'Tools', '떡집', '행복마트']);
  expect(phone.view.progress()[0].totals).toEqual({ shops: 5, withSensor: 3, withConsent: 1 });
  expect(phone.app.drafts.list()).toMatchObject([{ values: { serial: 'UNIT-00' } }]);
  expect(phone.app.preferences.getState().lastSpecs).toEqual({
    ratedVoltageV: 220,
    ratedCurrentA: 30,
    phase: 'single',
  });
  expect([...phone.disk.files.keys()]).toEqual(Object.keys(format1.files));
  expect(phone.disk.files.size).toBe(4);
});
