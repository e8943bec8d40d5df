import { StyleSheet } from "react-native";
import Button from "../components/Button";
import Card from "../components/Card";
import Txt from "../components/Txt";
import { useStore } from "../hooks/useStore";
import common from "../strings/common";
import { inLanguage } from "../strings/inLanguage";
import { shadows, space } from "../theme";
import { createStore } from "../utils/createStore";

// These texts live here, not in strings/, so that no part of the stand-in reaches a phone.
const words = inLanguage({
  en: { standIn: "In this preview, this stands in for your phone's lock.", approve: "Approve" },
  ja: {
    standIn: "プレビューでは、端末のロック解除の代わりにこの画面を使います。",
    approve: "承認",
  },
});

const pendingAnswer = createStore(null);

/** A browser has no lock, so the preview asks with a button. */
export const askOwner = (signal) =>
  new Promise((resolve) => {
    function answer(outcome) {
      if (pendingAnswer.get() === answer) pendingAnswer.set(null);
      resolve(outcome);
    }
    signal.addEventListener("abort", () => answer("cancelled"));
    pendingAnswer.set(answer);
  });

export function OwnerPrompt() {
  const answer = useStore(pendingAnswer);
  if (!answer) return null;
  return (
    <Card isForm role="dialog" aria-label={words.standIn} style={styles.prompt}>
      <Txt kind="note" tone="muted" center>
        {words.standIn}
      </Txt>
      <Button label={words.approve} icon="finger-print" onPress={() => answer("passed")} />
      <Button look="link" label={common.cancel} onPress={() => answer("cancelled")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: {
    position: "absolute",
    left: space.small,
    right: space.small,
    bottom: space.small,
    gap: space.small,
    paddingBottom: space.small,
    ...shadows.high,
  },
});
