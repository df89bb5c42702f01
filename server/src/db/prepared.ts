import type { Db } from "./driver";

/** Building a query costs several times more than sending it, so a frequent one is built once for each database. */
export function builtOnce<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    if (!built.has(db)) built.set(db, build(db));
    return built.get(db) as Query;
  };
}
