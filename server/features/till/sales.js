import { readyCoupons, useCoupons } from "../coupons/index.js";
import { lockUsableCard, postEntry } from "../ledger/index.js";
import { hashPayCode } from "../pay/index.js";
import { refusalOf } from "./answers.js";

export const storeOf = ({ store_id, store_name }) => ({ store_id, store_name });

export async function lookUp(ctx, terminal, { code, card_number }) {
  const { refusal, id, ...card } = await ctx.db.one(
    `select refusal, (card).id, (card).card_token, (card).balance_yen, (card).points
       from lock_payer($1, $2, $3, null, $4)`,
    [terminal.takes_codes, code && hashPayCode(ctx, code), card_number, ctx.clock.now()],
  );
  if (refusal) throw refusalOf(refusal);
  return { ...card, coupons: await readyCoupons(ctx, { cardId: id, brandId: terminal.brand_id }) };
}

/** A sale is its entry of points, even of none. */
export async function recordSale(ctx, terminal, { card_token, coupon_ids, points }) {
  const card = await lockUsableCard(ctx, card_token);
  const entry = await postEntry(ctx, card.id, { ...storeOf(terminal), kind: "points", points });
  await useCoupons(ctx, {
    cardId: card.id,
    brandId: terminal.brand_id,
    couponIds: coupon_ids,
    saleId: entry.id,
  });
  return entry;
}
