import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { guardScreen } from "../../device/screenCapture";
import { navigationRef } from "../../navigation/AppNavigator";
import { OPENING, viewOf } from "./flow/machine";
import { startVisit } from "./flow/visit";

const showReceipt = () =>
  navigationRef.isReady() && navigationRef.navigate("Code", { mode: "pay" });

/** The pay code's state with its `view` and `send(type)`. It runs while wanted and in focus. */
export function usePayCode(isWanted) {
  const [state, setState] = useState(OPENING);
  const visit = useRef(null);
  const send = useCallback((type) => visit.current?.send(type), []);

  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return;
      visit.current = startVisit({ onState: setState, onLateReceipt: showReceipt });
      return () => {
        visit.current.close();
        setState(OPENING);
      };
    }, [isWanted]),
  );

  // From the prompt on, so that the guard is up before the first code. A receipt may be captured.
  const view = viewOf(state);
  const isGuarded = state.isRestored && view !== "receipt";
  useEffect(() => (isGuarded ? guardScreen(() => send("captured")) : undefined), [isGuarded, send]);

  return { ...state, view, send };
}
