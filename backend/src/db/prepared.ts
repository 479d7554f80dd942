import type { Db } from './database';

let statementCount = 0;

/**
 * A hot query that is built once and planned once per connection. Declare it at the top of a module
 * with `sql.placeholder`, and run it as `query(context.db).execute(values)`.
 */
export function prepared<Statement>(
  build: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  const name = `statement_${++statementCount}`;
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db).prepare(name);
    statements.set(db, statement);
    return statement;
  };
}
