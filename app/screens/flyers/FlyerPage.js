import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Picture from "../../components/Picture";
import common from "../../strings/common";
import words from "../../strings/flyers";
import { colors, space } from "../../theme";
import { WHOLE } from "./zoom";

/** One page, placed beside its neighbours and zoomed while it is the one that shows. */
export default function FlyerPage({ url, label, index, width, paging, onAspect }) {
  const [status, setStatus] = useState("loading");
  const { view, position } = paging;
  const isShown = index === paging.index;

  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = isShown ? view.get() : WHOLE;
    const translateX = (index - position.get()) * width + x;
    return { transform: [{ translateX }, { translateY: y }, { scale }] };
  });

  function onLoad({ source }) {
    setStatus("loaded");
    onAspect(source.width / source.height);
  }

  return (
    <Animated.View aria-hidden={!isShown} style={[styles.page, isShown && styles.onTop, placed]}>
      {status === "loading" ? (
        <ActivityIndicator accessibilityLabel={common.loading} color={colors.primary} />
      ) : null}
      {status === "failed" ? (
        <EmptyState icon="cloud-offline-outline" title={words.pageFailed}>
          <Button label={common.tryAgain} onPress={() => setStatus("loading")} />
        </EmptyState>
      ) : (
        <View style={styles.sheet}>
          <Picture
            url={url}
            label={label}
            contentFit="contain"
            // Otherwise it is decoded at the frame's size, and zooming shows a blur.
            allowDownscaling={false}
            onLoad={onLoad}
            onError={() => setStatus("failed")}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    paddingHorizontal: space.gutter,
  },
  onTop: { zIndex: 1 },
  // A browser would otherwise start to drag the picture as a file.
  sheet: { position: "absolute", inset: 0, pointerEvents: "none" },
});
