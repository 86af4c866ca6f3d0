import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const pathFolders = () => (process.env.PATH ?? '').split(delimiter);

export const onPath = (name) =>
  pathFolders()
    .map((folder) => join(folder, name))
    .find(existsSync);

export const findChromium = () =>
  process.env.CHROMIUM ??
  ['chromium', 'chromium-browser', 'google-chrome'].map(onPath).find(Boolean) ??
  ['/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'].find(existsSync);

const binFoldersIn = (parent, prefix) =>
  (existsSync(parent) ? readdirSync(parent) : [])
    .filter((name) => name.startsWith(prefix))
    .map((name) => join(parent, name, 'bin'));

/** Debian and Homebrew keep PostgreSQL's programs off the PATH, in a folder for each major version. */
export const postgresFolders = () =>
  [
    ...pathFolders(),
    ...binFoldersIn('/usr/lib/postgresql', ''),
    ...['/opt/homebrew/opt', '/usr/local/opt'].flatMap((parent) => binFoldersIn(parent, 'postgresql')),
  ]
    .filter((folder) => existsSync(join(folder, 'initdb')) && existsSync(join(folder, 'postgres')))
    // A folder of links may lack the other programs.
    .map((folder) => dirname(realpathSync(join(folder, 'postgres'))));
