import { Linking } from "react-native";

/** Opens this app's page in the phone's settings. */
export const openSystemSettings = () => Linking.openSettings().catch(() => {});
