import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { flyerRead } from "../../api/flyers";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import ReadStatus from "../../components/ReadStatus";
import RoundButton from "../../components/RoundButton";
import Tag from "../../components/Tag";
import Txt from "../../components/Txt";
import { CAN_SHOW_PDF, openPdfOutside } from "../../device/pdf";
import { useRead } from "../../hooks/useRead";
import words from "../../strings/flyers";
import { space } from "../../theme";
import { dateRange } from "../../utils/japanTime";
import FlyerPages from "./FlyerPages";

export default function FlyerScreen({ navigation, route }) {
  const read = useRead(flyerRead(route.params.id));
  const [pdfError, setPdfError] = useState(null);
  const flyer = read.data;

  if (!flyer) {
    const findStore = () => navigation.popTo("Tabs", { screen: "Stores" });
    return (
      <Page title={words.flyer}>
        {read.error?.status === 404 ? (
          <EmptyState icon="newspaper-outline" title={words.goneTitle} message={words.goneMessage}>
            <Button label={words.findStore} onPress={findStore} />
          </EmptyState>
        ) : (
          <ReadStatus read={read} />
        )}
      </Page>
    );
  }

  function openPdf() {
    setPdfError(null);
    if (CAN_SHOW_PDF) navigation.navigate("FlyerPdf", { title: flyer.title, path: flyer.file_url });
    else openPdfOutside(flyer.file_url).catch(() => setPdfError(words.pdfFailed));
  }

  const pdfButton = <RoundButton icon="document-outline" label={words.openPdf} onPress={openPdf} />;
  return (
    <Page title={flyer.title} action={flyer.is_pdf ? pdfButton : null} scrolls={false}>
      <View style={styles.about}>
        <View style={styles.facts}>
          <Txt kind="strong" numberOfLines={2} style={styles.store}>
            {flyer.store_name}
          </Txt>
          <Tag label={words.valid(dateRange(flyer.valid_from, flyer.valid_to))} />
        </View>
        <ReadStatus read={read} />
        <Banner message={pdfError} />
      </View>
      <FlyerPages key={flyer.file_url} pages={flyer.pages} />
    </Page>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.small, paddingHorizontal: space.gutter, paddingBottom: space.gap },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.tight },
  store: { flexGrow: 1, flexShrink: 1 },
});
