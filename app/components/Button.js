import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, space, tints } from "../theme";
import Icon from "./Icon";
import Touch from "./Touch";
import Txt from "./Txt";

const LOOKS = {
  solid: { tone: "onViolet", fill: colors.primary, edge: colors.primary },
  outline: { tone: "primary", fill: colors.card, edge: colors.primary },
  white: { tone: "primary", fill: colors.card, edge: colors.card },
  danger: { tone: "bad", fill: colors.card, edge: tints.pink.fill },
  done: { tone: "good", fill: tints.good.fill, edge: tints.good.fill },
  link: { tone: "link" },
  off: { tone: "muted", fill: colors.disabled, edge: colors.disabled },
};

const KEEP_THEIR_LOOK = ["link", "done"];

/** A pill. `name` replaces `label` for screen readers where the label alone is ambiguous. */
export default function Button({
  label,
  name,
  hint,
  look = "solid",
  icon,
  isBusy,
  disabled,
  onPress,
  style,
}) {
  const { tone, fill, edge } = LOOKS[disabled && !KEEP_THEIR_LOOK.includes(look) ? "off" : look];
  return (
    <Touch
      label={name ?? label}
      accessibilityHint={hint}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.row, fill && styles.pill, { backgroundColor: fill, borderColor: edge }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        <>
          {icon ? <Icon name={icon} size={20} color={colors[tone]} /> : null}
          <Txt kind={fill ? "button" : "strong"} tone={tone} center style={styles.words}>
            {label}
          </Txt>
        </>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.small },
  pill: {
    minHeight: 54,
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  words: { flexShrink: 1 },
});
