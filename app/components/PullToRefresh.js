import { useState } from "react";
import { RefreshControl } from "react-native";
import { colors } from "../theme";

/** A scroll view's `refreshControl`. It spins only for a pull, not for refreshes in the background. */
export default function PullToRefresh({ onRefresh, ...fromScrollView }) {
  const [isPulled, setPulled] = useState(false);
  function pull() {
    setPulled(true);
    onRefresh().finally(() => setPulled(false));
  }
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={pull}
      colors={[colors.primary]}
      tintColor={colors.primary}
      {...fromScrollView}
    />
  );
}
