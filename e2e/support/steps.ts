import { expect } from '@playwright/test';

import { holdUpCode } from './camera';
import { takePhoto } from './photos';
import { INSTALLER } from './server';
import { button, field, signIn } from './shop-form';

export const SENSOR = { serial: 'SN24A00917', mac: 'A4CF123B9E01' };
export const OTHER_SENSOR = { serial: 'SN24A00918', mac: 'A4CF123B9E02' };

export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();
export const chip = (page, name) => page.getByRole('radio', { name, exact: true });
export const dropdown = (page, name) => page.getByRole('combobox', { name, exact: true });
export const shopRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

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

export const sensorsOnServer = async (server) => (await server.call(INSTALLER, 'GET', '/meta')).sensors;
