import { test as base } from '@playwright/test';
import { Client } from '../../server/test/support/client';
import { newAddress, startServer } from '../../server/test/support/server';

export { expect } from '@playwright/test';

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const desktop = { viewport: { width: 1440, height: 900 } };

/** Signs in through the screen, and returns an API client for the same user. */
export async function signIn(page, server, email = newAddress()) {
  await page.goto(`${server.url}/app`);
  await page.getByRole('textbox', { name: /email|メール/i }).fill(email);
  await Promise.all([page.waitForResponse('**/auth/code'), page.keyboard.press('Enter')]);
  const verified = page.waitForResponse('**/auth/verify');
  const codeField = page.getByRole('textbox', { name: /code|コード/i });
  await codeField.fill(await server.newestCode(email));
  await page.keyboard.press('Enter');
  const { token, user } = await (await verified).json();
  await codeField.waitFor({ state: 'hidden' });
  return new Client(server.url, token, user);
}

/**
 * - `server`: a real server for this test alone; `test.use({ serverEnv })` gives it settings.
 * - `editor`: `page` is signed in, and this is the same user's API client.
 * - `openPage(options)`: another person's browser.
 * An uncaught error in any page fails the test.
 */
export const test = base.extend({
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, use) => {
    const server = await startServer(serverEnv);
    await use(server);
    await server.stop();
  },

  editor: async ({ page, server }, use) => {
    await use(await signIn(page, server));
    // The server stops before the page closes, and a route's handler that still asked it would fail the test.
    if (!page.isClosed()) await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  pageErrors: [
    async ({ context }, use) => {
      const errors = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await use(errors);
      if (errors.length > 0) throw errors[0];
    },
    { auto: true },
  ],

  openPage: async ({ browser, pageErrors }, use) => {
    const contexts = [];
    await use(async (options = phone) => {
      const context = await browser.newContext(options);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      contexts.push(context);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});
