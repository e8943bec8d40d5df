import { inTransaction } from "../platform/database.js";
import { found } from "../platform/errors.js";
import { toRefusal } from "../platform/replies.js";
import { audit } from "./audit.js";
import { block } from "./blocks.js";
import { show } from "./page.js";
import { problemsFrom, readForm } from "./reading.js";
import { say } from "./words.js";

const written = (fields, record) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      field.write(record && name in record ? record[name] : field.initial),
    ]),
  );

const formBlock = (data) => block("office/views/blocks/form", { problems: {}, ...data });

/**
 * A form that narrows a page through its address. Returns `{values, block}`; `values` is null while
 * a field is wrong. A field that the address leaves out has its `initial` value.
 */
export function filter(request, fields, button = say("Show", "表示")) {
  const { typed, values, problems } = readForm(fields, { ...written(fields), ...request.query });
  return {
    values: Object.keys(problems).length ? null : values,
    block: formBlock({ isFilter: true, fields, typed, problems, button }),
  };
}

/**
 * A page with one form. A refusal from any step shows the form again with what was typed.
 *
 * - `title`: the heading, and the action in the audit log.
 * - `load(ctx, request)`: optional; the record that the form is about (404 if none), which fills it.
 * - `fields`: `{name: field.text(…)}`, or `(ctx, record)` giving that. `schema` may bound them all.
 * - `above(ctx, record)`, `below(ctx, record)`: optional blocks around the form.
 * - `prepare(ctx, values, about)`: optional slow work before the transaction; returns the values.
 * - `submit(ctx, values, about)`: makes the change, in one transaction with its audit row. `about`
 *   is `{record, fields, typed, request, reply, staff}`. It returns `{target, detail?}` for the log, and either
 *   `redirect` (by default to the section) or `show`, a page that is drawn once.
 * - `button`, and `cancel(record)`, an address; `changesNothing` for a search or a preview, which
 *   gets no transaction and no audit row.
 * - `confirmation`: what the next page says: "saved", "done" (the default with a `button`) or null.
 */
export function formPage(form) {
  const { title, schema, changesNothing, button = say("Save", "保存") } = form;
  const { confirmation = form.button ? "done" : "saved" } = form;

  async function open(ctx, request, reply) {
    const record = form.load && found(await form.load(ctx, request));
    const fields = (form.fields?.call ? await form.fields(ctx, record) : form.fields) ?? {};
    async function draw(state) {
      const cancel = form.cancel?.(record);
      const above = (await form.above?.(ctx, record)) ?? [];
      const below = (await form.below?.(ctx, record)) ?? [];
      const middle = formBlock({ fields, button, cancel, ...state });
      return show(reply, { title, blocks: [...above, middle, ...below] });
    }
    return { record, fields, draw };
  }

  async function save(ctx, typedValues, about) {
    const values = form.prepare ? await form.prepare(ctx, typedValues, about) : typedValues;
    if (changesNothing) return form.submit(ctx, values, about);
    return inTransaction(ctx, async (ctx) => {
      const outcome = await form.submit(ctx, values, about);
      await audit(ctx, about.staff, { action: title, ...outcome });
      return outcome;
    });
  }

  return {
    async GET(ctx, request, reply) {
      const { record, fields, draw } = await open(ctx, request, reply);
      return draw({ typed: written(fields, record) });
    },

    async POST(ctx, request, reply) {
      const { record, fields, draw } = await open(ctx, request, reply);
      const { typed, values, problems } = readForm(fields, request.body, schema);
      function refuseWith(status, problems) {
        reply.code(status);
        return draw({ typed, problems });
      }
      if (Object.keys(problems).length) return refuseWith(400, problems);

      let outcome;
      try {
        outcome = await save(ctx, values, {
          record,
          fields,
          typed,
          request,
          reply,
          staff: request.staff,
        });
      } catch (error) {
        const refusal = toRefusal(error, request);
        return refuseWith(refusal.status, problemsFrom(refusal, fields));
      }
      if (outcome.show) return show(reply, { title, ...outcome.show });
      const next = outcome.redirect ?? request.routeOptions.config.section.href;
      return reply.redirect(
        changesNothing || !confirmation ? next : `${next}?${confirmation}=1`,
        303,
      );
    },
  };
}
