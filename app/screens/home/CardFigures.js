import { StyleSheet, View } from "react-native";
import Icon from "../../components/Icon";
import Touch from "../../components/Touch";
import Txt from "../../components/Txt";
import { usePreference } from "../../hooks/usePreference";
import common from "../../strings/common";
import words from "../../strings/home";
import { colors, space } from "../../theme";
import { recentTime } from "../../utils/japanTime";
import { spokenInFours, withCommas, yen } from "../../utils/numbers";

function describeAge({ snapshot, home }) {
  if (!snapshot) return home.error ? words.notLoaded : common.loading;
  return (home.isCurrent ? words.updated : words.outOfDate)(recentTime(snapshot.fetched_at));
}

export default function CardFigures({ card }) {
  const { snapshot, home } = card;
  const [isHidden, setHidden] = usePreference("isAmountHidden");
  const lastFour = snapshot?.card_number_masked.slice(-4);
  const age = describeAge(card);

  const figure = (kind, format, value) => (
    <Txt
      kind={kind}
      tone="onViolet"
      maxFontSizeMultiplier={1.4}
      accessibilityLabel={isHidden ? words.hidden : undefined}
    >
      {snapshot && !isHidden ? format(value) : snapshot ? "••••" : "—"}
    </Txt>
  );
  return (
    <>
      <View style={styles.line}>
        <Touch
          label={isHidden ? words.showAmount : words.hideAmount}
          onPress={() => setHidden(!isHidden)}
          style={styles.withIcon}
        >
          <Txt kind="caption" tone="onVioletSoft">
            {common.balance}
          </Txt>
          <Icon
            name={isHidden ? "eye-off-outline" : "eye-outline"}
            size={16}
            color={colors.onViolet}
          />
        </Touch>
        <Txt kind="caption" tone="onVioletSoft">
          {common.points}
        </Txt>
      </View>
      <View style={[styles.line, styles.amounts]}>
        {figure("amount", yen, snapshot?.balance_yen)}
        {figure("figure", withCommas, snapshot?.points)}
      </View>
      <View style={[styles.line, styles.foot]}>
        <Txt
          kind="caption"
          tone="onVioletSoft"
          accessibilityLabel={lastFour && words.cardEnding(spokenInFours(lastFour))}
        >
          {lastFour ? `•••• ${lastFour}` : ""}
        </Txt>
        <Touch
          label={words.refresh(age)}
          onPress={home.refresh}
          style={[styles.withIcon, styles.age]}
        >
          <Txt kind="caption" tone="onVioletSoft" style={styles.ageText}>
            {age}
          </Txt>
          <Icon
            name={home.error ? "cloud-offline-outline" : "refresh"}
            size={15}
            color={colors.onViolet}
          />
        </Touch>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.gap,
  },
  amounts: { flexWrap: "wrap", marginTop: -12, marginBottom: space.small, pointerEvents: "none" },
  foot: { minHeight: 52, borderTopWidth: 1, borderTopColor: colors.onVioletFaint },
  withIcon: { flexDirection: "row", alignItems: "center", gap: space.tight },
  age: { flex: 1, justifyContent: "flex-end" },
  ageText: { flexShrink: 1, textAlign: "right" },
});
