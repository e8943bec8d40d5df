import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../theme";

/** The first row of a screen: clear of the status bar, whose ink it sets while in view. */
export default function TopBar({ onViolet, style, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top + space.gap }, style]}>
      {useIsFocused() ? <StatusBar style={onViolet ? "light" : "dark"} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gap,
  },
});
