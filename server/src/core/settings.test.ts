import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('lists and addresses are read as operators type them', () => {
  const DATABASE_URL = 'postgres://video:p%23ss@/video?host=/run/postgresql';
  expect(
    readSettings({
      DATABASE_URL,
      HOST: '0.0.0.0',
      ALLOWED_SIGN_UPS: 'Example.com; b@example.org',
      CHAT_ALLOWED_HOSTS: 'https://Chat.internal:8065/team, matrix.internal',
      TRUST_PROXY: 'loopback,10.0.0.0/8',
    }),
  ).toMatchObject({
    DATABASE_URL,
    ALLOWED_SIGN_UPS: ['example.com', 'b@example.org'],
    CHAT_ALLOWED_HOSTS: ['chat.internal:8065', 'matrix.internal'],
    TRUST_PROXY: ['loopback', '10.0.0.0/8'],
  });
});

test.each([
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY: must list addresses/],
  [{ HOST: 'http://localhost' }, /^HOST: must be an IP address/],
  [{ DATABASE_URL: 'postgres://video:p#ss@localhost/video' }, /^DATABASE_URL: .*percent-encoded/],
  [{ S3_ENDPOINT: 'http://localhost:8333' }, /^S3_BUCKET: is needed/],
])('%o is refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
