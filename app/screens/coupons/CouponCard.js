import PromoCard from "../../components/PromoCard";
import Txt from "../../components/Txt";
import words from "../../strings/coupons";
import { clockTime, dateRange } from "../../utils/japanTime";

function validity({ valid_from, valid_to }) {
  const endTime = clockTime(valid_to);
  return dateRange(valid_from, valid_to, endTime !== "23:59" && endTime);
}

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
