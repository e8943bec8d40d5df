import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "../../components/Icon";
import Touch from "../../components/Touch";
import Txt from "../../components/Txt";
import { BarcodeCamera } from "../../device/camera";
import words from "../../strings/registration";
import { colors, radii, space } from "../../theme";

/** The camera behind a wide window with corner brackets, and a torch. */
export default function ScannerPanel({ isRunning, ...camera }) {
  return <View style={styles.panel}>{isRunning ? <Viewfinder {...camera} /> : null}</View>;
}

function Viewfinder(camera) {
  const [isLit, setLit] = useState(false);
  return (
    <>
      <BarcodeCamera style={StyleSheet.absoluteFill} isLit={isLit} {...camera} />
      <View style={styles.window}>
        <View style={[styles.bracket, styles.top, styles.left]} />
        <View style={[styles.bracket, styles.top, styles.right]} />
        <View style={[styles.bracket, styles.bottom, styles.left]} />
        <View style={[styles.bracket, styles.bottom, styles.right]} />
      </View>
      <Touch
        role="switch"
        label={words.torch}
        aria-checked={isLit}
        onPress={() => setLit(!isLit)}
        style={[styles.torch, isLit && styles.lit]}
      >
        <Icon name={isLit ? "flashlight" : "flashlight-outline"} color={colors.onViolet} />
        <Txt kind="strong" tone="onViolet">
          {words.torch}
        </Txt>
      </Touch>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    aspectRatio: 1,
    maxHeight: 420,
    width: "100%",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.group,
    backgroundColor: colors.text,
  },
  // The shadow dims everything but the window.
  window: { width: "86%", height: "40%", boxShadow: `0 0 0 600px ${colors.scrim}` },
  bracket: { position: "absolute", width: 28, height: 28, borderColor: colors.primary },
  top: { top: -4, borderTopWidth: 4 },
  bottom: { bottom: -4, borderBottomWidth: 4 },
  left: { left: -4, borderLeftWidth: 4 },
  right: { right: -4, borderRightWidth: 4 },
  torch: {
    position: "absolute",
    bottom: space.gutter,
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    paddingHorizontal: space.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  lit: { backgroundColor: colors.primary },
});
