import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { root } from './root.js';

export const expoEnvironment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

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

/** Exports the Expo app to dist/web. `quick` skips minifying and compressing. */
export async function buildWeb({ quick }) {
  const [unfinished, target] = [join(root, 'dist/web.new'), join(root, 'dist/web')];
  const args = ['export', '--platform', 'web', '--output-dir', unfinished, ...(quick ? ['--no-minify'] : [])];
  const options = { cwd: join(root, 'app'), env: expoEnvironment, encoding: 'utf8' };
  const { status, stdout, stderr } = spawnSync(join(root, 'node_modules/.bin/expo'), args, options);
  if (status !== 0) throw new Error(`The web app did not build:\n${stdout.slice(-2000)}${stderr}`);
  if (!quick) await precompress(unfinished);
  rmSync(target, { recursive: true, force: true });
  renameSync(unfinished, target);
}
