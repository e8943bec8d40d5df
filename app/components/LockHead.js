import { StyleSheet, View } from "react-native";
import { colors, space } from "../theme";
import Icon from "./Icon";
import Txt from "./Txt";
import { useIsShort } from "./useIsShort";

/** Makes a violet bar a tall head, with a padlock, while something is locked. */
export default function LockHead({ title }) {
  const isShort = useIsShort();
  return (
    <View style={[styles.head, { paddingVertical: isShort ? space.gap : 44 }]}>
      <View style={styles.ring}>
        <Icon name="lock-closed" size={36} color={colors.onViolet} />
      </View>
      <Txt kind="title" tone="onViolet" center maxFontSizeMultiplier={1.4}>
        {title}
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
