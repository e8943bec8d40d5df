import { StyleSheet } from "react-native";
import { colors, radii, shadows, space } from "../theme";
import Icon from "./Icon";
import Touch from "./Touch";

/** An icon in a circle: white on the page, translucent on violet. */
export default function RoundButton({ icon, onViolet, ...touch }) {
  const ink = touch.disabled ? colors.fieldEdge : colors.text;
  return (
    <Touch style={[styles.circle, onViolet ? styles.glass : styles.white]} {...touch}>
      <Icon name={icon} color={onViolet ? colors.onViolet : ink} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: space.touch,
    height: space.touch,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  white: { backgroundColor: colors.card, ...shadows.low },
  glass: { backgroundColor: colors.onVioletFaint },
});
