import { memo } from "react";
import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import { colors } from "../theme";

/** Decoration only: screen readers skip it, and it holds its place while the font loads. */
function Icon({ name, size = 22, color = colors.primary }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}

export default memo(Icon);
