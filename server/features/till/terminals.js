import { violates } from "../../platform/database.js";
import { refuse } from "../../platform/errors.js";
import { hashToken, randomToken } from "../../platform/keys.js";
import { fitsPattern } from "../../platform/paging.js";
import { bearerOf } from "../../platform/requests.js";
import { refuseTill } from "./refusals.js";

/** A terminal for a store, or for the scheme's gateway when `store_id` is null. Only the key's hash is kept. */
export async function issueTerminal({ db, clock }, { store_id, label }) {
  const key = `till_${randomToken()}`;
  try {
    const { id } = await db.one(
      `insert into terminals (key_hash, store_id, label, created_at) values ($1, $2, $3, $4)
       returning id`,
      [hashToken(key), store_id, label, clock.now()],
    );
    return { id, key };
  } catch (error) {
    if (!violates(error, "terminals_store_id_fkey")) throw error;
    throw refuse.invalid_request({ cause: "store_id names no store", field: "store_id" });
  }
}

export const revokeTerminal = ({ db, clock }, id) =>
  db.run("update terminals set revoked_at = $2 where id = $1 and revoked_at is null", [
    id,
    clock.now(),
  ]);

const DESCRIBED = `select t.id, t.store_id, s.name as store_name, t.label, t.created_at, t.revoked_at
  from terminals t left join stores s on s.id = t.store_id`;

export const findTerminal = ({ db }, id) => db.one(`${DESCRIBED} where t.id = $1`, [id]);

export const searchTerminals = ({ db }, { pattern, limit, offset }) =>
  db.rows(
    `${DESCRIBED} where ${fitsPattern("t.store_id, s.name, t.label")}
      order by t.id desc limit $2 offset $3`,
    [pattern, limit, offset],
  );

export function keyHashOf(request) {
  try {
    return hashToken(bearerOf(request));
  } catch {
    throw refuseTill.unauthorized();
  }
}

/** The request's terminal: `{id, store_id, store_name, brand_id, takes_codes}`. */
export async function identifyTerminal(request) {
  const terminal = await request.server.ctx.db.one(
    "select id, store_id, store_name, brand_id, takes_codes from active_terminals where key_hash = $1",
    [keyHashOf(request)],
  );
  if (!terminal) throw refuseTill.unauthorized();
  return terminal;
}
