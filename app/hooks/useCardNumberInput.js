import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { describeEdit, onCompositionEnd, placeCaret } from "../device/textEditing";
import { CARD_DIGITS, digitsIn, regroup } from "../utils/cardNumber";
import { inFours } from "../utils/numbers";

/**
 * The props of a text input that shows `digits` in fours. Text that an IME is still composing is
 * left as it is. `onFilled` is called when the last digit is added at the end.
 */
export function useCardNumberInput({ ref: input, digits, onDigits, onFilled }) {
  const pendingEdit = useRef(null);
  const [shown, setShown] = useState({ text: "" });
  const value = digitsIn(shown.text) === digits ? shown.text : inFours(digits);

  function accept(edit) {
    const next = edit.isComposing ? { text: edit.text } : regroup(edit);
    const typed = digitsIn(next.text);
    const wasAtEnd = edit.caret === undefined || edit.caret === edit.text.length;
    // A phone leaves a caret at the end by itself, and moving it there would race fast typing.
    setShown({ text: next.text, caret: wasAtEnd ? undefined : next.caret });
    onDigits(typed);
    const isFilled = typed.length === CARD_DIGITS && digits.length <= CARD_DIGITS;
    if (isFilled && wasAtEnd && !edit.isComposing) onFilled();
  }

  useLayoutEffect(() => {
    if (shown.caret !== undefined) placeCaret(input.current, shown.caret);
  }, [input, shown]);

  const acceptComposed = useEffectEvent(accept);
  useEffect(() => onCompositionEnd(input.current, (edit) => acceptComposed(edit)), [input]);

  return {
    ref: input,
    value,
    // Only this event carries the caret; `onChangeText` follows it at once.
    onChange: (event) => (pendingEdit.current = describeEdit(event, value)),
    onChangeText(text) {
      accept({ ...pendingEdit.current, text });
      pendingEdit.current = null;
    },
    onBlur: () => setShown(({ text }) => ({ text: inFours(digitsIn(text)) })),
  };
}
