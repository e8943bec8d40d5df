export const describeEdit = ({ target, nativeEvent }) => ({
  caret: target.selectionEnd,
  isForward: nativeEvent.inputType === "deleteContentForward",
  isComposing: nativeEvent.isComposing,
});

export function onCompositionEnd(input, listener) {
  const report = () => listener({ text: input.value, caret: input.selectionEnd });
  input.addEventListener("compositionend", report);
  return () => input.removeEventListener("compositionend", report);
}

export const placeCaret = (input, caret) => input.setSelectionRange(caret, caret);
