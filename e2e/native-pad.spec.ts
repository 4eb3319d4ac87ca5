import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { countSignaturePoints, MIN_SIGNATURE_POINTS } from '@domain';
import { expect, test } from '@playwright/test';

import { PAD_SCRIPT, PAD_STYLE } from '../src/components/consent/pad-page';
import { PEN } from '../src/components/consent/pen';
import { draw, INITIALS } from './support/consent';
import { inspect } from './support/photos';

const part = (file) =>
  runInNewContext(
    readFileSync(`node_modules/react-native-signature-canvas/h5/${file}.js`, 'utf8').replace('export default', ''),
  );

test("the page in a phone's web view reads quick initials as a signature, on white", async ({ page }) => {
  const settings = { ...PEN, style: PAD_STYLE, imageType: 'image/png', dataURL: '""', orientation: false };
  const html = part('html')(part('js/signature_pad') + part('js/app'));
  await page.setViewportSize({ width: 326, height: 192 });
  await page.setContent(html.replace(/<%(\w+)%>/g, (_, name) => settings[name] ?? 'null'));
  // With the clock stopped, every sample falls within the library's 16 ms.
  await page.evaluate(`Date.now = () => 1; setTimeout = () => 1; sent = [];
    ReactNativeWebView = { postMessage: (message) => sent.push(message) };`);
  await page.evaluate(PAD_SCRIPT);

  await draw(page, page.locator('canvas'), INITIALS);
  const [strokes, png] = await page.evaluate('getData(); readSignature(); sent.slice(-2)');

  expect(countSignaturePoints(JSON.parse(strokes))).toBeGreaterThanOrEqual(MIN_SIGNATURE_POINTS);
  const { ink, ...picture } = await inspect(page, Buffer.from(png.split(',')[1], 'base64'));
  expect(picture).toEqual({ width: 326, height: 192, corner: [255, 255, 255, 255] });
  expect(ink).toBeGreaterThan(0);
});
