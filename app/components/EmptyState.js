import { StyleSheet, View } from "react-native";
import { space } from "../theme";
import IconTile from "./IconTile";
import Txt from "./Txt";

/** Why there is nothing to show and what to do next. Children are its buttons. */
export default function EmptyState({ icon, tint, title, message, children }) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tint={tint} size={84} isRound />
      <Txt kind="title" center>
        {title}
      </Txt>
      {message ? (
        <Txt tone="muted" center>
          {message}
        </Txt>
      ) : null}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.medium,
    paddingVertical: 28,
  },
  buttons: { alignSelf: "stretch", gap: space.medium, marginTop: space.medium },
});
