import { StyleSheet, View } from "react-native";
import LockHead from "../../components/LockHead";
import RoundButton from "../../components/RoundButton";
import TopBar from "../../components/TopBar";
import Touch from "../../components/Touch";
import Txt from "../../components/Txt";
import Violet from "../../components/Violet";
import { useFullBrightness } from "../../hooks/useTillDisplay";
import { useGoBack } from "../../navigation/useGoBack";
import words from "../../strings/common";
import payWords from "../../strings/pay";
import { colors, radii, space } from "../../theme";
import MemberCardPanel from "../card/MemberCardPanel";
import PayPanel from "./PayPanel";
import { usePayCode } from "./usePayCode";

const MODES = { member: words.memberCard, pay: words.payCode };

/** What is held up at the till. One screen holds both codes, so switching keeps the brightness. */
export default function CodeScreen({ route, navigation }) {
  const { mode } = route.params;
  const close = useGoBack();
  const switchTo = (next) => navigation.setParams({ mode: next });
  const isPaying = mode === "pay";
  const pay = usePayCode(isPaying);
  useFullBrightness();
  return (
    <View style={styles.screen}>
      <Violet kind="code">
        <TopBar onViolet>
          <RoundButton onViolet icon="close" label={words.close} onPress={close} />
          <ModeSwitch mode={mode} onChange={switchTo} />
        </TopBar>
        {isPaying && pay.view === "locked" ? <LockHead title={payWords.lockedTitle} /> : null}
      </Violet>
      {isPaying ? (
        <PayPanel pay={pay} onShowMemberCard={() => switchTo("member")} />
      ) : (
        <MemberCardPanel />
      )}
    </View>
  );
}

function ModeSwitch({ mode, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      {Object.entries(MODES).map(([value, label]) => (
        <Touch
          key={value}
          role="tab"
          label={label}
          aria-selected={value === mode}
          onPress={() => onChange(value)}
          style={styles.half}
        >
          <View style={[styles.thumb, value === mode && styles.chosen]}>
            <Txt
              kind="strong"
              tone={value === mode ? "primaryDarker" : "onViolet"}
              center
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Txt>
          </View>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.symbolPaper },
  track: {
    flex: 1,
    flexDirection: "row",
    borderRadius: radii.pill,
    backgroundColor: colors.onVioletFaint,
  },
  half: { flex: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: space.touch - 6,
    borderRadius: radii.pill,
  },
  chosen: { backgroundColor: colors.card },
});
