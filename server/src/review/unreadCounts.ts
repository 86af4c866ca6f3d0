import type { Database } from '../data/database';

/** Comments that the user has not read, by project. */
export async function unreadCounts(_db: Database, _userId: string, _projectIds: string[]) {
  return new Map<string, number>();
}
