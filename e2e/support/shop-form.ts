import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { INSTALLER, PASSWORD } from './server';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const shopOnServer = async (server, name = 'Shop A') =>
  (await server.call(INSTALLER, 'GET', '/meta')).shops.find((shop) => shop.name === name);

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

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

/** Runs axe on a wide light phone and on a narrow dark one. With SHOTS set to a folder, keeps a picture of each. */
export async function expectAccessible(page, name) {
  for (const [colorScheme, width, height] of [
    ['dark', 320, 568],
    ['light', 390, 844],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      // It may be fading, and has the colours of a solid button.
      .exclude('[data-testid=toast]')
      .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
      .analyze();
    if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${name}-${width}.png` });
    expect.soft(violations.map(({ id, nodes }) => `${name}, ${id}: ${nodes[0].html}`)).toEqual([]);
  }
}
