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
import { savePicture } from "../../platform/files.js";
import { fitsPattern } from "../../platform/paging.js";
import { PICTURE_TYPES } from "../../platform/uploads.js";
import { createNotice, getNoticeRecord, updateNotice, withdrawNotice } from "./publishing.js";
import { noticeInputSchema } from "./schemas.js";

const STORE = say("Store", "店舗");
const WHOLE_GROUP = say("News for everyone", "全体のニュース");
const PUBLISHED = say("Publish at", "公開日時");
const POINTS = say("Points for reading", "閲覧ポイント");

const fields = async (ctx, notice) => ({
  title: field.text(TITLE),
  body: field.paragraphs(say("Text", "本文"), { rows: 8 }),
  picture: field.file(say("Picture", "画像"), {
    optional: true,
    accept: PICTURE_TYPES.join(),
    hint: say("JPEG, PNG or WebP, up to 30 MB.", "JPEG・PNG・WebP（30MBまで）"),
  }),
  ...(notice?.image_url && {
    remove_picture: field.checkbox(say("Remove the present picture", "現在の画像を削除する")),
  }),
  store_id: await storePicker(ctx, STORE, {
    optional: true,
    none: WHOLE_GROUP,
    chosen: notice?.store_id,
  }),
  published_at: field.instant(PUBLISHED, {
    optional: !notice,
    blank: undefined,
    hint: !notice && say("Leave it empty to publish now.", "空欄ならすぐに公開します。"),
    width: "half",
  }),
  point_award: field.integer(POINTS, { initial: 1, width: "half" }),
  push: field.checkbox(say("Send a push", "プッシュ通知を送る"), {
    hint: say(
      "It goes once, on publishing. A store's notice goes to those who saved that store.",
      "公開時に1回だけ送信されます。店舗のお知らせは、その店舗をマイ店舗にした会員に届きます。",
    ),
  }),
});

async function prepare(ctx, { picture, remove_picture, ...values }, { record }) {
  if (picture) {
    const { id } = await savePicture(ctx, picture.bytes).catch(blame("picture"));
    return { ...values, picture_id: id };
  }
  if (!record || remove_picture) return { ...values, remove_picture };
  const { picture_id, image_url } = record;
  return { ...values, ...(picture_id ? { picture_id } : { image_url }) };
}

export default contentSection({
  path: "/news",
  title: say("News and notices", "ニュース・お知らせ"),
  noun: say("a notice", "お知らせ"),
  order: 12,
  columns: ({ clock }) => [
    { label: TITLE, value: (row) => row.title },
    { label: STORE, value: (row) => row.store_name ?? WHOLE_GROUP },
    { label: PUBLISHED, value: (row) => row.from },
    { label: POINTS, value: (row) => row.point_award, numeric: true },
    { label: STATE, value: (row) => stateOf(clock.now(), row) },
  ],
  rows: ({ db }, { pattern, limit, offset }) =>
    db.rows(
      `select n.id, title, published_at as "from", point_award, n.withdrawn, s.name as store_name
         from notices n left join stores s on s.id = n.store_id
        where ${fitsPattern("title, s.name")}
        order by published_at desc, n.id limit $2 offset $3`,
      [pattern, limit, offset],
    ),
  schema: noticeInputSchema,
  above: (ctx, { picture_id, image_url }) => [picture_id && pictures([image_url])],
  fields,
  prepare,
  find: getNoticeRecord,
  create: createNotice,
  update: (ctx, { id }, values) => updateNotice(ctx, id, values),
  withdraw: withdrawNotice,
  withdrawing: say(
    "It leaves the app, and a push that has not gone is stopped. Members keep their points. This cannot be undone.",
    "アプリに表示されなくなり、未送信のプッシュ通知も止まります。付与済みのポイントは残ります。元には戻せません。",
  ),
});
