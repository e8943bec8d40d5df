/** The address of the request's page with some query values changed; `undefined` removes one. */
export function linkWith(request, changes) {
  const { pathname, searchParams } = new URL(request.url, "http://office");
  const all = { saved: undefined, done: undefined, language: undefined, ...changes };
  for (const [name, value] of Object.entries(all)) {
    if (value === undefined) searchParams.delete(name);
    else searchParams.set(name, value);
  }
  return searchParams.size ? `${pathname}?${searchParams}` : pathname;
}

/** Draws `{title?, blocks, refreshSeconds?}` in the layout. A falsy block is left out. */
export function show(reply, { title, blocks, refreshSeconds }) {
  const { request } = reply;
  if (refreshSeconds) reply.header("refresh", refreshSeconds);
  return reply.view("office/views/layout", {
    title: reply.locals.t(title ?? request.routeOptions.config.section.title),
    blocks: blocks.filter(Boolean),
    csrfToken: reply.csrfToken(),
  });
}

/** A page that only reads. `build(ctx, request)` returns what `show` draws. */
export const page = (build) => ({
  GET: async (ctx, request, reply) => show(reply, await build(ctx, request)),
});
