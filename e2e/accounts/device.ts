export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Lets the page notify, and returns a function that lists its real `Notification`s as `{title, body}`. Reload after it. */
export async function watchNotifications(page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.shownNotifications = [];
    window.Notification = class extends Notification {
      constructor(...args) {
        super(...args);
        window.shownNotifications.push(this);
      }
    };
  });
  return () => page.evaluate(() => window.shownNotifications.map(({ title, body }) => ({ title, body })));
}

/** Gives the page Chromium's virtual authenticator, holding `credentials` from another one. */
export async function addAuthenticator(page, credentials = []) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  for (const credential of credentials)
    await devtools.send('WebAuthn.addCredential', { authenticatorId, credential });
  return {
    devtools,
    credentials: async () =>
      (await devtools.send('WebAuthn.getCredentials', { authenticatorId })).credentials,
    /** A refused prompt reaches the page as the same error as a cancelled one. */
    accept: (isUserVerified) =>
      devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
  };
}
