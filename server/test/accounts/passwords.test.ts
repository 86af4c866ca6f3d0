import { expect, test } from 'vitest';
import { until } from '../support/until';
import { useServer } from '../support/useServer';

const server = useServer();
const signIn = (email, password) => server.anonymous.call('POST', '/auth/password', { email, password });
const statusOf = async (client) => (await client.call('GET', '/account')).status;

async function reset(email, password) {
  await server.anonymous.post('/auth/code', { email });
  const code = await server.newestCode(email);
  const { token } = await server.anonymous.post('/auth/password/reset', { email, code, password });
  return server.anonymous.as(token);
}

test('a password is stored as argon2id, and signs in however the address is typed', async () => {
  const client = await reset('pass@example.com', 'café au lait 1');
  const [{ password_hash: stored }] = await server.sql('select password_hash from users');
  expect(stored).toMatch(/^\$argon2id\$/);
  const { body } = await signIn(' Pass@Example.COM ', 'cafe\u0301 au lait １');
  expect(body.user).toEqual(await client.get('/account'));
  expect(body.user.hasPassword).toBe(true);
  expect(JSON.stringify(body)).not.toContain('argon2');
});

test('a wrong password, an unknown address and an account without a password look the same', async () => {
  await reset('known@example.com', 'right password');
  const { user } = await server.signIn();
  for (const email of ['known@example.com', 'unknown@example.com', user.email])
    for (const password of ['wrong password', '']) {
      const { status, body } = await signIn(email, password);
      expect([status, body.error.code]).toEqual([401, 'wrong_password']);
    }
});

test('ten guesses lock the password, and a reset opens it and ends other sessions', async () => {
  const email = 'locked@example.com';
  const earlier = await reset(email, 'first password');
  const socket = await server.socket({ token: earlier.token });
  const answers = await Promise.all(Array.from({ length: 14 }, () => signIn(email, 'guess')));
  expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await signIn(email, 'first password')).status).toBe(429);

  await reset(email, 'second password');
  expect((await signIn(email, 'first password')).status).toBe(401);
  expect((await signIn(email, 'second password')).status).toBe(200);
  expect(await statusOf(earlier)).toBe(401);
  expect(await until(() => socket.closeCode)).toBe(4401);
});

test('a reset needs the code, and a short password does not use it up', async () => {
  const email = 'short@example.com';
  await server.anonymous.post('/auth/code', { email });
  const code = await server.newestCode(email);
  const attempt = async (body) =>
    (await server.anonymous.call('POST', '/auth/password/reset', { email, ...body })).status;
  expect(await attempt({ code: 'wrong', password: 'long enough' })).toBe(401);
  expect(await attempt({ code, password: 'short' })).toBe(400);
  expect(await attempt({ code, password: 'long enough' })).toBe(200);
});

test('changing a password takes the current one, and keeps only this session', async () => {
  const here = await server.signIn();
  await here.put('/account/password', { password: 'first password' });
  const elsewhere = here.as((await signIn(here.user.email, 'first password')).body.token);
  const refused = await here.call('PUT', '/account/password', { password: 'second password' });
  expect([refused.status, refused.body.error.field]).toEqual([403, 'currentPassword']);
  await here.put('/account/password', { password: 'second password', currentPassword: 'first password' });
  expect([await statusOf(here), await statusOf(elsewhere)]).toEqual([200, 401]);
});

test('ALLOWED_SIGN_UPS limits new accounts on every way in, and keeps existing ones', async () => {
  const { user } = await server.signIn('early@elsewhere.test');
  const late = { email: 'late@elsewhere.test' };
  await server.anonymous.post('/auth/code', late);
  const code = await server.newestCode(late.email);
  await server.halt();
  server.env.ALLOWED_SIGN_UPS = 'Studio.test, @agency.test guest@elsewhere.test';
  await server.start();

  for (const path of ['/auth/code', '/auth/verify', '/auth/password/reset']) {
    const { status, body } = await server.anonymous.call('POST', path, {
      ...late,
      code,
      password: 'long enough',
    });
    expect([status, body.error.code], path).toEqual([403, 'sign_up_closed']);
  }
  for (const email of ['a@notstudio.test', 'a@studio.test.example.com', 'studio.test@example.com'])
    expect((await server.anonymous.call('POST', '/auth/code', { email })).status, email).toBe(403);
  for (const email of ['a@studio.test', 'a@agency.test', 'guest@elsewhere.test', user.email])
    expect((await server.signIn(email)).user.email).toBe(email);
});
