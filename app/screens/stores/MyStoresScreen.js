import { useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { deleteMyStore, myStoresRead } from "../../api/stores";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import PagedList from "../../components/PagedList";
import Sheet from "../../components/Sheet";
import { useList } from "../../hooks/useList";
import { useWrite } from "../../hooks/useWrite";
import common from "../../strings/common";
import words from "../../strings/stores";
import BrandGroup from "./BrandGroup";

function groupByBrand(stores) {
  const brands = new Map(stores.map((store) => [store.brand_id, store.brand_name]));
  return [...brands].map(([id, name]) => ({
    id,
    name,
    stores: stores.filter((store) => store.brand_id === id),
  }));
}

export default function MyStoresScreen({ navigation }) {
  const list = useList(myStoresRead);
  const [leaving, setLeaving] = useState(null);
  const findStore = () => navigation.popTo("Tabs", { screen: "Stores" });
  return (
    <GestureHandlerRootView style={styles.fill}>
      <Page
        title={common.myStores}
        scrolls={false}
        footer={
          <Button
            look="outline"
            icon="search-outline"
            label={words.findStore}
            onPress={findStore}
          />
        }
      >
        <PagedList
          list={list}
          items={list.items && groupByBrand(list.items)}
          renderItem={(brand) => (
            <BrandGroup key={brand.id} brand={brand} refresh={list.refresh} onRemove={setLeaving} />
          )}
          empty={
            <EmptyState
              icon="heart-outline"
              title={words.noneSavedTitle}
              message={words.noneSavedMessage}
            />
          }
        />
        {leaving ? (
          <RemoveSheet store={leaving} refresh={list.refresh} onClose={() => setLeaving(null)} />
        ) : null}
      </Page>
    </GestureHandlerRootView>
  );
}

function RemoveSheet({ store, refresh, onClose }) {
  const { run, isBusy, error } = useWrite(async () => {
    await deleteMyStore(store.id);
    await refresh();
    onClose();
  });
  return (
    <Sheet
      icon="trash-outline"
      tint="pink"
      title={words.removeTitle}
      message={words.removeMessage(store.name)}
      error={error}
      confirm={{ look: "danger", label: words.remove, isBusy, onPress: run }}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
