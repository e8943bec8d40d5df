import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import IconTile from "../../components/IconTile";
import Touch from "../../components/Touch";
import Txt from "../../components/Txt";
import words from "../../strings/common";
import { colors, space } from "../../theme";

const SHORTCUTS = [
  {
    label: words.memberCard,
    icon: "barcode-outline",
    tint: "violet",
    opens: ["Code", { mode: "member" }],
  },
  { label: words.history, icon: "time-outline", tint: "blue", opens: ["History"] },
  { label: words.myStores, icon: "heart-outline", tint: "pink", opens: ["MyStores"] },
  { label: words.appPoints, icon: "star-outline", tint: "amber", opens: ["AppPoints"] },
];

function Shortcuts() {
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < 360;
  return (
    <View style={styles.strip}>
      {SHORTCUTS.map(({ label, icon, tint, opens }) => (
        <Touch
          key={label}
          label={label}
          onPress={() => navigation.navigate(...opens)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} tint={tint} size={50} />
          <Txt kind={isNarrow ? "tab" : "label"} center maxFontSizeMultiplier={1.4}>
            {label}
          </Txt>
        </Touch>
      ))}
    </View>
  );
}

export default memo(Shortcuts);

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    paddingVertical: 14,
    paddingHorizontal: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  shortcut: { flex: 1, alignItems: "center", gap: space.tight },
});
