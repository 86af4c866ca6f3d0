import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** The manifest that `expo prebuild` would write. */
function androidApplication(serverUrl) {
  const printed = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: serverUrl },
    },
  );
  return JSON.parse(String(printed))._internal.modResults.android.manifest.manifest.application[0].$;
}

test.each([
  ['', 'false'],
  ['https://video.example.com', 'false'],
  ['http://192.168.1.20:3000', 'true'],
])('an Android release for the server %j allows plain HTTP: %s', (serverUrl, allowed) =>
  expect(androidApplication(serverUrl)['android:usesCleartextTraffic']).toBe(allowed),
);
