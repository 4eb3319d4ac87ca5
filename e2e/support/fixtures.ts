import { expect, test as base } from '@playwright/test';

import { installCamera } from './camera';
import { createOperatorServer } from './server';

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await createOperatorServer(serverOptions);
    await server.start();
    await provide(server);
    await server.remove();
  },

  /** Opens one more phone. Any request to another host, or any uncaught error, fails the test. */
  openPhone: async ({ browser, server }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      await installCamera(context);
      context.on('request', (request) => {
        const url = request.url();
        if (!url.startsWith(`${server.url}/`) && !/^(blob|data):/.test(url)) faults.push(`request to ${url}`);
      });
      context.on('weberror', (event) => faults.push(String(event.error())));
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});

export { expect };
