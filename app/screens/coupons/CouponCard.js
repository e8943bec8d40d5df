import PromoCard from "../../components/PromoCard";
import Txt from "../../components/Txt";
import dates from "../../strings/dates";
import words from "../../strings/coupons";
import { clockTime, dateAndTime, shortDate } from "../../utils/japanTime";

const validity = ({ valid_from, valid_to }) =>
  dates.range(
    shortDate(valid_from),
    clockTime(valid_to) === "23:59" ? shortDate(valid_to) : dateAndTime(valid_to),
  );

/** A coupon or reward with its discount, validity and conditions. Children are its action. */
export default function CouponCard({ coupon, children }) {
  const [icon, tint] = coupon.point_cost
    ? ["gift-outline", "pink"]
    : ["pricetag-outline", "violet"];
  return (
    <PromoCard
      icon={icon}
      tint={tint}
      title={coupon.title}
      caption={validity(coupon)}
      tag={coupon.discount_text}
    >
      <Txt kind="note" tone="muted">
        {`${words.brands(coupon.brand_names)}\n${coupon.conditions}`.trim()}
      </Txt>
      {children}
    </PromoCard>
  );
}
