import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import RoundButton from "../../components/RoundButton";
import Txt from "../../components/Txt";
import words from "../../strings/flyers";
import { colors, space } from "../../theme";
import FlyerPage from "./FlyerPage";
import { usePaging } from "./usePaging";
import { MAX_SCALE } from "./zoom";

/** The pages, with a button for each gesture. Only the page in view and its neighbours load. */
export default function FlyerPages({ pages }) {
  const { bottom } = useSafeAreaInsets();
  const [frame, setFrame] = useState(useWindowDimensions());
  const [aspects, setAspects] = useState({});
  const paging = usePaging(pages.length, frame, aspects);
  const { index, scale, turnTo, zoomTo } = paging;

  // A covered screen of the preview is laid out at no size.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setFrame({ width: layout.width, height: layout.height });

  const pageAt = (url, at) =>
    Math.abs(at - index) > 1 ? null : (
      <FlyerPage
        key={at}
        url={url}
        label={words.page(at + 1, pages.length)}
        index={at}
        width={frame.width}
        paging={paging}
        onAspect={(aspect) => setAspects((known) => ({ ...known, [at]: aspect }))}
      />
    );

  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={paging.gesture}>
        <View style={styles.frame} onLayout={measure} collapsable={false}>
          {pages.map(pageAt)}
        </View>
      </GestureDetector>
      <View style={[styles.controls, { paddingBottom: bottom + space.gap }]}>
        <RoundButton
          icon="chevron-back"
          label={words.previousPage}
          disabled={index === 0}
          onPress={() => turnTo(index - 1)}
        />
        <Txt kind="strong" aria-live="polite" maxFontSizeMultiplier={1.2}>
          {`${index + 1} / ${pages.length}`}
        </Txt>
        <RoundButton
          icon="chevron-forward"
          label={words.nextPage}
          disabled={index === pages.length - 1}
          onPress={() => turnTo(index + 1)}
        />
        <View style={styles.fill} />
        <RoundButton
          icon="remove"
          label={words.zoomOut}
          disabled={scale === 1}
          onPress={() => zoomTo(scale / 2)}
        />
        <RoundButton
          icon="add"
          label={words.zoomIn}
          disabled={scale === MAX_SCALE}
          onPress={() => zoomTo(scale * 2)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: "hidden", backgroundColor: colors.lilac },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingTop: space.gap,
  },
});
