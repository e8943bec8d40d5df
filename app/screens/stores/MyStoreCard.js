import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import RoundButton from "../../components/RoundButton";
import Row from "../../components/Row";
import words from "../../strings/stores";
import { colors, shadows, space } from "../../theme";

/** A saved store. It follows a drag on its grip while `isLifted`, and otherwise makes way by `shift`. */
export default function MyStoreCard({
  store,
  canRise,
  canSink,
  isLifted,
  shift,
  onHeight,
  onDrag,
  onDrop,
  onStep,
  onRemove,
}) {
  const navigation = useNavigation();
  const pulled = useSharedValue(0);
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateY: isLifted ? pulled.get() : shift }],
  }));
  const canMove = canRise || canSink;

  const pan = Gesture.Pan()
    .enabled(canMove)
    .runOnJS(true)
    // Starts before the list would begin to scroll.
    .minDistance(2)
    .onUpdate(({ translationY }) => {
      pulled.set(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, isReleased) => onDrop(isReleased ? translationY : 0));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[placed, isLifted && styles.above]}
    >
      <Card style={[styles.card, isLifted && styles.lifted]}>
        <Row
          title={store.name}
          caption={store.address}
          onPress={() => navigation.navigate("Store", { id: store.id })}
        />
        <View style={styles.tools}>
          <GestureDetector gesture={pan}>
            {/* Screen readers reorder with the buttons. */}
            <View aria-hidden collapsable={false} testID={`grip ${store.id}`} style={styles.grip}>
              <Icon
                name="reorder-three-outline"
                size={28}
                color={canMove ? colors.primary : colors.fieldEdge}
              />
            </View>
          </GestureDetector>
          <RoundButton
            icon="arrow-up"
            label={words.moveUp(store.name)}
            disabled={!canRise}
            onPress={() => onStep(-1)}
          />
          <RoundButton
            icon="arrow-down"
            label={words.moveDown(store.name)}
            disabled={!canSink}
            onPress={() => onStep(1)}
          />
          <RoundButton
            icon="trash-outline"
            label={words.removeNamed(store.name)}
            onPress={onRemove}
          />
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  above: { zIndex: 1 },
  card: { gap: 0, paddingTop: 0, paddingBottom: space.gap },
  lifted: { borderColor: colors.primary, ...shadows.high },
  tools: { flexDirection: "row", gap: space.small },
  grip: { width: 64, marginRight: "auto", justifyContent: "center" },
});
