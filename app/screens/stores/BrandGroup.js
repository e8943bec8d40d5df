import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { putMyStoreOrder } from "../../api/stores";
import RefusalSheet from "../../components/RefusalSheet";
import Txt from "../../components/Txt";
import { useWrite } from "../../hooks/useWrite";
import words from "../../strings/stores";
import { space } from "../../theme";
import MyStoreCard from "./MyStoreCard";

const GAP = space.small;

/** The place where a card dragged by `distance` lands: past each neighbour that it half covers. */
function landingPlace(pitches, from, distance) {
  const step = Math.sign(distance);
  let to = from;
  let left = Math.abs(distance);
  while (left > pitches[to + step] / 2) {
    to += step;
    left -= pitches[to];
  }
  return to;
}

/** One brand's saved stores. A new order shows at once, and is taken back if it cannot be saved. */
export default function BrandGroup({ brand, refresh, onRemove }) {
  const [wanted, setWanted] = useState(null);
  const [drag, setDrag] = useState(null);
  const heights = useRef({});

  const reorder = useWrite(async (ordered) => {
    setWanted(ordered);
    await putMyStoreOrder(
      brand.id,
      ordered.map(({ id }) => id),
    );
    await refresh();
  });
  const stores = reorder.isBusy ? wanted : brand.stores;

  function move(from, to) {
    if (to === from) return;
    const others = stores.filter((store, index) => index !== from);
    reorder.run([...others.slice(0, to), stores[from], ...others.slice(to)]);
  }

  function dragOf(from, distance) {
    const pitches = stores.map(({ id }) => heights.current[id] + GAP);
    return { from, to: landingPlace(pitches, from, distance), pitch: pitches[from] };
  }

  function shiftAt(index) {
    if (drag?.from < index && index <= drag.to) return -drag.pitch;
    return drag?.to <= index && index < drag.from ? drag.pitch : 0;
  }

  return (
    <View style={styles.group}>
      <Txt kind="heading">{brand.name}</Txt>
      {stores.map((store, index) => (
        <MyStoreCard
          key={store.id}
          store={store}
          canRise={!reorder.isBusy && index > 0}
          canSink={!reorder.isBusy && index < stores.length - 1}
          isLifted={drag?.from === index}
          shift={shiftAt(index)}
          onHeight={(height) => (heights.current[store.id] = height)}
          onDrag={(distance) => {
            const next = dragOf(index, distance);
            if (next.to !== drag?.to) setDrag(next);
          }}
          onDrop={(distance) => {
            setDrag(null);
            move(index, dragOf(index, distance).to);
          }}
          onStep={(step) => move(index, index + step)}
          onRemove={() => onRemove(store)}
        />
      ))}
      <RefusalSheet
        title={words.notChangedTitle}
        error={reorder.error}
        onClose={reorder.clearError}
      />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: GAP, paddingBottom: space.small } });
