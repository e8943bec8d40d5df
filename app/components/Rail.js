import { StyleSheet, View } from "react-native";
import { colors } from "../theme";

/** A thin track, filled to `share` (0 to 1). The text beside it says the same for screen readers. */
export default function Rail({ share }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(Math.max(share, 0), 1) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: colors.lilac },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
});
