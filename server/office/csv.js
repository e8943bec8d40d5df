import { pipeline, Readable } from "node:stream";
import { stringify } from "csv-stringify";

/**
 * A download. `build(ctx, request)` returns `{name, columns, rows}`, with a table's columns and
 * rows that may arrive from an async generator. Numbers are written bare, so that they add up.
 */
export const csvPage = (build) => ({
  async GET(ctx, request, reply) {
    const { name, columns, rows } = await build(ctx, request);
    const { t } = reply.locals;
    const cell = (value) => (typeof value === "number" ? value : t(value));
    async function* records() {
      yield columns.map(({ label }) => t(label));
      for await (const row of rows) yield columns.map(({ value }) => cell(value(row)));
    }
    // Without the byte-order mark, Excel reads the file as Shift_JIS.
    const csv = stringify({
      bom: true,
      record_delimiter: "windows",
      quoted_string: true,
      escape_formulas: true,
    });
    // A failure destroys `csv`, and so reaches the reply.
    pipeline(Readable.from(records()), csv, () => {});
    return reply
      .type("text/csv; charset=utf-8")
      .header("content-disposition", `attachment; filename="${encodeURIComponent(name)}.csv"`)
      .send(csv);
  },
});
