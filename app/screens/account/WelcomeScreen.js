import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Disc from "../../components/Disc";
import Icon from "../../components/Icon";
import IconTile from "../../components/IconTile";
import PageBody from "../../components/PageBody";
import TopBar from "../../components/TopBar";
import Txt from "../../components/Txt";
import Violet from "../../components/Violet";
import { usePreference } from "../../hooks/usePreference";
import words from "../../strings/account";
import common from "../../strings/common";
import { colors, radii, space } from "../../theme";

const SLIDE_ICONS = [
  ["cloud-offline-outline", "barcode-outline", "star-outline"],
  ["finger-print-outline", "qr-code-outline", "receipt-outline"],
  ["newspaper-outline", "pricetags-outline", "heart-outline"],
];

export default function WelcomeScreen({ navigation }) {
  const [, setBrowsing] = usePreference("isBrowsing");
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);

  function browse() {
    setBrowsing(true);
    navigation.reset({ routes: [{ name: "Tabs" }] });
  }

  const footer = (
    <>
      <Button label={common.createAccount} onPress={() => navigation.navigate("SignUp")} />
      <Button look="outline" label={common.signIn} onPress={() => navigation.navigate("SignIn")} />
      <Button look="link" label={words.browseAsGuest} onPress={browse} />
    </>
  );
  return (
    <View style={styles.page}>
      <Disc />
      <TopBar>
        <Txt kind="overline" tone="primary" style={styles.name}>
          {common.appName}
        </Txt>
      </TopBar>
      <PageBody footer={footer}>
        <Card isForm style={styles.stage}>
          <ScrollView
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={50}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onScroll={({ nativeEvent }) =>
              setShown(Math.round(nativeEvent.contentOffset.x / width))
            }
            contentContainerStyle={styles.slides}
          >
            {words.slides.map(([title, line], index) => (
              <Slide key={title} {...{ title, line, width }} icons={SLIDE_ICONS[index]} />
            ))}
          </ScrollView>
        </Card>
        <View style={styles.dashes}>
          {words.slides.map(([title], index) => (
            <View key={title} style={[styles.dash, index === shown && styles.dashShown]} />
          ))}
        </View>
      </PageBody>
    </View>
  );
}

function Slide({ title, line, icons: [before, main, after], width }) {
  return (
    <View style={[styles.slide, width > 0 && { width }]}>
      <View style={styles.art}>
        <IconTile icon={before} tint="blue" size={46} />
        <Violet style={styles.plastic}>
          <Icon name={main} size={56} color={colors.onViolet} />
        </Violet>
        <IconTile icon={after} tint="amber" size={46} />
      </View>
      <Txt kind="title" center>
        {title}
      </Txt>
      <Txt tone="muted" center>
        {line}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden", backgroundColor: colors.page },
  name: { paddingTop: space.gap },
  stage: { flexGrow: 1, padding: 0, overflow: "hidden" },
  slides: { alignItems: "center" },
  slide: { gap: space.small, padding: space.gutter },
  art: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.gap,
    marginBottom: space.gutter,
  },
  plastic: {
    width: 132,
    height: 92,
    borderRadius: radii.card,
    alignItems: "center",
    justifyContent: "center",
    transform: [{ rotate: "-6deg" }],
  },
  dashes: { flexDirection: "row", justifyContent: "center", gap: space.small },
  dash: { width: 26, height: 5, borderRadius: 3, backgroundColor: colors.disc },
  dashShown: { backgroundColor: colors.primary },
});
