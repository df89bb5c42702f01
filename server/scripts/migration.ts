// `npm run migration -- NAME` writes the next migration, from what has changed in src/db/schema.
import { MIGRATIONS_DIR } from "../src/paths";
import { loadSchema, SNAPSHOT_FILE, writeMigration } from "./schema-changes";

const [name = "", ...extra] = process.argv.slice(2);
if (!/^[a-z][a-z0-9_]*$/.test(name) || extra.length > 0) {
  console.error("Name the migration in lower case, with underscores: npm run migration -- pet_passports");
  process.exit(1);
}

const file = await writeMigration({
  name,
  schema: await loadSchema(),
  folder: MIGRATIONS_DIR,
  snapshotFile: SNAPSHOT_FILE,
});
console.log(`Wrote ${file}. Read it, and add what existing rows need.`);
