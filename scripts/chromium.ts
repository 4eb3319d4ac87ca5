import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from '@playwright/test';

import { runTool } from './tools';

/** The browser for tests and benchmarks: CHROMIUM_PATH, else one on the PATH, else Playwright's own download. */
export function findChromium(): string {
  const installed = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => [join(folder, 'chromium'), join(folder, 'chromium-browser')])
    .find((file) => existsSync(file));
  const found = process.env.CHROMIUM_PATH || installed;
  if (found) return found;
  if (!existsSync(chromium.executablePath())) runTool('playwright install --no-shell chromium');
  return chromium.executablePath();
}
