import { useState } from "react";
import Field from "../../components/Field";
import Icon from "../../components/Icon";
import { useCardNumberInput } from "../../hooks/useCardNumberInput";
import words from "../../strings/registration";
import { colors } from "../../theme";
import { CARD_DIGITS } from "../../utils/cardNumber";

/** Too many digits are explained at once; too few when the field is left or the form `wasChecked`. */
export default function NumberField({ wasChecked, ...entry }) {
  const input = useCardNumberInput(entry);
  const [wasLeft, setLeft] = useState(false);
  const count = entry.digits.length;

  let error;
  if (count > CARD_DIGITS) error = words.tooMany(count);
  else if (count === 0) error = wasChecked && words.numberMissing;
  else if (count < CARD_DIGITS) error = (wasChecked || wasLeft) && words.tooFew(count);

  return (
    <Field
      {...input}
      label={words.number}
      error={error}
      inputMode="numeric"
      autoComplete="off"
      autoCorrect={false}
      onFocus={() => setLeft(false)}
      onBlur={() => {
        input.onBlur();
        setLeft(true);
      }}
      trailing={count === CARD_DIGITS ? <Icon name="checkmark-circle" color={colors.good} /> : null}
    />
  );
}
