import { createHash, randomBytes } from 'node:crypto';
import { until } from '../../server/test/support/until';
import { expect, test } from '../support/test';
import { addAuthenticator, button } from './device';

test('a passkey is added, labelled, cancelled, used and removed', async ({ page, server, editor }) => {
  const authenticator = await addAuthenticator(page);
  await page.goto(`${server.url}/app/account`);
  await button(page, 'Add a passkey').click();
  await button(page, 'Rename Passkey 1').click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Work laptop');
  await button(page, 'Save').click();
  await expect(button(page, 'Remove Work laptop')).toBeVisible();
  await button(page, 'Add a passkey').click();
  await expect(page.getByText('This device already has a passkey')).toBeVisible();

  await button(page, 'Sign out').click();
  await expect.poll(async () => (await editor.call('GET', '/account')).status).toBe(401);
  await authenticator.accept(false);
  await button(page, 'Sign in with passkey').click();
  await expect(page.getByText('No passkey was used.')).toBeVisible();

  await authenticator.accept(true);
  const verifying = page.waitForRequest('**/auth/passkey/verify');
  await button(page, 'Sign in with passkey').click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeHidden();
  const replay = await server.anonymous.call(
    'POST',
    '/auth/passkey/verify',
    (await verifying).postDataJSON(),
  );
  expect(replay.status).toBe(401);

  await page.goto(`${server.url}/app/account`);
  await expect(page.getByText(editor.user.email)).toBeVisible();
  await expect(page.getByText(/^Used /)).toBeVisible();
  await button(page, 'Remove Work laptop').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove Work laptop')).toBeHidden();
  await button(page, 'Sign out').click();
  await button(page, 'Sign in with passkey').click();
  await expect(page.getByText('This passkey is not on any account here.')).toBeVisible();
});

test("the phone app adds a passkey and signs in through the browser's page", async ({ server, openPage }) => {
  const app = await server.signIn();
  const codeVerifier = randomBytes(48).toString('base64url');

  /** Opens the page as expo-auth-session does. */
  async function visit(params = {}, credentials = []) {
    const page = await openPage();
    const authenticator = await addAuthenticator(page, credentials);
    let returned;
    await authenticator.devtools.send('Page.enable');
    authenticator.devtools.on('Page.frameRequestedNavigation', ({ url }) => (returned = new URL(url)));
    const query = new URLSearchParams({
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
      redirect_uri: 'videoreview://passkey',
      client_id: 'app',
      response_type: 'code',
      state: 'this-visit',
      ...params,
    });
    await page.goto(`${server.url}/app/passkey?${query}`);
    async function leaveBy(name) {
      await button(page, name).click({ noWaitAfter: true });
      const { href, searchParams } = await until(() => returned, 'the return to the app');
      expect(href).toMatch(/^videoreview:\/\/passkey\?/);
      expect(searchParams.get('state')).toBe('this-visit');
      return Object.fromEntries(searchParams);
    }
    return { page, authenticator, leaveBy };
  }

  const adding = await visit({ add: (await app.post('/account/passkeys/challenge')).challenge });
  const credential = JSON.parse((await adding.leaveBy('Continue')).credential);
  const someoneElse = await server.signIn();
  expect((await someoneElse.call('POST', '/account/passkeys', { credential })).status).toBe(400);
  await app.post('/account/passkeys', { credential });

  const signingIn = await visit({}, await adding.authenticator.credentials());
  await signingIn.authenticator.accept(false);
  await button(signingIn.page, 'Continue').click();
  await expect(signingIn.page.getByText('That was cancelled.')).toBeVisible();
  await signingIn.authenticator.accept(true);
  const { code } = await signingIn.leaveBy('Continue');
  const exchange = (verifier) =>
    server.anonymous.call('POST', '/auth/passkey/exchange', { code, codeVerifier: verifier });
  expect((await exchange('x'.repeat(64))).status).toBe(401);
  const { token } = (await exchange(codeVerifier)).body;
  expect((await app.as(token).get('/account')).id).toBe(app.user.id);
  expect((await exchange(codeVerifier)).status).toBe(401);
  expect(await server.sql('select from sessions where user_id = $1', [app.user.id])).toHaveLength(2);

  expect(await (await visit()).leaveBy('Cancel')).toMatchObject({ error: 'access_denied' });
  const stray = await visit({ redirect_uri: `${server.url}/elsewhere` });
  await expect(stray.page.getByText('Start from the app')).toBeVisible();
});
