import { join } from 'node:path';
import { programs } from './installPrograms.js';
import { prepareMachine } from './prepareMachine.js';
import { root } from './root.js';
import { fail, succeeds } from './run.js';

const tool = (name) => join(root, 'node_modules/.bin', name);

const suites = {
  core: [[tool('vitest'), 'run', '--project', 'core']],
  server: [[tool('vitest'), 'run', '--project', 'server']],
  app: [[tool('jest'), '--maxWorkers=2'], { cwd: join(root, 'app') }],
  browser: [[tool('playwright'), 'test']],
  models: [[tool('vitest'), 'run', '--project', 'models', '--no-file-parallelism']],
  package: [[tool('vitest'), 'run', '--project', 'package']],
};

const named = process.argv.slice(2);
const chosen = named.length > 0 ? named : ['core', 'server', 'app', 'browser'];
if (chosen.some((name) => !suites[name])) fail(`The suites are: ${Object.keys(suites).join(', ')}`);

await prepareMachine(Object.values(programs));
const failed = chosen.filter((name) => !succeeds(...suites[name]));
if (failed.length > 0) fail(`Failed suites: ${failed.join(', ')}`);
