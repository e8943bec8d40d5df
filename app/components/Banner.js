import { Platform, StyleSheet, View } from "react-native";
import { radii, space, tints } from "../theme";
import Icon from "./Icon";
import Txt from "./Txt";
import { useAnnouncement } from "./useAnnouncement";

const ICONS = {
  error: "alert-circle-outline",
  warning: "warning-outline",
  good: "checkmark-circle",
};

/** A tinted message that screen readers announce; nothing at all when there is no message. */
export default function Banner({ message, tint = "error", icon = ICONS[tint], trailing }) {
  // iOS has no live regions.
  useAnnouncement(Platform.OS === "ios" && message);

  if (!message) return null;
  const { ink, fill } = tints[tint];
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} color={ink} />
      <Txt
        kind="note"
        role={tint === "error" ? "alert" : "status"}
        aria-live="polite"
        style={[styles.message, { color: ink }]}
      >
        {message}
      </Txt>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    paddingHorizontal: space.gap,
    borderRadius: radii.thumbnail,
  },
  message: { flex: 1, paddingVertical: space.medium },
});
