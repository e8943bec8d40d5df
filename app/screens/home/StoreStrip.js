import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import Thumbnail from "../../components/Thumbnail";
import Touch from "../../components/Touch";
import Txt from "../../components/Txt";
import common from "../../strings/common";
import words from "../../strings/home";
import { colors, space } from "../../theme";
import { dateRange } from "../../utils/japanTime";
import Section from "./Section";

/** Each saved store with its latest flyer and notice, or an invitation to save one. */
function StoreStrip({ myStores }) {
  const navigation = useNavigation();
  return (
    <Section title={common.myStores} opens="MyStores">
      {myStores.length === 0 ? (
        <RowGroup>
          <Row
            icon="heart-outline"
            tint="pink"
            title={words.findStore}
            caption={words.whySaveStore}
            onPress={() => navigation.navigate("Stores")}
          />
        </RowGroup>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.cards}
        >
          {myStores.map((saved) => (
            <SavedStore key={saved.store.id} {...saved} isAlone={myStores.length === 1} />
          ))}
        </ScrollView>
      )}
    </Section>
  );
}

export default memo(StoreStrip);

function SavedStore({ store, flyer, notice, isAlone }) {
  const navigation = useNavigation();
  const open = (screen, { id }) => navigation.navigate(screen, { id });
  return (
    <Card style={[styles.card, isAlone && styles.alone]}>
      <Row
        leading={
          <Thumbnail url={flyer?.thumbnail_url} icon="storefront-outline" tint="amber" size={52} />
        }
        title={store.name}
        caption={flyer ? words.flyer(dateRange(flyer.valid_from, flyer.valid_to)) : words.noFlyer}
        trailing={false}
        onPress={() => (flyer ? open("Flyer", flyer) : open("Store", store))}
      />
      {notice ? (
        <Touch label={notice.title} onPress={() => open("Notice", notice)} style={styles.notice}>
          <Icon name="megaphone-outline" size={16} />
          <Txt kind="caption" numberOfLines={1} style={styles.noticeTitle}>
            {notice.title}
          </Txt>
        </Touch>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter },
  cards: { flexGrow: 1, gap: space.medium, paddingHorizontal: space.gutter },
  card: { width: 264, gap: 0, paddingVertical: 0, paddingHorizontal: space.gap },
  alone: { flexGrow: 1 },
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  noticeTitle: { flex: 1 },
});
