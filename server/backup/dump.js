import { appliedMigrations } from "../platform/migrations.js";
import { listTables, PORTABLE_TEXT } from "./tables.js";

export const FORMAT = "retail-loyalty backup 1";

const BATCH = { rows: 2000, bytes: 2e6 };

/** Large values, such as files, go a few or one at a time. */
async function batchSizeOf(db, { name, largest_value }) {
  if (!largest_value) return BATCH.rows;
  const { bytes } = await db.one(`select max(${largest_value}) as bytes from ${name}`);
  return Math.min(BATCH.rows, Math.ceil(BATCH.bytes / bytes));
}

async function* rowsOf(db, table) {
  const { name } = table;
  const size = await batchSizeOf(db, table);
  await db.run(`declare dump no scroll cursor for select row(t.*)::text as text from ${name} t`);
  for (;;) {
    const rows = await db.rows(`fetch ${size} from dump`);
    if (rows.length === 0) break;
    yield { rows: rows.map(({ text }) => text) };
  }
  await db.run("close dump");
}

async function* partsOf(db, { kind, key_check }, madeAt) {
  const migrations = await appliedMigrations(db);
  yield { format: FORMAT, made_at: madeAt, kind, key_check: key_check.toString("hex"), migrations };
  for (const table of await listTables(db)) {
    yield { table: table.name, columns: table.columns };
    yield* rowsOf(db, table);
  }
  const sequences = await db.rows(`
    select quote_ident(sequencename) as name, last_value from pg_sequences
     where schemaname = current_schema() and sequencename <> 'migrations_id_seq'
       and last_value is not null order by 1`);
  yield { sequences };
}

/**
 * Gives `consume` the whole database as of one instant, while it goes on serving. The parts are a
 * heading, `{table, columns}` followed by any number of `{rows}` for each table, and `{sequences}`.
 * They hold no SQL, so any engine and version can read them.
 */
export const dump = (db, installation, consume) =>
  db.transaction(async (db) => {
    await db.run(`set transaction isolation level repeatable read, read only; ${PORTABLE_TEXT}`);
    return consume(partsOf(db, installation, new Date()));
  });
