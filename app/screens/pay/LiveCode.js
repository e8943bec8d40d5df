import { useEffect } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import Banner from "../../components/Banner";
import Barcode from "../../components/Barcode";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import PageBody from "../../components/PageBody";
import QrCode from "../../components/QrCode";
import Txt from "../../components/Txt";
import { useIsShort } from "../../components/useIsShort";
import { feelRefusal } from "../../device/haptics";
import { useMask } from "../../hooks/useMask";
import common from "../../strings/common";
import words from "../../strings/pay";
import { colors, space } from "../../theme";
import { inFours, spokenInFours, yen } from "../../utils/numbers";
import Countdown from "./Countdown";

const ROOMY = { bars: 100, qr: 232, gap: space.gutter, top: 32 };
const MIDDLING = { bars: 84, qr: 176, gap: space.gap, top: space.gutter };
const SNUG = { bars: 64, qr: 146, gap: space.tight, top: space.gap };

function useSizes() {
  const { height } = useWindowDimensions();
  if (useIsShort()) return SNUG;
  if (height < 720) return MIDDLING;
  return height < 800 ? { ...MIDDLING, qr: ROOMY.qr } : ROOMY;
}

/** The code, or the room that it is about to take. The warning is outside the part that scrolls. */
export default function LiveCode({ pay: { view, code, notice, now } }) {
  const sizes = useSizes();
  const decline = notice?.decline;
  useEffect(() => {
    if (decline) feelRefusal();
  }, [decline]);

  return (
    <PageBody style={{ gap: sizes.gap, paddingTop: sizes.top }} footer={<Warnings />}>
      {view === "code" ? <Symbols code={code} sizes={sizes} /> : <Gap view={view} sizes={sizes} />}
      {decline ? <Banner message={declineWords(decline)} /> : null}
      {code ? <Countdown msLeft={code.endsAt - now} lifeMs={code.expires_in_ms} /> : null}
      {code ? <Balance amount={code.balance_yen} isSnug={sizes === SNUG} /> : null}
      <Banner tint="warning" message={notice?.wasCaptured && words.captured} />
    </PageBody>
  );
}

function declineWords({ amount_yen, balance_after_yen }) {
  const asked = Math.abs(amount_yen);
  return words.declined({ asked: yen(asked), short: yen(asked - balance_after_yen) });
}

function Symbols({ code, sizes }) {
  return (
    <View style={styles.symbols}>
      <Barcode barcode={code.barcode} label={words.barcode} height={sizes.bars} />
      <Txt
        kind="strong"
        center
        maxFontSizeMultiplier={1.15}
        accessibilityLabel={words.digits(spokenInFours(code.code))}
      >
        {inFours(code.code)}
      </Txt>
      <QrCode qr={code.qr} label={words.qr} maxSide={sizes.qr} />
    </View>
  );
}

function Gap({ view, sizes }) {
  return (
    <View style={[styles.gap, { minHeight: sizes.bars + sizes.qr + 33 }]}>
      {view === "covered" ? (
        <Icon name="eye-off-outline" size={36} />
      ) : (
        <ActivityIndicator size="large" color={colors.primary} />
      )}
      <Txt tone="muted">{view === "covered" ? words.covered : words.preparing}</Txt>
    </View>
  );
}

function Balance({ amount, isSnug }) {
  const mask = useMask();
  return (
    <Card accessible style={[styles.balance, isSnug && styles.snug]}>
      <Txt kind="caption" tone="muted">
        {common.balance}
      </Txt>
      <Txt kind="figure">{mask(yen(amount))}</Txt>
    </Card>
  );
}

const Warnings = () => (
  <View>
    {[words.notEverywhere, words.noScreenshots].map((warning) => (
      <Txt key={warning} kind="caption" tone="muted" center maxFontSizeMultiplier={1.3}>
        {warning}
      </Txt>
    ))}
  </View>
);

const styles = StyleSheet.create({
  symbols: { gap: space.tight },
  gap: { alignItems: "center", justifyContent: "center", gap: space.gap },
  balance: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    backgroundColor: colors.page,
  },
  snug: { paddingVertical: space.small },
});
