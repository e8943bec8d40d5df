import { StyleSheet, useWindowDimensions, View } from "react-native";
import Icon from "../../components/Icon";
import Txt from "../../components/Txt";
import words from "../../strings/pay";
import { colors, space } from "../../theme";

/** Makes the violet bar a tall head, with a padlock, while the pay code is locked. */
export default function LockHead() {
  const isShort = useWindowDimensions().height < 640;
  return (
    <View style={[styles.head, { paddingVertical: isShort ? space.gap : 44 }]}>
      <View style={styles.ring}>
        <Icon name="lock-closed" size={36} color={colors.onViolet} />
      </View>
      <Txt kind="title" tone="onViolet" center maxFontSizeMultiplier={1.4}>
        {words.lockedTitle}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: "center", gap: space.gap, paddingHorizontal: space.gutter },
  ring: {
    width: 84,
    height: 84,
    borderRadius: 42,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.onVioletFaint,
    backgroundColor: colors.onVioletFaint,
  },
});
