import { inTransaction } from "../../platform/database.js";
import { writeBatch } from "./importer.js";

export const findImport = ({ db }, kind, id) =>
  db.one("select * from imports where kind = $1 and id = $2", [kind, id]);

/** Starts the writing, or takes it up again after a failure. */
export const confirmImport = ({ db }, id) =>
  db.run("update imports set state = 'confirmed' where id = $1", [id]);

/** Writes one confirmed batch, and says whether there was one. Instances take turns at an import. */
export async function writeNextBatch(ctx) {
  let batch;
  try {
    await inTransaction(ctx, async (ctx) => {
      batch = await ctx.db.one(
        `with next as (
           select id, kind from imports where state = 'confirmed' and written < count
            order by uploaded_at limit 1 for no key update skip locked
         )
         delete from import_batches b using next
          where b.import_id = next.id
            and b.number = (select min(number) from import_batches where import_id = next.id)
         returning next.id, next.kind, b.records`,
      );
      if (!batch) return;
      await writeBatch(ctx, batch.kind, batch.records);
      await ctx.db.run("update imports set written = written + $2 where id = $1", [
        batch.id,
        batch.records.length,
      ]);
    });
  } catch (error) {
    if (batch) await ctx.db.run("update imports set state = 'failed' where id = $1", [batch.id]);
    throw error;
  }
  return Boolean(batch);
}
