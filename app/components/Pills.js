import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, space } from "../theme";
import Touch from "./Touch";
import Txt from "./Txt";

/** Tabs or a filter: one of `options`, each `{value, label}`, on one line that scrolls edge to edge. */
export default function Pills({ label, options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      <View role="tablist" accessibilityLabel={label} style={styles.pills}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touch
              key={String(option.value)}
              role="tab"
              label={option.label}
              aria-selected={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.pill, isChosen && styles.chosen]}
            >
              <Txt kind="label" tone={isChosen ? "onViolet" : "text"}>
                {option.label}
              </Txt>
            </Touch>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, marginHorizontal: -space.gutter },
  pills: { flexDirection: "row", gap: space.small, paddingHorizontal: space.gutter },
  pill: {
    justifyContent: "center",
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
});
