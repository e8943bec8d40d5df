import { useWindowDimensions } from "react-native";

/** Whether the phone is so short that a screen must tighten up to keep its main part in view. */
export const useIsShort = () => useWindowDimensions().height < 640;
