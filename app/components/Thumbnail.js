import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";
import IconTile from "./IconTile";
import Picture from "./Picture";

/** A small square picture, or a tile with `icon` when there is no `url`. */
export default function Thumbnail({ url, size = 56, ...tile }) {
  if (!url) return <IconTile size={size} {...tile} />;
  return <Picture url={url} style={[styles.picture, { width: size, height: size }]} />;
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.thumbnail, backgroundColor: colors.lilac },
});
