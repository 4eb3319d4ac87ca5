import { expectAccessible } from './support/accessibility';
import { takeConsent } from './support/consent';
import { expect, test } from './support/fixtures';
import { button, chip, field, shopRow, shown } from './support/locators';
import { expectLoaded, takePhoto, thumbnails } from './support/photos';
import { INSTALLER } from './support/server';
import * as steps from './support/steps';

const { OTHER_SENSOR, SENSOR } = steps;

// Checks 7 and 8 are in consent.spec.ts.

test('check 1: a wrong password shows an inline error on Sign-in', async ({ phone }) => {
  await steps.submitSignIn(phone, INSTALLER, 'not-the-password');
  await expect(shown(phone, 'Wrong e-mail or password.')).toBeVisible();
  await expect(phone).toHaveURL(/sign-in/);
  await expectAccessible(phone, 'sign-in');
});

test('check 2: a JSON QR code fills in serial and MAC', async ({ phone }) => {
  await steps.startInShop(phone);
  await steps.scan(phone, '{"sn":"SN24A00917","mac":"a4-cf-12-3b-9e-01"}');
  await expect(field(phone, 'Serial number')).toHaveValue('SN24A00917');
  await expect(field(phone, 'MAC address')).toHaveValue('A4CF123B9E01');
});

test('check 3: an unreadable QR code leaves the camera open', async ({ phone }) => {
  await steps.startInShop(phone);
  await steps.scan(phone, 'hello');
  await expect(shown(phone, 'Unrecognized code — enter manually')).toBeVisible();
  await expect(phone.locator('video')).toBeVisible();
});

test('check 4: a duplicate serial is blocked, naming its shop', async ({ phone, server }) => {
  await steps.startInShop(phone);
  await steps.register(phone);
  await shopRow(phone, 'Shop B').click();
  await steps.fillFields(phone, { ...OTHER_SENSOR, serial: 'sn24a00917' });
  await takePhoto(phone);
  await button(phone, 'Save').click();
  await expect(shown(phone, 'Already registered to Shop A')).toBeInViewport();
  await button(phone, 'Back').click();
  await steps.syncNow(phone);
  expect(await steps.sensorsOnServer(server)).toHaveLength(1);
});

test('check 5: 400 × 600 × 200 mm is 48.0 L', async ({ phone }) => {
  await steps.startInShop(phone);
  await steps.fillPanel(phone);
  await expect(field(phone, 'Protected volume (L)')).toHaveValue('48.0');
});

test('check 6: nothing is saved without a photo', async ({ phone, server }) => {
  await steps.startInShop(phone);
  await steps.fillFields(phone);
  await button(phone, 'Save').click();
  await expect(phone.getByRole('group', { name: 'Photos' }).getByText('Add at least 1 photo.')).toBeInViewport();
  await button(phone, 'Back').click();
  await steps.syncNow(phone);
  expect(await steps.sensorsOnServer(server)).toEqual([]);
});

test('check 9: a whole visit saved offline reaches a second device, and outlives a restart', async ({
  phone,
  server,
  openPhone,
}) => {
  await steps.signIn(phone);
  await phone.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('.wasm')),
  );
  await phone.context().setOffline(true);
  await steps.openShop(phone, 'Shop A');
  await steps.scan(phone, `${SENSOR.serial};${SENSOR.mac}`);
  await expect(field(phone, 'Serial number')).toHaveValue(SENSOR.serial);
  await chip(phone, 'Three-phase, 380 volts').click();
  await field(phone, 'Rated current (A)').fill('7,3');
  await steps.fillPanel(phone);
  await takePhoto(phone);
  await takePhoto(phone);
  await takeConsent(phone);
  await steps.save(phone);
  await steps.openTab(phone, 'Home');
  await expect(shown(phone, '1 pending')).toBeVisible();

  await phone.context().setOffline(false);
  await steps.syncNow(phone);
  await server.stop();
  await server.start();

  const second = await openPhone();
  await steps.startInShop(second);
  await expect(field(second, 'Serial number')).toHaveValue(SENSOR.serial);
  await expect(field(second, 'Rated current (A)')).toHaveValue('7.3');
  await expect(button(second, 'Consent: Complete')).toBeVisible();
  await expect(thumbnails(second)).toHaveCount(2);
  await thumbnails(second).last().scrollIntoViewIfNeeded();
  await expectLoaded(thumbnails(second).last().locator('img'));
  expect(await steps.sensorsOnServer(server)).toMatchObject([{ ...SENSOR, entryMethod: 'qr', phase: 'three' }]);
});

test('check 10: a MAC with colons finds its shop', async ({ phone }) => {
  await steps.startInShop(phone);
  await steps.register(phone);
  await expectAccessible(phone, 'shop-picker');
  await steps.openTab(phone, 'Search');
  await expectAccessible(phone, 'search');
  await field(phone, 'Serial, MAC or shop name').fill('a4:cf:12:3b:9e:01');
  await expect(shown(phone, '1 shop')).toBeVisible();
  await expect(shopRow(phone, 'Shop A')).toContainText(SENSOR.serial);
  await field(phone, 'Serial, MAC or shop name').fill('서울 상');
  await expect(shopRow(phone, '서울상회')).toContainText('—');
});

test('check 11: Home shows 1/3 (33%), and the market opens Search', async ({ phone }) => {
  await steps.startInShop(phone);
  await steps.register(phone);
  await steps.syncNow(phone);
  await expect(shopRow(phone, 'Central Market')).toContainText('1/3 (33%)');
  await expectAccessible(phone, 'home');
  await shopRow(phone, 'Central Market').click();
  await expect(shown(phone, '3 shops')).toBeVisible();
  await phone.getByRole('checkbox', { name: 'No sensor' }).click();
  await expect(shown(phone, '2 shops')).toBeVisible();
});

test('check 12: renaming to a name in use asks "Use existing shop?"', async ({ phone }) => {
  await steps.startInShop(phone);
  await button(phone, 'Rename shop').click();
  await field(phone, 'Shop name').fill('shop b');
  await button(phone.getByRole('dialog'), 'Save').click();
  await expect(shown(phone, 'Use existing shop?')).toBeVisible();
  await expectAccessible(phone, 'use-existing');
  await button(phone, 'Use existing shop').click();
  await expect(phone.getByRole('heading', { name: 'Shop B' })).toBeVisible();
});
