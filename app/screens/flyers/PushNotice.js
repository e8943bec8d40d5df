import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Icon from "../../components/Icon";
import IconTile from "../../components/IconTile";
import Touch from "../../components/Touch";
import Txt from "../../components/Txt";
import { useAnnouncement } from "../../components/useAnnouncement";
import { askForPush, markSeen, openPush } from "../../hooks/push";
import { useUnseenPush } from "../../hooks/useUnseenPush";
import words from "../../strings/flyers";
import { colors, space } from "../../theme";

const TILES = {
  flyer: { icon: "newspaper-outline", tint: "pink" },
  news: { icon: "megaphone-outline", tint: "blue" },
  coupon: { icon: "pricetags-outline", tint: "amber" },
};

/** Today's unseen push. It takes a row of its own above the bottom bar, so it covers nothing. */
export default function PushNotice() {
  const navigation = useNavigation();
  const push = useUnseenPush();
  const title = push?.title;
  useAnnouncement(title);
  if (!push) return null;

  function open() {
    openPush(navigation, push);
    // Stores saved on an earlier phone never gave this one its occasion to ask.
    if (push.kind === "flyer") askForPush();
  }

  return (
    <View style={styles.notice}>
      <Touch label={title} accessibilityHint={push.body} onPress={open} style={styles.push}>
        <IconTile {...(TILES[push.kind] ?? TILES.news)} />
        <View style={styles.words}>
          <Txt kind="strong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Txt>
          <Txt kind="caption" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {push.body}
          </Txt>
        </View>
      </Touch>
      <Touch label={words.dismiss} onPress={() => markSeen(push)} style={styles.dismiss}>
        <Icon name="close" color={colors.muted} />
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    paddingLeft: space.gutter,
    paddingRight: space.tight,
    paddingTop: space.medium,
    // Clear of the raised Pay button.
    paddingBottom: 20,
    backgroundColor: colors.lilac,
  },
  push: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.gap },
  words: { flex: 1 },
  dismiss: { alignItems: "center", justifyContent: "center" },
});
