import { StyleSheet, View } from "react-native";
import { useGoBack } from "../navigation/useGoBack";
import words from "../strings/common";
import { colors, space } from "../theme";
import Disc from "./Disc";
import PageBody from "./PageBody";
import RoundButton from "./RoundButton";
import TopBar from "./TopBar";
import Txt from "./Txt";

/** An inner page: back button (but not on a tab), centred title, `action`, and a `PageBody`. */
export default function Page({ title, action, onBack, ...body }) {
  const goBack = useGoBack();
  const back = onBack ?? goBack;
  return (
    <View style={styles.page}>
      <Disc />
      <TopBar>
        <View style={styles.side}>
          {back ? <RoundButton icon="arrow-back" label={words.back} onPress={back} /> : null}
        </View>
        <View style={styles.middle}>
          {title ? (
            <Txt kind="title" center numberOfLines={2}>
              {title}
            </Txt>
          ) : null}
        </View>
        <View style={styles.side}>{action}</View>
      </TopBar>
      <PageBody {...body} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden", backgroundColor: colors.page },
  side: { width: space.touch, height: space.touch },
  middle: { flex: 1 },
});
