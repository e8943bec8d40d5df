import { useState } from "react";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import { PdfView } from "../../device/pdf";
import common from "../../strings/common";
import words from "../../strings/flyers";

export default function FlyerPdfScreen({ route: { params } }) {
  const [hasFailed, setFailed] = useState(false);
  const fail = () => setFailed(true);
  return (
    <Page title={params.title} scrolls={hasFailed}>
      {hasFailed ? (
        <EmptyState icon="alert-circle-outline" title={words.pdfFailed}>
          <Button label={common.tryAgain} onPress={() => setFailed(false)} />
        </EmptyState>
      ) : (
        <PdfView path={params.path} startInLoadingState onError={fail} onHttpError={fail} />
      )}
    </Page>
  );
}
