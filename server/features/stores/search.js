import { PAGE_SIZE, readCursor, toPage } from "../../platform/paging.js";
import { foldText } from "./fold-text.js";
import { STORE_COLUMNS } from "./schemas.js";

const NEAREST = 20;
const REACH_KM = 30;
const EARTH_RADIUS_KM = 6371;
// No degree of latitude is under 111 km, and none of longitude in Japan under 76 km.
const REACH_DEGREES = { lat: REACH_KM / 111, lng: REACH_KM / 76 };

const LIST_ORDER = `prefecture_code, city collate "C", id collate "C"`;

/**
 * The conditions of one search. Only those in use enter the statement, so that each kind of search
 * is prepared with its own plan. `bind(value)` gives the value's placeholder.
 */
function filterBy({ prefecture_code, brand_id, phrase, words }) {
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const conditions = [
    prefecture_code && `prefecture_code = ${bind(prefecture_code)}`,
    brand_id && `brand_id = ${bind(brand_id)}`,
    phrase && `search_text like ${bind(containing(phrase))}`,
    words && `search_text like all (${bind(words.map(containing))})`,
  ].filter(Boolean);
  return { values, bind, conditions };
}

const containing = (text) => `%${text.replace(/[\\%_]/g, "\\$&")}%`;

async function findNearest({ db }, search) {
  const { values, bind, conditions } = filterBy(search);
  const [lat, lng] = [search.lat, search.lng].map((value) => `${bind(value)}::float8`);
  conditions.push(
    `lat between ${lat} - ${REACH_DEGREES.lat} and ${lat} + ${REACH_DEGREES.lat}`,
    `lng between ${lng} - ${REACH_DEGREES.lng} and ${lng} + ${REACH_DEGREES.lng}`,
  );
  const nearest = await db.rows(
    `select ${STORE_COLUMNS}, 2 * ${EARTH_RADIUS_KM} * asin(sqrt(
              sin(radians(lat - ${lat}) / 2) ^ 2 +
              cos(radians(lat)) * cos(radians(${lat})) * sin(radians(lng - ${lng}) / 2) ^ 2)) as km
       from listed_stores where ${conditions.join(" and ")} order by km, id limit ${NEAREST}`,
    values,
  );
  const items = nearest
    .filter(({ km }) => km <= REACH_KM)
    .map((store) => ({ ...store, distance_km: Number(store.km.toFixed(3)) }));
  return { items, next_cursor: null };
}

async function findInOrder({ db }, search) {
  const { values, bind, conditions } = filterBy(search);
  if (search.cursor) {
    const [prefecture, city, id] = readCursor(search.cursor, ["integer", "text", "text"]).map(bind);
    conditions.push(`(${LIST_ORDER}) > (${prefecture}::bigint, ${city}, ${id})`);
  }
  const rows = await db.rows(
    `select ${STORE_COLUMNS} from listed_stores where ${conditions.join(" and ") || "true"}
      order by ${LIST_ORDER} limit ${PAGE_SIZE + 1}`,
    values,
  );
  return toPage(rows, (store) => [store.prefecture_code, store.city, store.id]);
}

/** Stores that meet every condition given: nearest first from a position, otherwise by city. */
export async function searchStores(ctx, { q = "", ...search }) {
  const find = search.lat === undefined ? findInOrder : findNearest;
  const page = await find(ctx, { ...search, phrase: foldText(q) });
  // People also type separate words, such as a town and then part of a brand.
  const words = q.split(/\s/).map(foldText).filter(Boolean);
  return page.items.length === 0 && words.length > 1 ? find(ctx, { ...search, words }) : page;
}

/** A store that shoppers can see, or undefined. */
export const findListedStore = ({ db }, id) =>
  db.one(`select ${STORE_COLUMNS} from listed_stores where id = $1`, [id]);
