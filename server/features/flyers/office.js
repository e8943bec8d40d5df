import {
  blame,
  contentSection,
  field,
  pictures,
  say,
  STATE,
  stateOf,
  storePicker,
  TITLE,
} from "../../office/index.js";
import { japanDate, japanSpan } from "../../platform/clock.js";
import { found } from "../../platform/errors.js";
import { fileId, sendFile } from "../../platform/files.js";
import { PDF_TYPE, PICTURE_TYPES } from "../../platform/uploads.js";
import {
  createFlyerEdition,
  getFlyerEdition,
  hasPage,
  listFlyerEditions,
  updateFlyerEdition,
  withdrawFlyerEdition,
} from "./editions.js";
import { editionInputSchema } from "./schemas.js";
import { saveFlyerUpload } from "./uploads.js";

const STORES = say("Stores", "対象店舗");
const PUBLISHED = say("Publish on", "公開日");
const FROM = say("Valid from", "開始日");
const TO = say("Valid until", "終了日");

async function fields(ctx, edition) {
  const today = japanDate(ctx.clock.now());
  return {
    title: field.text(TITLE),
    file: field.file(
      edition ? say("Replace the file", "ファイルを差し替え") : say("File", "ファイル"),
      {
        optional: Boolean(edition),
        accept: [PDF_TYPE, ...PICTURE_TYPES].join(),
        hint: say(
          "A PDF of up to 40 pages, or a JPEG, PNG or WebP; up to 30 MB.",
          "PDF（40ページまで）またはJPEG・PNG・WebP。30MBまで。",
        ),
      },
    ),
    published_on: field.date(PUBLISHED, {
      initial: today,
      hint: say("Shown from 00:00; pushed at 07:00.", "0時に公開、7時に通知します。"),
      refused: say("It must not be after the last day.", "終了日以前にしてください。"),
      width: "third",
    }),
    valid_from: field.date(FROM, { initial: today, width: "third" }),
    valid_to: field.date(TO, {
      earliest: !edition && today,
      refused: say("It must not be before the first day.", "開始日以降にしてください。"),
      width: "third",
    }),
    store_ids: await storePicker(ctx, STORES, { multiple: true, chosen: edition?.store_ids }),
  };
}

/** Staff choose only a day. Today's flyers keep their time, so that the newest comes first. */
function publishedAt({ clock }, day, edition) {
  if (day === edition?.published_on) return edition.published_at;
  return day === japanDate(clock.now()) ? clock.now() : japanSpan(day, "day")[0];
}

async function prepare(ctx, { file, ...values }, { record }) {
  const file_id = file
    ? await saveFlyerUpload(ctx, file.bytes).catch(blame("file"))
    : record.file_id;
  return { ...values, file_id, published_at: publishedAt(ctx, values.published_on, record) };
}

const blameTheDate = blame("published_on", { insteadOf: "published_at" });

/** Staff can look at a flyer's pages before shoppers can. */
const flyerPage = {
  async GET(ctx, { params }, reply) {
    found(await hasPage(ctx, params.id, params.page));
    return sendFile(reply, params.page, "private, no-cache");
  },
};

export default contentSection({
  path: "/flyers",
  title: say("Flyers", "チラシ"),
  noun: say("a flyer", "チラシ"),
  order: 10,
  params: { page: fileId },
  pages: { "/item/:id/pages/:page": flyerPage },
  columns: ({ clock }) => [
    { label: TITLE, value: (row) => row.title },
    { label: STORES, value: (row) => row.store_count, numeric: true },
    { label: PUBLISHED, value: (row) => row.published_on, unbroken: true },
    { label: FROM, value: (row) => row.valid_from, unbroken: true },
    { label: TO, value: (row) => row.valid_to, unbroken: true },
    {
      label: STATE,
      value: ({ withdrawn, published_on: from, valid_to: to }) =>
        stateOf(japanDate(clock.now()), { withdrawn, from, to }),
    },
  ],
  rows: listFlyerEditions,
  schema: editionInputSchema,
  above: (ctx, { id, page_ids }) => [
    pictures(page_ids.map((page) => `/office/flyers/item/${id}/pages/${page}`)),
  ],
  fields,
  prepare,
  find: getFlyerEdition,
  create: (ctx, values) => createFlyerEdition(ctx, values).catch(blameTheDate),
  update: (ctx, { id }, values) => updateFlyerEdition(ctx, id, values).catch(blameTheDate),
  withdraw: withdrawFlyerEdition,
  withdrawing: say(
    "It leaves the app at every store. To take it from some stores only, edit it instead. This cannot be undone.",
    "すべての店舗で表示されなくなります。一部の店舗だけ外す場合は編集してください。元には戻せません。",
  ),
});
