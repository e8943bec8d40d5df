import { StyleSheet, View } from "react-native";
import { space } from "../theme";
import Txt from "./Txt";

/** Rows of `[label, value]`. With large text a value drops under its label. */
export default function Facts({ rows }) {
  return rows.map(([label, value]) => (
    <View key={label} accessible style={styles.fact}>
      <Txt kind="caption" tone="muted">
        {label}
      </Txt>
      <Txt kind="strong" style={styles.value}>
        {value}
      </Txt>
    </View>
  ));
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.gap,
    paddingVertical: 5,
  },
  value: { flexGrow: 1, flexShrink: 1, textAlign: "right" },
});
