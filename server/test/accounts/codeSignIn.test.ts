import { expect, test } from 'vitest';
import { Client } from '../support/client';
import { startServer } from '../support/server';
import { until } from '../support/until';
import { useServer } from '../support/useServer';

const server = useServer();
const verify = (email, code) => server.anonymous.call('POST', '/auth/verify', { email, code });

async function mailedCode(email) {
  await server.anonymous.post('/auth/code', { email });
  return server.newestCode(email);
}

test('a code signs in once, and is not stored', async () => {
  const code = await mailedCode('once@example.com');
  expect(JSON.stringify(await server.sql('select key, code_hash from mailed_codes'))).not.toContain(code);
  const { body } = await verify('once@example.com', code);
  expect(await new Client(server.url, body.token).get('/account')).toMatchObject({
    email: 'once@example.com',
  });
  expect((await verify('once@example.com', code)).status).toBe(401);
});

test('an address and a code match as people type them', async () => {
  const { user } = await server.signIn('typed@example.com');
  const code = await mailedCode('typed@example.com');
  const fullWidth = code.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));
  const { body } = await verify(' Typed＠Example.COM ', `${fullWidth.slice(0, 3)} ${fullWidth.slice(3)}`);
  expect(body.user.id).toBe(user.id);
});

test('an expired code is refused', async () => {
  const code = await mailedCode('late@example.com');
  await server.sql(`update mailed_codes set expires_at = now() - interval '1 second'`);
  expect((await verify('late@example.com', code)).body.error.code).toBe('wrong_code');
});

test('only five guesses count, even when they arrive together', async () => {
  const code = await mailedCode('guess@example.com');
  const answers = await Promise.all(Array.from({ length: 20 }, () => verify('guess@example.com', 'wrong')));
  expect(answers.filter(({ status }) => status === 401)).toHaveLength(5);
  const late = await verify('guess@example.com', code);
  expect(late.status).toBe(429);
  expect(Number(late.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('signing out ends the session and its socket', async () => {
  const client = await server.signIn();
  const socket = await server.socket({ token: client.token });
  await client.post('/auth/sign-out');
  expect((await client.call('GET', '/projects')).status).toBe(401);
  expect(await until(() => socket.closeCode)).toBe(4401);
});

test('errors name their field, in the language asked for', async () => {
  const { status, body } = await server.anonymous.call(
    'POST',
    '/auth/code',
    { email: 'x' },
    { 'accept-language': 'ja-JP' },
  );
  expect(status).toBe(400);
  expect(body.error).toMatchObject({
    code: 'invalid_email',
    field: 'email',
    message: expect.stringContaining('メール'),
  });
});

test('000000 signs in on the stand-in alone, which ignores the real store', async () => {
  expect((await verify('anyone@example.com', '000000')).status).toBe(401);
  const standIn = await startServer({ DATABASE_URL: server.databaseUrl }, ['stand-in']);
  try {
    await standIn.anonymous.post('/auth/verify', { email: 'anyone@example.com', code: '000000' });
    expect(await server.sql(`select from users where email = 'anyone@example.com'`)).toEqual([]);
  } finally {
    await standIn.stop();
  }
});
