import { StyleSheet, View } from "react-native";
import { radii, space, tints } from "../theme";
import Txt from "./Txt";

/** A small tinted pill of text, such as a discount or a status. */
export default function Tag({ label, tint = "amber" }) {
  const { ink, fill } = tints[tint];
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      <Txt kind="label" style={{ color: ink }}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: space.medium,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
