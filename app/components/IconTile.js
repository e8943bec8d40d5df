import { StyleSheet, View } from "react-native";
import { radii, tints } from "../theme";
import Icon from "./Icon";

/** An outline icon on a pastel tile. */
export default function IconTile({ icon, tint = "violet", size = 42, isRound }) {
  const { ink, fill } = tints[tint];
  const borderRadius = isRound ? size / 2 : radii.tile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: fill }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
