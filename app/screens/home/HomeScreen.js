import { useEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import PullToRefresh from "../../components/PullToRefresh";
import { useCard } from "../../hooks/useCard";
import { colors, space } from "../../theme";
import { afterPaint } from "../../utils/afterPaint";
import FrozenBanner from "../card/FrozenBanner";
import RankBlock from "../points/RankBlock";
import Announcement from "./Announcement";
import CardBlock from "./CardBlock";
import MoreLinks from "./MoreLinks";
import NewsFeed from "./NewsFeed";
import Shortcuts from "./Shortcuts";
import StoreStrip from "./StoreStrip";

export default function HomeScreen({ navigation }) {
  const card = useCard();
  // The balance and the way to the member card are drawn before the longer part below them.
  const [isTopDrawn, setTopDrawn] = useState(false);
  useEffect(() => afterPaint(() => setTopDrawn(true)), []);
  return (
    <ScrollView
      style={styles.page}
      refreshControl={<PullToRefresh onRefresh={card.home.refresh} />}
    >
      <CardBlock card={card} />
      <Shortcuts />
      {isTopDrawn ? <Sections card={card} navigation={navigation} /> : null}
    </ScrollView>
  );
}

function Sections({ card, navigation }) {
  const { data } = card.home;
  return (
    <View style={styles.sections}>
      <Announcement />
      <FrozenBanner card={card} />
      {data ? (
        <RankBlock points={data.points} onPress={() => navigation.navigate("AppPoints")} />
      ) : null}
      {data?.card ? <StoreStrip myStores={data.my_stores} /> : null}
      <NewsFeed home={card.home} />
      <MoreLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  sections: { gap: space.gutter, padding: space.gutter, paddingBottom: 36 },
});
