/** Where a change left the caret, as `{caret, isForward, isComposing}`. */
export function describeEdit({ nativeEvent: { text, selection } }, textBefore) {
  // The phone does not report composition. A number pad has none, and a keyboard that composes
  // adds full-width characters one at a time, which a paste does not.
  const isComposing = /[^ -~]/.test(text) && text.length <= textBefore.length + 1;
  return { caret: selection.end, isComposing };
}

/** With no word of a composition's end, the text is tidied when its field is left. */
export function onCompositionEnd() {}

export const placeCaret = (input, caret) => input.setSelection(caret, caret);
