import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import Txt from "../../components/Txt";
import words from "../../strings/registration";
import { colors, radii, space, typeStyles } from "../../theme";
import { digitsIn, PIN_DIGITS } from "../../utils/cardNumber";

const PLACES = Array.from({ length: PIN_DIGITS }, (_, place) => place);

/** A box for each digit, under one unseen field that takes the taps, typing and pastes. */
export default function PinBoxes({ ref, pin, wasChecked, onPin, onFocus, onSubmit }) {
  const [isFocused, setFocused] = useState(false);
  const [wasTooLong, setTooLong] = useState(false);
  const isWrong = pin.length < PIN_DIGITS && (wasChecked || wasTooLong);

  // A paste that is too long is turned away whole: its first digits would cost an attempt.
  function change(text) {
    const digits = digitsIn(text);
    setTooLong(digits.length > PIN_DIGITS);
    if (digits.length <= PIN_DIGITS) onPin(digits);
  }

  return (
    <View style={styles.field}>
      <Txt kind="strong" aria-hidden>
        {words.pin}
      </Txt>
      <View>
        <View aria-hidden style={styles.boxes}>
          {PLACES.map((place) => (
            <View
              key={place}
              style={[
                styles.box,
                isWrong && styles.wrong,
                place < pin.length && styles.filled,
                isFocused && place === Math.min(pin.length, PIN_DIGITS - 1) && styles.current,
              ]}
            >
              {place < pin.length ? <View style={styles.dot} /> : null}
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          accessibilityLabel={words.pin}
          value={pin}
          onChangeText={change}
          secureTextEntry
          caretHidden
          inputMode="numeric"
          autoComplete="off"
          importantForAutofill="no"
          onFocus={() => {
            setFocused(true);
            onFocus();
          }}
          onBlur={() => setFocused(false)}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
      </View>
      {isWrong ? (
        <Txt kind="note" tone="bad" role="alert">
          {words.pinLength}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  boxes: { flexDirection: "row", gap: space.small },
  box: {
    flex: 1,
    height: 58,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.2,
    borderRadius: radii.tile,
    borderColor: colors.fieldEdge,
  },
  wrong: { borderColor: colors.bad },
  filled: { borderColor: colors.primary, backgroundColor: colors.lilac },
  current: { borderWidth: 2, borderColor: colors.primary },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.primary },
  // iOS gives no taps to a view that is wholly transparent.
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    fontSize: typeStyles.input.fontSize,
    color: colors.card,
    opacity: 0.02,
  },
});
