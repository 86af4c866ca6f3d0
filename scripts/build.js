import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { buildServer } from './buildServer.js';
import { buildWeb } from './buildWeb.js';
import { root } from './root.js';

const ignored = /^(node_modules|android|ios|\..*|.*\.test\.tsx?)$/;

const filesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !ignored.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name)) : [join(folder, entry.name)],
    );

function webFingerprint(quick) {
  const hash = createHash('sha256').update(String(quick));
  const inputs = [
    ...['app', 'core'].flatMap((folder) => filesIn(join(root, folder))),
    join(root, 'package.json'),
  ];
  for (const file of inputs) hash.update(relative(root, file)).update(readFileSync(file));
  return hash.digest('hex');
}

await buildServer();

const quick = process.argv.includes('--quick');
const stamp = join(root, 'dist/web.fingerprint');
const fingerprint = webFingerprint(quick);
if (
  !existsSync(join(root, 'dist/web/index.html')) ||
  !existsSync(stamp) ||
  readFileSync(stamp, 'utf8') !== fingerprint
) {
  console.log('Building the web app…');
  await buildWeb({ quick });
  writeFileSync(stamp, fingerprint);
}
