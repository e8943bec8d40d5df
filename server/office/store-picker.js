import { allBrands, PREFECTURES } from "../features/stores/index.js";
import { asList, asText, kindOfField, wrong } from "./fields.js";
import { say } from "./words.js";

export const PREFECTURE_OPTIONS = PREFECTURES.map(({ code, en, ja }) => [code, say(en, ja)]);

export const brandOptions = async (ctx) => (await allBrands(ctx)).map(({ id, name }) => [id, name]);

const picker = kindOfField("/office/views/fields/stores", {
  take: (sent) => asList(sent).map(asText),
  write: asList,
  read(typed, { stores, multiple }) {
    const known = new Set(stores.map(({ id }) => id));
    if (typed.every((id) => known.has(id))) return multiple ? [...new Set(typed)] : typed[0];
    throw wrong(
      null,
      say(
        "A store that you chose is no longer listed. Check the choice and save again.",
        "選んだ店舗の一部が取り下げられました。選択を確認して、もう一度保存してください。",
      ),
    );
  },
});

/**
 * A field that picks one store's id, or a list of them with `multiple`. `none` labels the choice of
 * no store. `chosen` keeps a record's stores on offer after they are withdrawn.
 */
export async function storePicker({ db }, label, { chosen = [], ...options }) {
  const stores = await db.rows(
    `select s.id, s.name, s.city, s.prefecture_code, s.brand_id, b.name as brand_name
       from stores s join brands b on b.id = s.brand_id
      where not s.withdrawn or s.id = any ($1)
      order by b.position, s.prefecture_code, s.name`,
    [asList(chosen)],
  );
  const brands = new Map(stores.map((store) => [store.brand_id, store.brand_name]));
  return picker(label, { stores, brands, prefectures: PREFECTURE_OPTIONS, ...options });
}
