import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, radii, space, typeStyles } from "../theme";
import Txt from "./Txt";

/** A text input with its label above and its error or hint below. `trailing` sits inside it. */
export default function Field({ label, error, hint, trailing, onFocus, onBlur, ...input }) {
  const [isFocused, setFocused] = useState(false);
  const edge = isFocused ? colors.primary : colors.fieldEdge;
  return (
    <View style={styles.field}>
      <Txt kind="strong" aria-hidden>
        {label}
      </Txt>
      <View style={[styles.box, { borderColor: error ? colors.bad : edge }]}>
        <TextInput
          accessibilityLabel={label}
          placeholderTextColor={colors.muted}
          style={[styles.input, input.multiline && styles.tall]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {error || hint ? (
        <Txt kind="note" tone={error ? "bad" : "muted"} role={error ? "alert" : undefined}>
          {error || hint}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.gap,
    borderWidth: 1.2,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  input: {
    ...typeStyles.input,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingLeft: 16,
    color: colors.text,
  },
  tall: { minHeight: 110, paddingVertical: space.gap, verticalAlign: "top" },
});
