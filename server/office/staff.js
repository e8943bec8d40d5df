import { hashPassword, tidyEmail } from "../features/accounts/index.js";
import { inTransaction } from "../platform/database.js";
import { defineRefusals } from "../platform/errors.js";
import { randomText } from "../platform/keys.js";
import { say } from "./words.js";

export const ROLES = {
  content: say("Content", "コンテンツ"),
  support: say("Support", "サポート"),
  admin: say("Admin", "管理者"),
};

export const ADD_STAFF = say("Add a staff member", "スタッフを追加");

const refuseStaff = defineRefusals({
  address_taken: {
    status: 409,
    en: "A staff member already has this address.",
    ja: "このメールアドレスのスタッフはすでに登録されています。",
  },
  last_admin: {
    status: 409,
    en: "This is the last admin. Make someone else an admin first.",
    ja: "最後の管理者です。先にほかのスタッフを管理者にしてください。",
  },
});

/** About 99 bits, without the characters that are misread when one is passed on. */
export const generatePassword = () =>
  Array.from({ length: 4 }, () => randomText("abcdefghjkmnpqrstuvwxyz23456789", 5)).join("-");

export const findStaff = ({ db }, id) =>
  db.one("select id, email, role, disabled, created_at from staff where id = $1", [id]);

export async function addStaff({ db, clock }, { email, role, password }) {
  const added = await db.one(
    `insert into staff (email, role, password_hash, created_at) values ($1, $2, $3, $4)
     on conflict (email) do nothing returning id, email, role`,
    [tidyEmail(email), role, await hashPassword(password), clock.now()],
  );
  if (!added) throw refuseStaff.address_taken({ field: "email" });
  return added;
}

const endSessions = ({ db }, id) => db.run("delete from staff_sessions where staff_id = $1", [id]);

export const updateStaff = (ctx, id, { role, disabled }) =>
  inTransaction(ctx, async (ctx) => {
    // Two admins who demote each other at the same moment must take turns.
    await ctx.db.run("lock table staff in share row exclusive mode");
    await ctx.db.run("update staff set role = $2, disabled = $3 where id = $1", [
      id,
      role,
      disabled,
    ]);
    if (!(await ctx.db.one("select from staff where role = 'admin' and not disabled limit 1"))) {
      throw refuseStaff.last_admin({ field: disabled ? "disabled" : "role" });
    }
    if (disabled) await endSessions(ctx, id);
  });

/** Sets the password and ends all of that staff member's sessions. */
export async function setStaffPassword(ctx, id, password) {
  const passwordHash = await hashPassword(password);
  await inTransaction(ctx, async (ctx) => {
    await ctx.db.run("update staff set password_hash = $2 where id = $1", [id, passwordHash]);
    await endSessions(ctx, id);
  });
}
