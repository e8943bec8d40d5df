import { readInstallation, whileSettingUp } from "../platform/context.js";
import { OperatorError } from "../platform/errors.js";
import { migrate, requireKnownMigrations } from "../platform/migrations.js";
import { FORMAT } from "./dump.js";
import { listTables, PORTABLE_TEXT } from "./tables.js";

// In the order that they can be dropped: foreign keys rest on the other keys.
const KEYS_AND_INDEXES = `
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
         format('alter table %s add constraint %I %s', conrelid::regclass, conname,
                pg_get_constraintdef(oid)) as build,
         contype = 'f' as is_foreign, oid
    from pg_constraint where contype in ('f', 'p', 'u') and conrelid = any ($1::regclass[])
  union all
  select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid), false, indexrelid
    from pg_index where indrelid = any ($1::regclass[])
     and not exists (select from pg_constraint where conindid = indexrelid and contype <> 'f')
  order by is_foreign desc, oid desc`;

/**
 * Tables arrive in any order, so keys are checked at the end, and an index is far quicker to build
 * then than row by row. This needs no superuser.
 */
async function withoutKeysOrTriggers(db, tables, work) {
  const names = tables.map(({ name }) => name);
  const keys = await db.rows(KEYS_AND_INDEXES, [names]);
  for (const { drop } of keys) await db.run(drop);
  for (const name of names) await db.run(`alter table ${name} disable trigger user`);
  await work();
  for (const name of names) await db.run(`alter table ${name} enable trigger user`);
  for (const { build } of keys.toReversed()) await db.run(build);
}

async function load(db, tables, parts) {
  // Migrations put default rows in some tables.
  for (const { name } of tables) await db.run(`delete from ${name}`);
  let table;
  for await (const part of parts) {
    if (part.table) {
      table = tables.find(({ name, columns }) => name === part.table && columns === part.columns);
      if (!table)
        throw new OperatorError(`The backup's ${part.table} does not fit its migrations.`);
    } else if (part.rows) {
      await db.run(
        `insert into ${table.name} (${table.writable}) overriding system value
         select ${table.writable} from unnest($1::text[]::${table.name}[])`,
        [part.rows],
      );
    } else {
      for (const { name, last_value } of part.sequences) {
        await db.run("select setval($1::regclass, $2)", [name, last_value]);
      }
      // Reading on to the end lets the file's checksum speak.
      if ((await parts.next()).done) return;
    }
  }
  throw new OperatorError("The backup is incomplete.");
}

/**
 * Fills an empty database from `dump`'s parts, wholly or not at all, and then migrates it to this
 * release. `checkKey(installation)` may refuse before anything is written. Returns the heading.
 */
export async function restore(db, parts, checkKey) {
  const { value: heading } = await parts.next();
  if (heading?.format !== FORMAT) throw new OperatorError("This is not a retail-loyalty backup.");
  requireKnownMigrations(heading.migrations, "backup");
  checkKey({ kind: heading.kind, key_check: Buffer.from(heading.key_check, "hex") });

  await whileSettingUp(db, async (db) => {
    if (await readInstallation(db)) {
      throw new OperatorError("The target database is in use already. Choose a new, empty one.");
    }
    await migrate(db, heading.migrations);
    const tables = await listTables(db);
    await db.transaction(async (db) => {
      await db.run(PORTABLE_TEXT);
      await withoutKeysOrTriggers(db, tables, () => load(db, tables, parts));
    });
    await migrate(db);
    await db.run(`analyze ${tables.map(({ name }) => name).join(", ")}`);
  });
  return heading;
}
