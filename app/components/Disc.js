import { StyleSheet, View } from "react-native";
import { colors } from "../theme";

/** The pink disc that bleeds off the top right of its parent, which must clip it. */
export default function Disc({ onViolet }) {
  return <View style={[styles.disc, { opacity: onViolet ? 0.15 : 0.45 }]} />;
}

const styles = StyleSheet.create({
  disc: {
    position: "absolute",
    top: -120,
    right: -90,
    width: 260,
    height: 260,
    borderRadius: 130,
    backgroundColor: colors.disc,
    pointerEvents: "none",
  },
});
