// Takes the README's pictures from the built app: `npm run screenshots`.
import { chromium, type Locator } from '@playwright/test';

import { LARGEST_MARKET } from '../bench/data-set';
import { BENCH_ACCOUNT, fillDataFolder } from '../bench/fill';
import { inScratchFolder, startServer } from '../bench/harness';
import { findChromium } from './chromium';

void inScratchFolder(async (folder) => {
  await fillDataFolder(folder, 1100);
  const server = await startServer(folder);
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 });
    const button = (name: string | RegExp): Locator => page.getByRole('button', { name }).first();
    const capture = async (name: string): Promise<unknown> => {
      // Lets a pressed control's highlight fade.
      await page.waitForTimeout(500);
      return page.screenshot({ path: `docs/screenshots/${name}.png` });
    };

    await page.goto(server.url);
    await page.getByRole('textbox', { name: 'E-mail' }).fill(BENCH_ACCOUNT.email);
    await page.getByLabel('Password', { exact: true }).fill(BENCH_ACCOUNT.password);
    await button('Sign in').click();
    await page.getByText(/last synced/).waitFor();
    await capture('home');

    await page.getByRole('tab', { name: 'Register' }).click();
    await page.getByRole('combobox', { name: 'Market' }).selectOption({ label: LARGEST_MARKET });
    await page.getByRole('textbox', { name: 'Find a shop' }).fill('바다');
    await capture('shops');

    await button(/No sensor/).click();
    await page.getByRole('radio', { name: '50 amperes' }).click();
    await page.getByRole('combobox', { name: 'Phase' }).selectOption('three');
    await page.getByRole('group', { name: 'Sensor specs' }).evaluate((card) => card.scrollIntoView());
    await capture('specs');

    await page.emulateMedia({ colorScheme: 'dark' });
    await button('Which figure?').click();
    await capture('plate');
  } finally {
    await browser.close();
    await server.stop();
  }
});
