import { StyleSheet, View } from "react-native";
import { colors } from "../theme";

/**
 * A thin track, filled to `share` (0 to 1), or by a `Fill` that places itself. The text beside it
 * says the same for screen readers.
 */
export default function Rail({ share, Fill = StillFill }) {
  const offset = `${(Math.min(Math.max(share, 0), 1) - 1) * 100}%`;
  return (
    <View aria-hidden style={styles.track}>
      <Fill offset={offset} style={styles.fill} />
    </View>
  );
}

const StillFill = ({ offset, style }) => (
  <View style={[style, { transform: [{ translateX: offset }] }]} />
);

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: colors.lilac },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
});
