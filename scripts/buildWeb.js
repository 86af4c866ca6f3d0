import { spawnSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { root } from './root.js';

/** Compresses once here, so that the server never does it for a request. */
async function precompress(folder) {
  const files = readdirSync(folder, { recursive: true }).filter((file) => /\.(js|css|json|ttf)$/.test(file));
  await Promise.all(
    files.map(async (file) => {
      const path = join(folder, file);
      const content = readFileSync(path);
      writeFileSync(`${path}.gz`, await promisify(gzip)(content));
      if (!file.endsWith('.js')) return;
      const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
      writeFileSync(`${path}.br`, await promisify(brotliCompress)(content, { params }));
    }),
  );
}

function exportPage(page, folder, quick) {
  const args = ['export', '--platform', 'web', '--output-dir', folder, ...(quick ? ['--no-minify'] : [])];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', WEB_PAGE: page };
  const { status, stdout, stderr } = spawnSync(join(root, 'node_modules/.bin/expo'), args, {
    cwd: join(root, 'app'),
    env,
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(`The web app did not build:\n${stdout.slice(-2000)}${stderr}`);
}

/** Exports the Expo app to dist/web. `quick` skips minifying and compressing. */
export async function buildWeb({ quick }) {
  const [unfinished, review, target] = ['web.new', 'review.new', 'web'].map((name) =>
    join(root, 'dist', name),
  );
  exportPage('app', unfinished, quick);
  // In one export with the app, the Review page would load all that the two share before it shows anything.
  exportPage('review', review, quick);
  renameSync(join(review, 'index.html'), join(review, 'review.html'));
  cpSync(review, unfinished, { recursive: true, force: false });
  rmSync(review, { recursive: true });
  if (!quick) await precompress(unfinished);
  rmSync(target, { recursive: true, force: true });
  renameSync(unfinished, target);
}
