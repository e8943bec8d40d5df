import { StyleSheet, View } from "react-native";
import Icon from "../../components/Icon";
import Txt from "../../components/Txt";
import { useIsShort } from "../../components/useIsShort";
import Violet from "../../components/Violet";
import common from "../../strings/common";
import words from "../../strings/registration";
import { colors, radii, space } from "../../theme";
import { CARD_DIGITS } from "../../utils/cardNumber";

const PLACES = Array.from({ length: CARD_DIGITS }, (_, place) => place);

/** The plastic card, filling in as its number is typed. Each digit has a place, so none shifts. */
export default function CardPicture({ number }) {
  // On a short phone the whole card would push the PIN out of view.
  const isShort = useIsShort();
  return (
    <Violet style={[styles.card, isShort && styles.strip]}>
      <View aria-hidden style={[styles.top, isShort && styles.gone]}>
        <Txt kind="strong" tone="onViolet" style={styles.name}>
          {common.plasticCard}
        </Txt>
        <Icon name="card-outline" size={24} color={colors.onViolet} />
      </View>
      <View>
        <View aria-hidden testID="card picture" style={styles.number}>
          {PLACES.map((place) => (
            <Txt
              key={place}
              kind="figure"
              tone={place < number.length ? "onViolet" : "onVioletSoft"}
              center
              allowFontScaling={false}
              style={[styles.digit, place > 0 && place % 4 === 0 && styles.groupStart]}
            >
              {number[place] ?? "·"}
            </Txt>
          ))}
        </View>
        <Txt kind="caption" tone="onVioletSoft">
          {words.whereToLook}
        </Txt>
      </View>
    </Violet>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 164,
    justifyContent: "space-between",
    gap: space.gap,
    padding: 20,
    borderRadius: radii.card,
  },
  strip: { minHeight: 0, paddingVertical: space.gap },
  gone: { display: "none" },
  top: { flexDirection: "row", alignItems: "center" },
  name: { flex: 1, textTransform: "uppercase" },
  number: { flexDirection: "row", maxWidth: 270, marginBottom: 2 },
  digit: { flex: 1, fontSize: 20 },
  groupStart: { marginLeft: space.small },
});
