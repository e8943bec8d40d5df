import { storeRead } from "../../api/stores";
import Page from "../../components/Page";
import PromoCard from "../../components/PromoCard";
import ReadStatus from "../../components/ReadStatus";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import Txt from "../../components/Txt";
import { useRead } from "../../hooks/useRead";
import words from "../../strings/stores";
import { dateRange } from "../../utils/japanTime";
import NoticeRow from "../news/NoticeRow";
import SaveToggle from "./SaveToggle";

export default function StoreScreen({ navigation, route }) {
  const read = useRead(storeRead(route.params.id));
  const store = read.data;
  return (
    <Page title={words.store} onRefresh={read.refresh}>
      <ReadStatus read={read} />
      {store ? (
        <>
          <Txt kind="title">{store.name}</Txt>
          <SaveToggle key={store.id} store={store} />
          <Txt kind="heading">{words.flyers}</Txt>
          {store.flyers.length === 0 ? <Txt tone="muted">{words.noFlyers}</Txt> : null}
          {store.flyers.map((flyer) => (
            <PromoCard
              key={flyer.id}
              pictureUrl={flyer.thumbnail_url}
              icon="newspaper-outline"
              title={flyer.title}
              caption={dateRange(flyer.valid_from, flyer.valid_to)}
              onPress={() => navigation.navigate("Flyer", { id: flyer.id })}
            />
          ))}
          <StoreFacts store={store} />
          {store.notices.length > 0 ? (
            <RowGroup title={words.notices}>
              {store.notices.map((notice) => (
                <NoticeRow key={notice.id} notice={notice} />
              ))}
            </RowGroup>
          ) : null}
        </>
      ) : null}
    </Page>
  );
}

function StoreFacts({ store }) {
  const address = store.address || store.city;
  return (
    <RowGroup>
      <Row icon="storefront-outline" title={words.brand} caption={store.brand_name} />
      {address ? <Row icon="location-outline" title={words.address} caption={address} /> : null}
      {store.hours ? <Row icon="time-outline" title={words.hours} caption={store.hours} /> : null}
      <Row
        icon={store.code_pay_accepted ? "qr-code-outline" : "ban-outline"}
        tint={store.code_pay_accepted ? "violet" : "amber"}
        title={words.codePay}
        caption={store.code_pay_accepted ? words.codePayAccepted : words.codePayRefused}
      />
    </RowGroup>
  );
}
