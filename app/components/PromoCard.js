import { StyleSheet, View } from "react-native";
import { space } from "../theme";
import Card from "./Card";
import Tag from "./Tag";
import Thumbnail from "./Thumbnail";
import Txt from "./Txt";

/** A coupon, flyer or store: picture or tile, title, caption and tag, with children below. */
export default function PromoCard({
  pictureUrl,
  icon,
  tint,
  title,
  caption,
  tag,
  onPress,
  style,
  children,
}) {
  const touch = onPress && { onPress, label: title, accessibilityHint: caption };
  return (
    <Card style={style} {...touch}>
      <View style={styles.top}>
        <Thumbnail url={pictureUrl} icon={icon} tint={tint} />
        <View style={styles.words}>
          <Txt kind="strong">{title}</Txt>
          {caption ? (
            <Txt kind="caption" tone="muted">
              {caption}
            </Txt>
          ) : null}
          {tag ? <Tag label={tag} /> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "center", gap: space.gap },
  words: { flex: 1, gap: 3 },
});
