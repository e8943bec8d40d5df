import { inJapan } from "../platform/clock.js";

/** Moves a demo's clock to the next time that Japan's clocks show "HH:mm", and returns that day. */
export async function advanceTo(api, time) {
  const now = inJapan(new Date((await api.get("/demo/clock")).body.now));
  const [hour, minute] = time.split(":").map(Number);
  const today = now.startOf("day").set({ hour, minute });
  const next = today > now ? today : today.plus({ days: 1 });
  await api.advance((next - now) / 1000);
  return next.toISODate();
}
