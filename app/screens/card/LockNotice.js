import { StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Disc from "../../components/Disc";
import LockHead from "../../components/LockHead";
import PageBody from "../../components/PageBody";
import RoundButton from "../../components/RoundButton";
import TopBar from "../../components/TopBar";
import Txt from "../../components/Txt";
import { useAnnouncement } from "../../components/useAnnouncement";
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
  useAnnouncement(`${words.lockedTitle}. ${unlocksAt}`);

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
        <LockHead title={words.lockedTitle} />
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
    paddingBottom: space.gutter,
    borderBottomLeftRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
  },
  bar: { paddingBottom: 0 },
  body: { paddingTop: space.gutter },
});
