import { useState } from "react";
import words from "../../strings/account";
import { toHalfWidth } from "../../utils/numbers";

/** The props of an address `Field`, and `check()`, which gives the address or shows why not. */
export function useEmailField() {
  const [value, setValue] = useState("");
  const [error, setError] = useState();

  function check() {
    const address = toHalfWidth(value).trim();
    const isPlausible = /^[!-?A-~]+@[a-z\d-]+(\.[a-z\d-]+)+$/i.test(address);
    setError(isPlausible ? undefined : words.emailInvalid);
    return isPlausible ? address : null;
  }

  const props = {
    label: words.email,
    value,
    error,
    onChangeText(text) {
      setValue(text);
      setError(undefined);
    },
    inputMode: "email",
    autoComplete: "email",
    autoCapitalize: "none",
    autoCorrect: false,
  };
  return { props, check };
}
