import { CameraView } from "expo-camera";
import readerUrl from "zxing-wasm/reader/zxing_reader.wasm";

const overrides = { locateFile: () => readerUrl };

/** Also points expo-camera's barcode reader at the preview's own wasm; its default is a CDN. */
export async function prepareCamera() {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides });
  return CameraView.isAvailableAsync();
}
