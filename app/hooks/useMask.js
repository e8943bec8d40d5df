import { usePreference } from "./usePreference";

/** Gives a function that turns a balance's text to dots while the shopper has hidden amounts. */
export function useMask() {
  const [isHidden] = usePreference("isAmountHidden");
  return (text) => (isHidden ? "••••" : text);
}
