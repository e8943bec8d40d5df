import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { gradients } from "../theme";

/** A violet gradient, top left to bottom right: "money" or "code". */
export default function Violet({ kind = "money", style, ...rest }) {
  return (
    <LinearGradient
      colors={gradients[kind]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.clip, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ clip: { overflow: "hidden" } });
