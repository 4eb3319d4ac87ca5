import { expect } from '@playwright/test';

import { holdUpCode } from './camera';
import { button, chip, dropdown, field, shopRow, shown } from './locators';
import { takePhoto } from './photos';
import { INSTALLER, PASSWORD } from './server';

export const SENSOR = { serial: 'SN24A00917', mac: 'A4CF123B9E01' };
export const OTHER_SENSOR = { serial: 'SN24A00918', mac: 'A4CF123B9E02' };

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function submitSignIn(page, email, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

export async function signIn(page, email = INSTALLER) {
  await submitSignIn(page, email);
  await expect(page.getByText(/last synced/)).toBeVisible();
}

/** Signs in, and opens Shop A's registration form by its address. */
export async function openShopForm(page, server, email = INSTALLER) {
  await signIn(page, email);
  await page.goto(`/registration/${(await shopOnServer(server)).id}`);
  await expect(page.getByRole('button', { name: /^Consent: / })).toBeVisible();
}

export async function openShop(page, name) {
  await openTab(page, 'Register');
  await dropdown(page, 'Region').selectOption({ label: 'North' });
  await dropdown(page, 'Market').selectOption({ label: 'Central Market' });
  await shopRow(page, name).click();
  await expect(field(page, 'Serial number')).toBeVisible();
}

export async function startInShop(page, name = 'Shop A', email = INSTALLER) {
  await signIn(page, email);
  await openShop(page, name);
}

export async function scan(page, payload) {
  await holdUpCode(page, payload);
  await button(page, 'Scan QR').click();
}

export async function fillPanel(page) {
  await field(page, 'Width (mm)').fill('400');
  await field(page, 'Height (mm)').fill('600');
  await field(page, 'Depth (mm)').fill('200');
}

/** Everything but the photo. */
export async function fillFields(page, { serial, mac } = SENSOR) {
  await field(page, 'Serial number').fill(serial);
  await field(page, 'MAC address').fill(mac);
  await chip(page, '30 amperes').click();
  await fillPanel(page);
}

export async function save(page) {
  await button(page, 'Save').click();
  await expect(field(page, 'Find a shop')).toBeVisible();
}

export async function register(page, sensor = SENSOR) {
  await fillFields(page, sensor);
  await takePhoto(page);
  await save(page);
}

export async function syncNow(page, pending = 0) {
  await openTab(page, 'Home');
  await button(page, 'Sync now').click();
  await expect(shown(page, `${pending} pending`)).toBeVisible();
}

export async function signOut(page) {
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

/** Leaves no room for any save or draft. */
export const fillStorage = (page) =>
  page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler ${size}`, 'x'.repeat(size));
      } catch {}
    }
  });

export const shopOnServer = async (server, name = 'Shop A') =>
  (await server.call(INSTALLER, 'GET', '/meta')).shops.find((shop) => shop.name === name);

export const sensorsOnServer = async (server) => (await server.call(INSTALLER, 'GET', '/meta')).sensors;
