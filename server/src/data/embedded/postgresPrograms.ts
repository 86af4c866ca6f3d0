import { join } from 'node:path';
import { execaSync } from 'execa';
import { postgresFolders } from '../../../../scripts/programs.js';
import { SetupError } from '../../core/settings';

const majorIn = (folder: string) =>
  Number(/\d+/.exec(execaSync(join(folder, 'postgres'), ['--version'], { cwd: '/' }).stdout)?.[0]);

/** The folder of PostgreSQL's programs: the given major version, since a cluster opens with no other, or the newest. */
export function postgresFolder(major?: number): string {
  const match = postgresFolders()
    .map((folder) => ({ folder, major: majorIn(folder) }))
    .sort((a, b) => b.major - a.major)
    .find((installed) => major === undefined || installed.major === major);
  if (match) return match.folder;
  throw new SetupError(
    major === undefined
      ? 'PostgreSQL is not installed. Install it, or set DATABASE_URL.'
      : `The database in DATA_DIR needs PostgreSQL ${major}, which is not installed. Install it; backup and restore then move the data to a newer one.`,
  );
}
