import { inJapan } from "../../platform/clock.js";
import { inTurn, queuePushes } from "../push/index.js";

const [FIRST_HOUR, LAST_HOUR] = [7, 20];
// Nobody is woken by a retry.
const GIVE_UP_HOUR = 21;

const wording = {
  ja: {
    title: "新しいチラシが届きました",
    body: (stores) => `${stores.join("、")}のチラシをチェック`,
  },
  en: { title: "New flyers today", body: (stores) => `See what is new at ${stores.join(", ")}` },
};

// One row a user: their stores in their own order, and the newest due flyer of the first.
const AUDIENCE = `
  with due as (
    select distinct on (f.store_id) f.store_id, f.id
      from flyers f join flyer_editions e on e.id = f.edition_id
     where f.id in (select unnest($1::uuid[])) order by f.store_id, e.published_at desc, f.id
  )
  select m.user_id, u.language,
         json_agg(json_build_array(m.store_id, m.name, due.id)
                  order by m.brand_position, m.position) as stores
    from due join visible_my_stores m using (store_id) join users u on u.id = m.user_id
   group by m.user_id, u.language order by m.user_id`;

const compose = ({ language, stores }) => ({
  title: wording[language].title,
  body: wording[language].body(stores.map(([, name]) => name)),
  data: { store_ids: stores.map(([id]) => id), flyer_id: stores[0][2] },
});

async function dueFlyerIds(db, now) {
  if (now.hour < FIRST_HOUR || now.hour >= LAST_HOUR) return [];
  const rows = await db.rows(
    `select f.id from flyer_editions e join flyers f on f.edition_id = e.id
      where e.published_on = $1 and not e.withdrawn and f.announced_on is distinct from $1`,
    [now.toISODate()],
  );
  return rows.map(({ id }) => id);
}

/**
 * Between 07:00 and 20:00, pushes today's flyers that have not been announced. That one rule is the
 * 07:00 push, the late flyer and the catch-up; the push's `ref` keeps it to one a user a day.
 */
export async function announceFlyers(ctx) {
  if ((await dueFlyerIds(ctx.db, inJapan(ctx.clock.now()))).length === 0) return;
  await inTurn(ctx, "flyer announcements", async (ctx) => {
    const now = inJapan(ctx.clock.now());
    const today = now.toISODate();
    const flyerIds = await dueFlyerIds(ctx.db, now);
    if (flyerIds.length === 0) return;
    await queuePushes(ctx, {
      kind: "flyer",
      ref: today,
      expiresAt: now.startOf("day").set({ hour: GIVE_UP_HOUR }).toJSDate(),
      audience: { sql: AUDIENCE, values: [flyerIds] },
      compose,
    });
    await ctx.db.run("update flyers set announced_on = $2 where id = any ($1)", [flyerIds, today]);
  });
}
