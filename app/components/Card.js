import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../theme";
import Touch from "./Touch";

/** A white card; with `onPress` and `label`, one that can be tapped. `isForm` is the roomier kind. */
export default function Card({ isForm, style, ...rest }) {
  const Box = rest.onPress ? Touch : View;
  return <Box style={[styles.card, isForm && styles.form, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    padding: 16,
    gap: space.small,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  form: { padding: space.gutter, gap: space.gap, borderRadius: radii.group },
});
