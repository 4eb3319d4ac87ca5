import { expectAccessible } from './support/accessibility';
import {
  agreeAs,
  consentOnServer,
  consentRow,
  draw,
  installationBox,
  photographForm,
  privacyBox,
  saveConsent,
  sign,
  signaturePad,
  takeConsent,
} from './support/consent';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { expectLoaded, inspect, storedFiles } from './support/photos';
import { INSTALLER, MANAGER, OTHER_INSTALLER } from './support/server';
import { openShopForm } from './support/steps';

async function filterByNoConsent(page) {
  await page.goto('/search');
  await page.getByRole('checkbox', { name: 'No consent' }).click();
  await expect(page.getByRole('checkbox', { name: 'No consent' })).toBeChecked();
  await expect(page.getByText('Shop B')).toBeVisible();
}

test('check 7: with only the privacy box and a signature, the shop stays under "No consent"', async ({
  phone,
  server,
}) => {
  await openShopForm(phone, server);
  await consentRow(phone).click();
  await expect(privacyBox(phone)).not.toBeChecked();
  await expect(installationBox(phone)).not.toBeChecked();
  await privacyBox(phone).click();
  await expectAccessible(phone, 'consent');
  await sign(phone);
  await expect(phone.getByText('Still missing: installation box, signer name.')).toBeVisible();
  await saveConsent(phone);
  await expect(consentRow(phone)).toHaveAccessibleName('Consent: Incomplete');

  await filterByNoConsent(phone);
  await expect(phone.getByText('Shop A')).toBeVisible();
});

test('check 8: with both boxes, a name and a paper photo, the shop leaves "No consent"', async ({ phone, server }) => {
  await openShopForm(phone, server);
  await consentRow(phone).click();
  await agreeAs(phone, '김서명');
  await photographForm(phone);
  await expectAccessible(phone, 'paper');
  await saveConsent(phone);
  await expect(consentRow(phone)).toHaveAccessibleName('Consent: Complete');

  await filterByNoConsent(phone);
  await expect(phone.getByText('Shop A')).toBeHidden();
  const { notice } = await server.call(INSTALLER, 'GET', '/meta');
  const expected = { method: 'paper', signerName: '김서명', signerPhone: '', noticeVersion: notice.version };
  expect(await consentOnServer(server)).toMatchObject(expected);
});

test('the pad ignores taps, holds the page, and keeps initials on white through a restart', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ colorScheme: 'dark' });
  await openShopForm(phone, server);
  await consentRow(phone).click();
  await agreeAs(phone, 'Demo signer');
  const pad = signaturePad(phone);
  await draw(
    phone,
    pad,
    Array.from({ length: 21 }, (_, tap) => [[20 + tap * 12, 50]]),
  );
  await expect(phone.getByText('Too short for a signature')).toBeVisible();

  const place = await pad.boundingBox();
  await draw(phone, pad, [Array.from({ length: 10 }, (_, step) => [100, 10 + step * 18])]);
  expect(await pad.boundingBox()).toEqual(place);

  await button(phone, 'Clear').click();
  await expect.poll(() => storedFiles(phone)).toEqual([]);
  await sign(phone);
  await expect(phone.getByText('Complete, and ready to save.')).toBeVisible();
  await expectAccessible(phone, 'signed');
  await phone.reload();
  await expect(phone.getByText('Complete, and ready to save.')).toBeVisible();
  const files = await storedFiles(phone);
  expect(files.map((file) => file.toString('latin1', 1, 4))).toEqual(['PNG']);
  const { corner, ink } = await inspect(phone, files[0]);
  expect(corner).toEqual([255, 255, 255, 255]);
  expect(ink).toBeGreaterThan(0);

  await button(phone, 'Discard draft').click();
  await button(phone, 'Discard').click();
  await expect(privacyBox(phone)).not.toBeChecked();
  await expect.poll(() => storedFiles(phone)).toEqual([]);
});

test('a bad phone number blocks the save, and replacing a complete consent asks first', async ({ phone, server }) => {
  await openShopForm(phone, server);
  await phone.getByRole('textbox', { name: 'Serial number' }).fill('SN-KEPT-01');
  await takeConsent(phone);
  await expect(phone.getByRole('textbox', { name: 'Serial number' })).toHaveValue('SN-KEPT-01');
  const first = await consentOnServer(server);

  await consentRow(phone).click();
  await phone.getByRole('textbox', { name: /Signer phone/ }).fill('02-123-4567');
  await saveConsent(phone);
  await expect(phone.getByText('Enter a mobile number')).toBeVisible();
  await phone.getByRole('textbox', { name: /Signer phone/ }).fill('+82 10-0000-0000');
  await saveConsent(phone);
  await expect(phone.getByText('has a complete consent, and this one is incomplete')).toBeVisible();
  await expectAccessible(phone, 'replace');
  await button(phone, 'Replace').click();
  await expect(consentRow(phone)).toHaveAccessibleName('Consent: Incomplete');
  await expect.poll(() => consentOnServer(server)).toMatchObject({ replacesId: first.id, signerPhone: '01000000000' });
});

test('signer and signature leave the phone, and reach a manager but no other installer', async ({
  phone,
  openPhone,
  server,
}) => {
  await openShopForm(phone, server);
  await takeConsent(phone, 'Private Name');
  await consentOnServer(server);
  await expect.poll(() => storedFiles(phone)).toEqual([]);
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toContain('Private Name');

  server.addUser(MANAGER, 'manager', 'Demo manager');
  const manager = await openPhone();
  await openShopForm(manager, server, MANAGER);
  await consentRow(manager).click();
  await button(manager, 'View details').click();
  await expect(manager.getByText('Private Name')).toBeVisible();
  await expectLoaded(manager.getByRole('img', { name: 'Signature', exact: true }));
  await expectAccessible(manager, 'details');

  server.addUser(OTHER_INSTALLER, 'installer', 'Second installer');
  const other = await openPhone();
  await openShopForm(other, server, OTHER_INSTALLER);
  await consentRow(other).click();
  await expect(other.getByText('Only a manager, or whoever took it')).toBeVisible();
  await expect(button(other, 'View details')).toBeHidden();
});
