import { useNavigation } from "@react-navigation/native";
import { storeSearchRead } from "../../api/stores";
import PagedList from "../../components/PagedList";
import PromoCard from "../../components/PromoCard";
import { useList } from "../../hooks/useList";

function distance(km) {
  const metres = Math.round(km * 100) * 10;
  return metres < 1000 ? `${metres} m` : `${km.toFixed(1)} km`;
}

/** The stores that a search finds, each leading to its page. */
export default function StoreResults({ search, header, empty }) {
  const navigation = useNavigation();
  const list = useList(storeSearchRead(search));
  return (
    <PagedList
      list={list}
      header={header}
      empty={empty}
      renderItem={(store) => (
        <PromoCard
          icon="storefront-outline"
          title={store.name}
          caption={[store.brand_name, store.address || store.city].filter(Boolean).join("\n")}
          tag={store.distance_km === undefined ? null : distance(store.distance_km)}
          onPress={() => navigation.navigate("Store", { id: store.id })}
        />
      )}
    />
  );
}
