import { StyleSheet, View } from "react-native";
import Disc from "../../components/Disc";
import RoundButton from "../../components/RoundButton";
import TopBar from "../../components/TopBar";
import Txt from "../../components/Txt";
import Violet from "../../components/Violet";
import { useGoBack } from "../../navigation/useGoBack";
import common from "../../strings/common";
import words from "../../strings/points";
import { colors, space } from "../../theme";
import { withCommas } from "../../utils/numbers";

export default function PointsHeader({ balance }) {
  const goBack = useGoBack();
  return (
    <Violet>
      <Disc onViolet />
      <TopBar onViolet>
        <RoundButton onViolet icon="arrow-back" label={common.back} onPress={goBack} />
        <Txt kind="title" tone="onViolet" center style={styles.title}>
          {common.appPoints}
        </Txt>
      </TopBar>
      <View accessible style={styles.figures}>
        <Txt kind="caption" tone="onVioletSoft">
          {words.balance}
        </Txt>
        <Txt kind="amount" tone="onViolet" maxFontSizeMultiplier={1.4}>
          {balance === undefined ? "—" : withCommas(balance)}
        </Txt>
      </View>
    </Violet>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginRight: space.touch + space.gap },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.gap,
    marginHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderTopColor: colors.onVioletFaint,
  },
});
