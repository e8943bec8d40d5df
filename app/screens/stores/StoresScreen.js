import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Page from "../../components/Page";
import Pills from "../../components/Pills";
import RoundButton from "../../components/RoundButton";
import common from "../../strings/common";
import words from "../../strings/stores";
import { space } from "../../theme";
import LocationSearch from "./LocationSearch";
import PrefectureSearch from "./PrefectureSearch";
import TextSearch from "./TextSearch";

const WAYS = [
  { value: "location", label: words.byLocation },
  { value: "prefecture", label: words.byPrefecture },
  { value: "text", label: words.byText },
];

export default function StoresScreen({ navigation }) {
  const [way, setWay] = useState("location");
  // Held here so that they survive a look at another tab.
  const [prefecture, setPrefecture] = useState(null);
  const [text, setText] = useState("");
  const openMine = () => navigation.navigate("MyStores");
  return (
    <Page
      title={common.stores}
      scrolls={false}
      action={<RoundButton icon="heart-outline" label={common.myStores} onPress={openMine} />}
    >
      <View style={styles.ways}>
        <Pills label={words.searchBy} options={WAYS} value={way} onChange={setWay} />
      </View>
      {way === "location" ? <LocationSearch onPrefecture={() => setWay("prefecture")} /> : null}
      {way === "prefecture" ? (
        <PrefectureSearch prefecture={prefecture} onChange={setPrefecture} />
      ) : null}
      {way === "text" ? <TextSearch text={text} onChange={setText} /> : null}
    </Page>
  );
}

const styles = StyleSheet.create({
  ways: { paddingHorizontal: space.gutter, paddingBottom: space.small },
});
