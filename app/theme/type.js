import Ionicons from "@expo/vector-icons/Ionicons";
import { Platform } from "react-native";

// Deep paths, because the packages' roots would bundle every weight.
export const fontFiles = {
  // With the rest, so that icons are in the first frame and need no second render.
  ...Ionicons.font,
  Poppins400: require("@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf"),
  Poppins600: require("@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf"),
  Poppins700: require("@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf"),
  LeagueSpartan700: require("@expo-google-fonts/league-spartan/700Bold/LeagueSpartan_700Bold.ttf"),
};

// A browser needs the weight spelt out for its Japanese fallback; on Android that loses the font.
const face = (family, weight, fontSize, lineHeight) => ({
  fontSize,
  lineHeight,
  ...Platform.select({
    web: { fontFamily: `${family}${weight}, system-ui, sans-serif`, fontWeight: `${weight}` },
    default: { fontFamily: `${family}${weight}` },
  }),
});

export const typeStyles = {
  greeting: face("LeagueSpartan", 700, 34, 42),
  title: face("LeagueSpartan", 700, 22, 28),
  heading: face("LeagueSpartan", 700, 18, 24),
  amount: face("Poppins", 700, 34, 46),
  figure: face("Poppins", 700, 22, 30),
  button: face("Poppins", 700, 16, 22),
  input: face("Poppins", 400, 16, 24),
  strong: face("Poppins", 600, 14, 21),
  body: face("Poppins", 400, 14, 21),
  note: face("Poppins", 400, 13, 19),
  label: face("Poppins", 600, 12, 17),
  caption: face("Poppins", 400, 12, 17),
  tab: face("Poppins", 600, 11, 16),
  overline: { ...face("Poppins", 700, 11, 16), letterSpacing: 1.5, textTransform: "uppercase" },
};
