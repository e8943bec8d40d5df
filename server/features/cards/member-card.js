import { refuse } from "../../platform/errors.js";
import { encodeBarcode } from "../../platform/symbols.js";

/** Changes whenever a phone's saved member card is outdated by the server's settings. */
export const memberTag = ({ MEMBER_BARCODE, CODABAR_LETTERS, SUPPORT_CONTACT }) =>
  `${MEMBER_BARCODE} ${CODABAR_LETTERS} ${SUPPORT_CONTACT}`;

export async function readMemberCard({ db, config }, userId) {
  const card = await db.one(
    `select l.id as link_id, c.card_number
       from card_links l join issued_cards c on c.id = l.card_id where l.user_id = $1`,
    [userId],
  );
  if (!card) throw refuse.card_required();
  const [start, stop] = config.MEMBER_BARCODE === "codabar" ? config.CODABAR_LETTERS : ["", ""];
  return {
    card_number: card.card_number,
    barcode: encodeBarcode(config.MEMBER_BARCODE, `${start}${card.card_number}${stop}`),
    support_contact: config.SUPPORT_CONTACT || null,
    link_id: card.link_id,
    member_tag: memberTag(config),
  };
}
