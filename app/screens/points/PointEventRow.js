import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import Txt from "../../components/Txt";
import words from "../../strings/points";
import { dateAndTime } from "../../utils/japanTime";
import { withCommas } from "../../utils/numbers";

const TILES = {
  news_read: { icon: "newspaper-outline", tint: "violet" },
  my_store: { icon: "heart-outline", tint: "pink" },
  referral: { icon: "people-outline", tint: "pink" },
  survey: { icon: "clipboard-outline", tint: "blue" },
  rank_bonus: { icon: "trophy-outline", tint: "amber" },
  exchange: { icon: "swap-horizontal", tint: "violet" },
};

export default function PointEventRow({ event: { source, amount, created_at } }) {
  return (
    <RowGroup>
      <Row
        {...TILES[source]}
        title={words.sources[source]}
        caption={dateAndTime(created_at)}
        trailing={
          <Txt kind="strong" tone={amount > 0 ? "good" : "bad"}>
            {`${amount > 0 ? "+" : "-"}${withCommas(Math.abs(amount))}`}
          </Txt>
        }
      />
    </RowGroup>
  );
}
