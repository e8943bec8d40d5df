import { StyleSheet, View } from "react-native";
import Card from "../../components/Card";
import Rail from "../../components/Rail";
import Txt from "../../components/Txt";
import common from "../../strings/common";
import words from "../../strings/points";
import { space } from "../../theme";
import { withCommas } from "../../utils/numbers";

/** The rank in a Points object and the way to the next. With `onPress` the card can be tapped. */
export default function RankBlock({ points, onPress }) {
  const { points_3m, next_rank, points_to_next } = points;
  const rank = words.ranks[points.rank];
  const earned = common.pointCount(points_3m);
  const ahead = next_rank
    ? words.moreTo(withCommas(points_to_next), words.ranks[next_rank])
    : words.topRank;
  const touch = onPress && {
    onPress,
    label: `${words.rank} ${rank}, ${earned} ${words.inThreeMonths}, ${ahead}`,
  };
  return (
    <Card {...touch}>
      <View style={styles.top}>
        <View>
          <Txt kind="overline" tone="primary">
            {words.rank}
          </Txt>
          <Txt kind="title">{rank}</Txt>
        </View>
        <View style={styles.earned}>
          <Txt kind="strong">{earned}</Txt>
          <Txt kind="caption" tone="muted">
            {words.inThreeMonths}
          </Txt>
        </View>
      </View>
      <Rail share={next_rank ? points_3m / (points_3m + points_to_next) : 1} />
      <Txt kind="caption" tone="muted">
        {ahead}
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", flexWrap: "wrap", columnGap: space.gap },
  earned: { flexGrow: 1, alignItems: "flex-end" },
});
