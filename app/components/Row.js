import { StyleSheet, View } from "react-native";
import { colors, space } from "../theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touch from "./Touch";
import Txt from "./Txt";

/** A tile, a title over a caption, and `trailing`, which for a row that opens something is an arrow. */
export default function Row({ icon, tint, leading, title, caption, trailing, onPress, label }) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tint={tint} /> : leading}
      <View style={styles.words}>
        <Txt kind="strong">{title}</Txt>
        {caption ? (
          <Txt kind="caption" tone="muted">
            {caption}
          </Txt>
        ) : null}
      </View>
      {trailing ??
        (onPress ? <Icon name="chevron-forward" size={18} color={colors.muted} /> : null)}
    </>
  );
  const style = [styles.row, !icon && !leading && !caption && styles.plain];
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touch label={label ?? title} accessibilityHint={caption} onPress={onPress} style={style}>
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    minHeight: 70,
    paddingVertical: space.gap,
  },
  plain: { minHeight: 52 },
  words: { flex: 1 },
});
