import { Pressable, StyleSheet } from "react-native";
import { space } from "../theme";

/** Anything that can be tapped: it has a role and a name, fits a thumb and shows the press. */
export default function Touch({ label, role = "button", onPress, style, ...rest }) {
  return (
    <Pressable
      role={role}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.down]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: space.touch, minWidth: space.touch },
  down: { opacity: 0.65 },
});
