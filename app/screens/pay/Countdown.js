import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Rail from "../../components/Rail";
import Txt from "../../components/Txt";
import words from "../../strings/pay";
import { space } from "../../theme";
import { loadGlidingFill } from "./loadGlidingFill";

// Loading Reanimated holds the app for a moment, so it waits until the code is up and being read.
const LOAD_AFTER_MS = 3000;

/** Undefined until it has loaded, and for good if it cannot: the rail then moves in steps. */
function useGlidingFill() {
  const [Fill, setFill] = useState();
  useEffect(() => {
    const load = () =>
      loadGlidingFill().then(
        (loaded) => setFill(() => loaded),
        () => {},
      );
    const timer = setTimeout(load, LOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return Fill;
}

/** The time left comes from the pay code's own clock; the animation only follows it. */
export default function Countdown({ msLeft, lifeMs }) {
  const Fill = useGlidingFill();
  const seconds = Math.ceil(msLeft / 1000);
  const [minutes, rest] = [Math.floor(seconds / 60), seconds % 60];
  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={words.spokenCountdown(minutes, rest)}
      style={styles.countdown}
    >
      <Rail share={msLeft / lifeMs} Fill={Fill} />
      <View style={styles.line}>
        <Txt kind="caption" tone="muted">
          {words.newCodeIn}
        </Txt>
        <Txt kind="strong">{`${minutes}:${String(rest).padStart(2, "0")}`}</Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: space.tight, paddingHorizontal: 16 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
