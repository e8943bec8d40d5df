import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { moveBy, WHOLE, zoomAt } from "./zoom";

const QUICKLY = { duration: 200 };
const TURN_AFTER = 60;
const DOUBLE_TAP_ZOOM = 3;

/**
 * Which page shows, and how. A drag turns the page, or moves it once a pinch or a double tap has
 * zoomed in. `view` is the zoom, and `position` is in pages; both live on the UI thread.
 */
export function usePaging(count, frame, aspects) {
  const [index, setIndex] = useState(0);
  const [scale, setScale] = useState(1);
  const view = useSharedValue(WHOLE);
  const position = useSharedValue(0);
  const aspect = aspects[index] ?? frame.width / frame.height;

  function turnTo(wanted) {
    const next = Math.min(Math.max(wanted, 0), count - 1);
    position.set(withTiming(next, QUICKLY));
    if (next === index) return;
    view.set(WHOLE);
    setScale(1);
    setIndex(next);
  }

  function zoomTo(wanted, point = { x: 0, y: 0 }) {
    const next = zoomAt(view.get(), wanted, point, frame, aspect);
    view.set(withTiming(next, QUICKLY));
    setScale(next.scale);
  }

  const fromCentre = (x, y) => {
    "worklet";
    return { x: x - frame.width / 2, y: y - frame.height / 2 };
  };

  const pinch = Gesture.Pinch()
    .withTestId("pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      const now = view.get();
      view.set(zoomAt(now, now.scale * scaleChange, fromCentre(focalX, focalY), frame, aspect));
    })
    .onEnd(() => scheduleOnRN(setScale, view.get().scale));

  const drag = Gesture.Pan()
    .withTestId("drag")
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (view.get().scale > 1) view.set(moveBy(view.get(), changeX, changeY, frame, aspect));
      else if (numberOfPointers === 1) position.set(position.get() - changeX / frame.width);
    })
    .onEnd(() => {
      const pulled = (position.get() - index) * frame.width;
      scheduleOnRN(turnTo, Math.abs(pulled) > TURN_AFTER ? index + Math.sign(pulled) : index);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .runOnJS(true)
    .onStart(({ x, y }) => zoomTo(scale > 1 ? 1 : DOUBLE_TAP_ZOOM, fromCentre(x, y)));

  const gesture = Gesture.Simultaneous(pinch, drag, doubleTap);
  return { index, scale, view, position, gesture, turnTo, zoomTo };
}
