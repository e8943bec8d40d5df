import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { feelSuccess } from "../device/haptics";
import { numberInBarcode } from "../utils/cardNumber";

const COMPLAINT_MS = 3000;

// Not a route parameter, which would put the number in the preview's address and history.
let scanned = null;

/** Takes the camera's reads, and calls `onDone` once, when a card has been read the same twice. */
export function useCardScan(onDone) {
  const seen = useRef(new Set());
  const isDone = useRef(false);
  const [complaints, setComplaints] = useState(0);

  useEffect(() => {
    if (!complaints) return;
    const timer = setTimeout(() => setComplaints(0), COMPLAINT_MS);
    return () => clearTimeout(timer);
  }, [complaints]);

  function onRead(text) {
    if (isDone.current) return;
    const number = numberInBarcode(text);
    // One read proves nothing either way: ITF and Codabar have no check digit, and blur misreads.
    if (!seen.current.has(number ?? text)) {
      seen.current.add(number ?? text);
    } else if (number) {
      isDone.current = true;
      scanned = number;
      feelSuccess();
      onDone();
    } else {
      setComplaints((count) => count + 1);
    }
  }

  return { onRead, isForeign: complaints > 0 };
}

/** Hands a scanned number, once, to the screen that comes into view. */
export function useScannedNumber(take) {
  const isFocused = useIsFocused();
  const hand = useEffectEvent(take);
  useEffect(() => {
    if (!isFocused || !scanned) return;
    hand(scanned);
    scanned = null;
  }, [isFocused]);
}
