import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Disc from "../../components/Disc";
import Icon from "../../components/Icon";
import PageBody from "../../components/PageBody";
import RoundButton from "../../components/RoundButton";
import TopBar from "../../components/TopBar";
import Txt from "../../components/Txt";
import Violet from "../../components/Violet";
import { useGoBack } from "../../navigation/useGoBack";
import common from "../../strings/common";
import words from "../../strings/registration";
import { colors, radii, space } from "../../theme";
import { clockTime } from "../../utils/japanTime";

/** Stands in the form's place for as long as registration is locked. */
export default function LockNotice({ lock, onHome, onAnotherCard }) {
  const goBack = useGoBack();
  const unlocksAt = words.unlocksAt(clockTime(lock.lock_until));
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${words.lockedTitle}. ${unlocksAt}`);
  }, [unlocksAt]);

  const footer = (
    <>
      <Button label={words.toHome} onPress={onHome} />
      {lock.scope === "number" ? (
        <Button look="outline" label={words.anotherCard} onPress={onAnotherCard} />
      ) : null}
    </>
  );
  return (
    <View style={styles.page}>
      <Violet kind="code" style={styles.head}>
        <Disc onViolet />
        <TopBar onViolet style={styles.bar}>
          <RoundButton onViolet icon="arrow-back" label={common.back} onPress={goBack} />
        </TopBar>
        <View style={styles.centred}>
          <View style={styles.ring}>
            <Icon name="lock-closed-outline" size={40} color={colors.onViolet} />
          </View>
          <Txt kind="title" tone="onViolet" center maxFontSizeMultiplier={1.4}>
            {words.lockedTitle}
          </Txt>
        </View>
      </Violet>
      <PageBody footer={footer} style={styles.body}>
        <Card isForm role="alert" aria-live="off">
          <Txt tone="muted" center>
            {words.lockedReason[lock.scope]}
          </Txt>
          <Txt kind="figure" center>
            {unlocksAt}
          </Txt>
          <Txt kind="strong" tone="primary" center>
            {words.minutesLeft(Math.ceil(lock.msLeft / 60_000))}
          </Txt>
        </Card>
        <Txt kind="note" tone="muted" center>
          {words.lockedMeanwhile}
        </Txt>
      </PageBody>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  head: {
    minHeight: "36%",
    borderBottomLeftRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
  },
  bar: { paddingBottom: 0 },
  centred: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingBottom: 28,
  },
  ring: {
    width: 92,
    height: 92,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 46,
    borderWidth: 2,
    borderColor: colors.onVioletSoft,
    backgroundColor: colors.onVioletFaint,
  },
  body: { paddingTop: space.gutter },
});
