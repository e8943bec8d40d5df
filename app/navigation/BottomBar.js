import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/Icon";
import Touch from "../components/Touch";
import Txt from "../components/Txt";
import words from "../strings/common";
import { colors, shadows, space } from "../theme";

const SLOTS = [
  { name: "Home", label: words.home, icon: "home" },
  { name: "Stores", label: words.stores, icon: "storefront" },
  { name: "Code", params: { mode: "pay" }, label: words.pay, isRaised: true },
  { name: "Coupons", label: words.coupons, icon: "pricetags" },
  { name: "News", label: words.news, icon: "newspaper" },
];

function BottomBar({ current, onOpen }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(bottom, space.small) }]}>
      {SLOTS.map(({ name, params, label, icon, isRaised }) => {
        const isCurrent = name === current;
        const tone = isCurrent || isRaised ? "primary" : "muted";
        return (
          <Touch
            key={name}
            role="tab"
            label={label}
            aria-selected={isCurrent}
            onPress={() => onOpen(name, params)}
            style={styles.slot}
          >
            {isRaised ? (
              <View style={styles.raised}>
                <Icon name="qr-code" size={26} color={colors.onViolet} />
              </View>
            ) : (
              <Icon name={isCurrent ? icon : `${icon}-outline`} size={24} color={colors[tone]} />
            )}
            <Txt kind="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

export default memo(BottomBar);

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingTop: space.small,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  slot: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: 3 },
  raised: {
    width: 56,
    height: 56,
    marginTop: -24,
    borderRadius: 28,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
    ...shadows.high,
  },
});
