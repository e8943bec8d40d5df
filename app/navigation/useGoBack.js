import { useNavigation } from "@react-navigation/native";

/** What a screen's back button does, or null on a tab. With nothing underneath it leads Home. */
export function useGoBack() {
  const navigation = useNavigation();
  if (navigation.getState().type === "tab") return null;
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace("Tabs"));
}
