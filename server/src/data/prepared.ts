import type { Database } from './database';

let statementCount = 0;

/**
 * A query that is built, and planned, once for each connection. Building takes longer than a lookup runs,
 * so it is for those that a crowd repeats. Call at a module's top level; values are `sql.placeholder`s.
 */
export function prepared<Statement>(
  build: (db: Database) => { prepare: (name: string) => Statement },
): (db: Database) => Statement {
  const name = `statement_${++statementCount}`;
  // A transaction has the session of its connection.
  const bySession = new WeakMap<object, Statement>();
  return (db) => {
    const statement = bySession.get(db._.session) ?? build(db).prepare(name);
    bySession.set(db._.session, statement);
    return statement;
  };
}
