import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

/** A `Rail`'s fill that glides to each new place, or jumps there under reduced motion. */
export default function GlidingFill({ offset, style }) {
  const placed = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(offset) }] }),
    [offset],
  );
  return <Animated.View style={[style, placed]} />;
}
