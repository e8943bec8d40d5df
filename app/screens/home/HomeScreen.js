import { ScrollView, StyleSheet, View } from "react-native";
import PullToRefresh from "../../components/PullToRefresh";
import { useCard } from "../../hooks/useCard";
import { colors, space } from "../../theme";
import Announcement from "./Announcement";
import CardBlock from "./CardBlock";
import Shortcuts from "./Shortcuts";

export default function HomeScreen() {
  const card = useCard();
  return (
    <ScrollView
      style={styles.page}
      refreshControl={<PullToRefresh onRefresh={card.home.refresh} />}
    >
      <CardBlock card={card} />
      <Shortcuts />
      <View style={styles.sections}>
        <Announcement />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  sections: { gap: space.gutter, padding: space.gutter, paddingBottom: 36 },
});
