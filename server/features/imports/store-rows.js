import { hash } from "node:crypto";
import { OperatorError } from "../../platform/errors.js";
import {
  allBrands,
  allStores,
  foldText,
  JAPAN_BOUNDS,
  saveStores,
  storeInputSchema,
} from "../stores/index.js";
import { cityOf, prefectureCode, splitAddress } from "./addresses.js";
import { degrees, freeText, narrowText, yesOrNo } from "./cells.js";
import { Problem } from "./problems.js";

const COLUMNS = {
  id: ["store id", "store code", "shop id", "店舗ID", "店舗コード", "店舗番号", "店番", "店番号"],
  brand: ["brand id", "brand name", "ブランドID", "ブランド", "ブランド名", "業態", "屋号"],
  name: ["store name", "shop name", "店舗名", "店舗名称", "店名", "名称", "store", "店舗"],
  prefecture: [
    "prefecture code",
    "prefecture name",
    "都道府県",
    "都道府県名",
    "都道府県コード",
    "pref",
  ],
  city: ["municipality", "市区町村", "市区町村名", "市町村", "市町村名"],
  address: ["street address", "住所", "所在地", "店舗住所", "所在地_連結表記"],
  lat: ["latitude", "緯度"],
  lng: ["longitude", "lon", "long", "経度"],
  hours: ["opening hours", "business hours", "営業時間"],
  code_pay_accepted: [
    "code pay",
    "code payment",
    "コード決済",
    "コード決済可否",
    "コード決済対応",
    "コード払い",
  ],
};

const MADE_UP_ID = /^s-[0-9a-f]{16}$/;

const identityOf = ({ brand_id, name, address }) =>
  [
    brand_id,
    foldText(name),
    foldText(splitAddress(address).rest).replace(/[\p{Dash}ー]/gu, "-"),
  ].join(" ");

const textOf = (cells, column) =>
  freeText(cells, column, storeInputSchema.properties[column].maxLength);

function filledText(cells, column) {
  const text = textOf(cells, column);
  if (!text) throw new Problem(column, "blank");
  return text;
}

const isWithin = (value, { minimum, maximum }) => value >= minimum && value <= maximum;
const isInJapan = (lat, lng) => isWithin(lat, JAPAN_BOUNDS.lat) && isWithin(lng, JAPAN_BOUNDS.lng);

function readCoordinates(cells) {
  const [lat, lng] = [degrees(cells, "lat"), degrees(cells, "lng")];
  if (isInJapan(lat, lng)) return { lat, lng };
  throw new Problem(null, isInJapan(lng, lat) ? "swapped" : "outside_japan");
}

function readPrefecture(cells, address, fallback) {
  const given = freeText(cells, "prefecture", 300) ?? splitAddress(address).code ?? fallback;
  if (!given) throw new Problem("prefecture", "no_prefecture");
  const code = prefectureCode(String(given));
  if (!code) throw new Problem("prefecture", "unknown_prefecture", given);
  return code;
}

/** A mistyped flag is told once, instead of on every row. */
function checkFillIns({ brand, prefecture }, brands, brandIds) {
  if (brand && !brandIds.has(foldText(brand))) {
    const known = brands.map(({ id }) => id).join(", ") || "none yet";
    throw new OperatorError(
      `--brand ${brand} is not a brand. Brands are added in the back office; there are: ${known}.`,
    );
  }
  if (prefecture && !prefectureCode(String(prefecture))) {
    throw new OperatorError(
      `--prefecture ${prefecture} is not a prefecture's name or code (1 to 47).`,
    );
  }
}

/** Stores, for `checkFile`. `brand` and `prefecture` fill in for what the file does not say. */
export async function storeRows(ctx, { brand, prefecture }) {
  const brands = await allBrands(ctx);
  const brandIds = new Map(
    ["name", "id"].flatMap((field) => brands.map((known) => [foldText(known[field]), known.id])),
  );
  checkFillIns({ brand, prefecture }, brands, brandIds);
  const stores = await allStores(ctx);
  const byId = new Map(stores.map((store) => [store.id, store]));
  const byIdentity = new Map(stores.map((store) => [identityOf(store), store]));

  function readBrand(cells) {
    const given = freeText(cells, "brand", 100) ?? brand;
    if (!given) throw new Problem("brand", "blank");
    if (!brandIds.has(foldText(given))) throw new Problem("brand", "unknown_brand", given);
    return brandIds.get(foldText(given));
  }

  /** A file that has gained ids still finds the stores that an earlier one added without. */
  function findKnown(id, identity) {
    const namesake = byIdentity.get(identity);
    return byId.get(id) ?? (!id || MADE_UP_ID.test(namesake?.id) ? namesake : undefined);
  }

  function read(cells) {
    const store = {
      brand_id: readBrand(cells),
      name: filledText(cells, "name"),
      address: filledText(cells, "address"),
    };
    const identity = identityOf(store);
    const id = textOf(cells, "id") && narrowText(cells, "id");
    const known = findKnown(id, identity);
    return {
      id: known?.id ?? id ?? `s-${hash("sha256", identity).slice(0, 16)}`,
      ...store,
      prefecture_code: readPrefecture(cells, store.address, prefecture),
      city: textOf(cells, "city") ?? cityOf(store.address) ?? known?.city ?? "",
      ...readCoordinates(cells),
      hours: textOf(cells, "hours") ?? known?.hours ?? "",
      code_pay_accepted: yesOrNo(cells, "code_pay_accepted") ?? known?.code_pay_accepted ?? true,
    };
  }

  return {
    columns: COLUMNS,
    required: ["name", "address", "lat", "lng", ...(brand ? [] : ["brand"])],
    // A template's unused rows hold at most a number, a brand or a prefecture.
    isUnused: (cells) =>
      ["name", "address", "lat", "lng"].every((column) => cells[column] === null),
    read,
    keyOf: (store) => store.id,
    countKnown: (records) => records.filter((store) => byId.has(store.id)).length,
  };
}

export const writeStores = saveStores;
