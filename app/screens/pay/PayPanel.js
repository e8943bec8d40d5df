import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { OwnerPrompt } from "../../device/lock";
import { useIsOnScreen } from "../../hooks/useIsOnScreen";
import { useStayAwake } from "../../hooks/useTillDisplay";
import { colors } from "../../theme";
import LiveCode from "./LiveCode";
import LockAdvice from "./LockAdvice";
import NoCode from "./NoCode";
import Receipt from "./Receipt";

const AWAKE_MS = 10 * 60_000;

const VIEWS = {
  locked: LockAdvice,
  waiting: LiveCode,
  covered: LiveCode,
  code: LiveCode,
  receipt: Receipt,
  unreachable: NoCode,
  replaced: NoCode,
  frozen: NoCode,
};

/** Draws the result of `usePayCode`. */
export default function PayPanel({ pay, onShowMemberCard }) {
  const noteTouch = useAwakeUntilIdle();
  const Shown = VIEWS[pay.view];
  return (
    <View onTouchStart={noteTouch} style={[styles.panel, Shown === LiveCode && styles.paper]}>
      <Shown pay={pay} onShowMemberCard={onShowMemberCard} />
      <OwnerPrompt />
    </View>
  );
}

/** A phone forgotten on this screen would otherwise show one good code after another. */
function useAwakeUntilIdle() {
  const isOnScreen = useIsOnScreen();
  const [touches, setTouches] = useState(0);
  const [isIdle, setIdle] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIdle(true), AWAKE_MS);
    return () => {
      clearTimeout(timer);
      setIdle(false);
    };
  }, [touches, isOnScreen]);
  useStayAwake(!isIdle);
  return () => setTouches((count) => count + 1);
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.page },
  paper: { backgroundColor: colors.symbolPaper },
});
