import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import words from "../strings/common";
import { colors, radii, space } from "../theme";
import Banner from "./Banner";
import Button from "./Button";
import IconTile from "./IconTile";
import Txt from "./Txt";

/**
 * Every confirmation and refusal; render it to show it. With `confirm`, the props of a `Button`,
 * it asks a question and shows `error` if the answer fails. Without, it only tells.
 */
export default function Sheet({ icon, tint, title, message, error, confirm, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  const close = () => confirm?.isBusy || onClose();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <View style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={styles.outside} />
        <ScrollView
          bounces={false}
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
        >
          <View style={styles.grip} />
          <View style={styles.centred}>
            <IconTile icon={icon} tint={tint} size={56} />
            <Txt kind="title" center>
              {title}
            </Txt>
            <Txt tone="muted" center>
              {message}
            </Txt>
          </View>
          {children}
          <Banner message={error?.message} />
          {confirm ? <Button {...confirm} /> : null}
          <Button
            look={confirm ? "outline" : "solid"}
            label={confirm ? words.cancel : words.ok}
            onPress={close}
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", backgroundColor: colors.scrim },
  outside: { flexGrow: 1, alignSelf: "stretch", minHeight: 60 },
  sheet: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 440,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.medium, paddingHorizontal: space.gutter, paddingTop: space.medium },
  grip: {
    alignSelf: "center",
    width: 44,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.disabled,
  },
  centred: { alignItems: "center", gap: space.small, paddingVertical: space.small },
});
