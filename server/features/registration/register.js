import { perNetwork, reserveAttempt } from "../../platform/counters.js";
import { inTransaction, violates } from "../../platform/database.js";
import { linkedCardOf } from "../cards/index.js";
import { proveCard } from "../ledger/index.js";
import { attemptsLeft, isHeld, lockOf, withFailure } from "./counts.js";
import { readCounts, releaseNumber, saveAccount, saveNumber, takeTurn } from "./failures.js";
import { linkCard } from "./links.js";
import { refuseCard } from "./refusals.js";

function barOf({ config }, counts, now) {
  if (isHeld(counts)) return refuseCard.held({ support_contact: config.SUPPORT_CONTACT || null });
  const lock = lockOf(counts, now);
  return lock && refuseCard.locked(lock);
}

/** Judges one guess. A refusal is returned, not thrown, so that its count is committed. */
async function tryPin(ctx, { userId, cardNumber, pin }) {
  await takeTurn(ctx, userId, cardNumber);
  const now = ctx.clock.now();
  const before = await readCounts(ctx, { userId, cardNumber }, now);
  const bar = barOf(ctx, before, now);
  if (bar) {
    await saveAccount(ctx, userId, cardNumber, before.account);
    return { refusal: bar };
  }
  const card = await proveCard(ctx, cardNumber, pin);
  if (card) {
    await releaseNumber(ctx, cardNumber);
    return { card };
  }
  const after = withFailure(before, now);
  await saveAccount(ctx, userId, cardNumber, after.account);
  await saveNumber(ctx, cardNumber, after.number);
  const wrong = refuseCard.wrong_card_or_pin({ attempts_left: attemptsLeft(after) });
  return { refusal: barOf(ctx, after, now) ?? wrong, isFailure: true };
}

/** Links the card that a number and PIN prove. Returns false if the account already had it. */
export async function registerCard(ctx, { ip, ...guess }) {
  const giveBack = await reserveAttempt(ctx, [perNetwork("card", ip)]);
  const { card, refusal, isFailure } = await inTransaction(ctx, (ctx) => tryPin(ctx, guess));
  if (!isFailure) await giveBack();
  if (refusal) throw refusal;
  if (card.frozen) throw refuseCard.card_frozen();

  try {
    await linkCard(ctx, guess.userId, card.id);
    return true;
  } catch (error) {
    const isTaken = violates(error, "one_account_per_card");
    if (!isTaken && !violates(error, "one_card_per_account")) throw error;
    const ownCardId = await linkedCardOf(ctx, guess.userId);
    if (ownCardId === card.id) return false;
    throw isTaken && !ownCardId ? refuseCard.card_in_use() : refuseCard.already_linked();
  }
}
