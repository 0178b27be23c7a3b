import { test as base, expect } from '@playwright/test';
import { NINE_AM, openTestServer } from '#testing/testServer.js';
import { cleanerApp } from './cleanerApp.js';

/** Each test has a real server of its own. Its clock runs on from NINE_AM, whatever the browser's says. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, provide) => {
    const began = Date.now();
    let isFrozen = false;
    const endings = [];
    const server = await openTestServer(
      { after: (ending) => endings.push(ending) },
      { baseNow: () => NINE_AM + (isFrozen ? 0 : Date.now() - began) },
    );
    const address = await server.app.listen({ host: '127.0.0.1', port: 0 });
    await provide({ ...server, address, freezeClock: () => (isFrozen = true) });
    for (const ending of endings) await ending();
  },
  cleaner: async ({ server }, provide) => provide(await server.addCleaner({ email: 'sam@example.com' })),
  app: async ({ page, server }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await provide(cleanerApp(page, server));
    expect(crashes).toEqual([]);
  },
});

export { expect, NINE_AM };

export const SAVED_ON_PHONE = 'Saved on phone · syncing when online';
export const SYNCED = /^Synced \d/;
