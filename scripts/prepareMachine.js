import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { installDroppedPackages, installPackages } from './installPackages.js';
import { installPrograms, offerJapaneseVoice } from './installPrograms.js';
import { root } from './root.js';
import { fail, runOrFail } from './run.js';

/** Installs what is missing and builds what is stale. An installed package has no source, and is built already. */
export async function prepareMachine(wantedPrograms) {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19))
    fail(`Node 20.19 or newer is needed; this is ${process.version}.`);
  await installPrograms(wantedPrograms);
  await offerJapaneseVoice();
  if (existsSync(join(root, 'server/src/main.ts'))) {
    installPackages();
    runOrFail([process.execPath, 'scripts/build.js']);
  } else if (process.env.SPEECH_MODEL !== 'off') installDroppedPackages();
}
