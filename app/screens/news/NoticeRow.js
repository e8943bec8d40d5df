import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Row from "../../components/Row";
import Thumbnail from "../../components/Thumbnail";
import { useSession } from "../../hooks/session";
import common from "../../strings/common";
import words from "../../strings/news";
import { colors } from "../../theme";
import { shortDate } from "../../utils/japanTime";

/** A notice in a `RowGroup`, which opens it. Members see whether it is unread and what it earns. */
function NoticeRow({ notice }) {
  const navigation = useNavigation();
  const isUnread = useSession().account && !notice.read;
  const caption = [
    shortDate(notice.published_at),
    notice.store_name,
    isUnread &&
      (notice.point_award > 0 ? `+${common.pointCount(notice.point_award)}` : words.unread),
  ];
  const look = notice.store_id
    ? { icon: "storefront-outline", tint: "blue" }
    : { icon: "megaphone-outline" };
  return (
    <Row
      leading={<Thumbnail url={notice.image_url} size={42} {...look} />}
      title={notice.title}
      caption={caption.filter(Boolean).join(" · ")}
      trailing={isUnread ? <View style={styles.dot} /> : null}
      onPress={() => navigation.navigate("Notice", { id: notice.id })}
    />
  );
}

export default memo(NoticeRow);

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, margin: 4, borderRadius: 5, backgroundColor: colors.primary },
});
