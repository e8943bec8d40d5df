import { Linking, Platform } from "react-native";
import { serverAddress } from "./serverAddress";

/** Only iOS's web view can draw a PDF. */
export const CAN_SHOW_PDF = Platform.OS === "ios";

export const openPdfOutside = (path) => Linking.openURL(serverAddress() + path);

export function PdfView({ path, ...webView }) {
  const { WebView } = require("react-native-webview");
  const uri = serverAddress() + path;
  return (
    <WebView
      source={{ uri }}
      javaScriptEnabled={false}
      // A link in the PDF must not turn the viewer into a browser.
      onShouldStartLoadWithRequest={({ url }) => url.startsWith(uri)}
      {...webView}
    />
  );
}
