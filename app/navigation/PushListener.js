import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { listenForPushes } from "../hooks/push";

// Long enough for the first screen to be drawn before the notifications module loads.
const START_AFTER_MS = 200;

export default function PushListener() {
  const navigation = useNavigation();
  useEffect(() => {
    let stop;
    const timer = setTimeout(() => (stop = listenForPushes(navigation)), START_AFTER_MS);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [navigation]);
  return null;
}
