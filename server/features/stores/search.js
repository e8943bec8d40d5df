import { PAGE_SIZE, readCursor, toPage } from "../../platform/paging.js";
import { foldText } from "./fold-text.js";
import { STORE_COLUMNS } from "./schemas.js";

const NEAREST = 20;
// In a city a small circle already holds enough stores, and has far fewer to measure.
const CIRCLES_KM = [3, 10, 30];
const EARTH_RADIUS_KM = 6371;
const LEAST_KM_PER_DEGREE_IN_JAPAN = { lat: 111, lng: 76 };

const LIST_ORDER = `prefecture_code, city collate "C", id collate "C"`;

/** One search's query. `bind(value)` gives the value's placeholder, and `where` takes conditions. */
function startQuery(db, { prefecture_code, brand_id, words }) {
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const where = ["true"];
  if (prefecture_code) where.push(`prefecture_code = ${bind(prefecture_code)}`);
  if (brand_id) where.push(`brand_id = ${bind(brand_id)}`);
  for (const word of words.filter(Boolean).map(bind)) {
    where.push(
      `string_to_array(search_text, null) @> string_to_array(${word}, null)`,
      `strpos(search_text, ${word}) > 0`,
    );
  }
  async function select(columns, ending) {
    const text = `select ${columns} from listed_stores where ${where.join(" and ")} ${ending}`;
    // Not prepared: a rare word and a common one need opposite plans.
    return (await db.connection(({ client }) => client.query(text, values))).rows;
  }
  return { bind, where, select };
}

async function findWithin(db, search, radiusKm) {
  const { bind, where, select } = startQuery(db, search);
  for (const [axis, km] of Object.entries(LEAST_KM_PER_DEGREE_IN_JAPAN)) {
    const reach = radiusKm / km;
    where.push(`${axis} between ${bind(search[axis] - reach)} and ${bind(search[axis] + reach)}`);
  }
  // Rounded, because PostgreSQL refuses arithmetic that underflows.
  const [lat, lng] = [search.lat, search.lng].map((degrees) => bind(degrees.toFixed(9)));
  const nearest = await select(
    `${STORE_COLUMNS}, 2 * ${EARTH_RADIUS_KM} * asin(sqrt(
       sin(radians(lat - ${lat}) / 2) ^ 2 +
       cos(radians(lat)) * cos(radians(${lat})) * sin(radians(lng - ${lng}) / 2) ^ 2)) as km`,
    `order by km, id limit ${NEAREST}`,
  );
  return nearest.filter(({ km }) => km <= radiusKm);
}

async function findNearest(db, search) {
  let nearest;
  for (const radiusKm of CIRCLES_KM) {
    nearest = await findWithin(db, search, radiusKm);
    if (nearest.length === NEAREST) break;
  }
  const items = nearest.map((store) => ({ ...store, distance_km: Number(store.km.toFixed(3)) }));
  return { items, next_cursor: null };
}

async function findInOrder(db, search) {
  const { bind, where, select } = startQuery(db, search);
  if (search.cursor) {
    const [prefecture, city, id] = readCursor(search.cursor, ["integer", "text", "text"]).map(bind);
    where.push(`(${LIST_ORDER}) > (${prefecture}::bigint, ${city}, ${id})`);
  }
  const rows = await select(STORE_COLUMNS, `order by ${LIST_ORDER} limit ${PAGE_SIZE + 1}`);
  return toPage(rows, (store) => [store.prefecture_code, store.city, store.id]);
}

/** Stores that meet every condition given: nearest first from a position, otherwise by city. */
export async function searchStores({ db }, { q = "", ...search }) {
  const find = search.lat === undefined ? findInOrder : findNearest;
  const page = await find(db, { ...search, words: [foldText(q)] });
  // People also type separate words, such as a town and then part of a brand.
  const words = q.trim().split(/\s+/).map(foldText);
  return page.items.length === 0 && words.length > 1 ? find(db, { ...search, words }) : page;
}

/** A store that shoppers can see, or undefined. */
export const findListedStore = ({ db }, id) =>
  db.one(`select ${STORE_COLUMNS} from listed_stores where id = $1`, [id]);
