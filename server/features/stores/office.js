import {
  brandOptions,
  contentSection,
  facts,
  field,
  note,
  PREFECTURE_OPTIONS,
  say,
  STATE,
  stateOf,
  wrong,
} from "../../office/index.js";
import { fitsPattern } from "../../platform/paging.js";
import { allBrands, saveBrand } from "./brands.js";
import { foldText } from "./fold-text.js";
import { brandInputSchema, storeIdSchema, storeInputSchema } from "./schemas.js";
import { findStore, saveStores, withdrawStore } from "./stores.js";

const BRAND = say("Brand", "ブランド");
const NAME = say("Name", "名称");
const ADDRESS = say("Address", "住所");
const ACTIVE = say("Shown in the app", "アプリに表示する");

const idField = field.text("ID", {
  read: (typed) => typed.normalize("NFKC").trim(),
  hint: say(
    "A short code that spreadsheets refer to. It cannot be changed later.",
    "取り込みファイルで使う短いコードです。あとから変更できません。",
  ),
});

/** Saving is an upsert, so adding first makes sure that it would replace nothing. */
const ifNew = (find, save) => async (ctx, values) => {
  if (!(await find(ctx, values.id))) return save(ctx, values);
  throw wrong("id", say("This ID is in use.", "このIDはすでに使われています。"));
};

const findBrand = async (ctx, id) => (await allBrands(ctx)).find((brand) => brand.id === id);

/** Spreadsheets may name a brand instead of giving its ID. */
async function saveUniqueBrand(ctx, brand) {
  const isNamesake = ({ id, name }) => id !== brand.id && foldText(name) === foldText(brand.name);
  if (!(await allBrands(ctx)).some(isNamesake)) return saveBrand(ctx, brand);
  throw wrong("name", say("Another brand has this name.", "同じ名称のブランドがあります。"));
}

const saveStore = (ctx, store) => saveStores(ctx, [store]);

const brands = contentSection({
  path: "/brands",
  title: say("Brands", "ブランド"),
  noun: say("a brand", "ブランド"),
  order: 32,
  params: { id: brandInputSchema.properties.id },
  columns: () => [
    { label: NAME, value: (row) => row.name },
    { label: "ID", value: (row) => row.id },
    { label: say("Stores", "店舗数"), value: (row) => row.stores, numeric: true },
    { label: ACTIVE, value: (row) => row.active },
  ],
  rows: ({ db }, { pattern, limit, offset }) =>
    db.rows(
      `select b.*, (select count(*) from stores where brand_id = b.id and not withdrawn) as stores
         from brands b where ${fitsPattern("name, id")}
        order by position limit $2 offset $3`,
      [pattern, limit, offset],
    ),
  schema: brandInputSchema,
  above: (ctx, { id }) => [facts(["ID", id])],
  fields: (ctx, brand) => ({
    ...(!brand && { id: idField }),
    name: field.text(NAME),
    active: field.checkbox(ACTIVE, {
      initial: true,
      hint: say(
        "Without this, shoppers see neither the brand nor its stores.",
        "外すと、このブランドと店舗はアプリに表示されません。",
      ),
    }),
  }),
  find: findBrand,
  create: ifNew(findBrand, saveUniqueBrand),
  update: (ctx, { id }, values) => saveUniqueBrand(ctx, { ...values, id }),
});

const stores = contentSection({
  path: "/stores",
  title: say("Stores", "店舗"),
  noun: say("a store", "店舗"),
  order: 30,
  params: { id: storeIdSchema },
  columns: ({ clock }) => [
    { label: NAME, value: (row) => row.name },
    { label: BRAND, value: (row) => row.brand_name },
    { label: ADDRESS, value: (row) => row.address },
    { label: "ID", value: (row) => row.id },
    { label: STATE, value: (row) => stateOf(clock.now(), row) },
  ],
  rows: ({ db }, { pattern, limit, offset }) =>
    db.rows(
      `select s.*, b.name as brand_name from stores s join brands b on b.id = s.brand_id
        where ${fitsPattern("b.name, s.name, s.city, s.address, s.id")}
        order by b.position, s.prefecture_code, s.name, s.id limit $2 offset $3`,
      [pattern, limit, offset],
    ),
  schema: storeInputSchema,
  above: (ctx, { id, withdrawn }) => [
    withdrawn && note(say("Saving lists it again.", "保存すると、再び公開されます。")),
    facts(["ID", id]),
  ],
  fields: async (ctx, store) => ({
    ...(!store && { id: idField }),
    name: field.text(NAME),
    brand_id: field.select(BRAND, {
      options: await brandOptions(ctx),
    }),
    prefecture_code: field.select(say("Prefecture", "都道府県"), {
      options: PREFECTURE_OPTIONS,
      width: "half",
    }),
    city: field.text(say("City", "市区町村"), { optional: true, blank: "", width: "half" }),
    address: field.text(ADDRESS, { optional: true, blank: "" }),
    lat: field.decimal(say("Latitude", "緯度"), {
      hint: say("Such as 35.6812", "例: 35.6812"),
      width: "half",
    }),
    lng: field.decimal(say("Longitude", "経度"), {
      hint: say("Such as 139.7671", "例: 139.7671"),
      width: "half",
    }),
    hours: field.paragraphs(say("Hours", "営業時間"), { optional: true, blank: "", rows: 2 }),
    code_pay_accepted: field.checkbox(say("Accepts code payment", "コード決済に対応"), {
      initial: true,
    }),
  }),
  find: findStore,
  create: ifNew(findStore, saveStore),
  update: (ctx, { id }, values) => saveStore(ctx, { ...values, id }),
  withdraw: withdrawStore,
  withdrawing: say(
    "The store leaves the app and every member's saved stores. Its records are kept.",
    "アプリと全会員のマイ店舗から外れます。記録は残ります。",
  ),
});

export default [stores, brands];
