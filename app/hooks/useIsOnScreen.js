import { useIsFocused } from "@react-navigation/native";
import { presence } from "../device/presence";
import { useStore } from "./useStore";

/** Whether this screen is the one showing and the app is in front. */
export function useIsOnScreen() {
  const isFocused = useIsFocused();
  return useStore(presence) === "active" && isFocused;
}
