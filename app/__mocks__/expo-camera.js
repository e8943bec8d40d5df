import { act } from "@testing-library/react-native";
import { useEffect } from "react";
import { Platform } from "react-native";
import { moveApp } from "../testing/appState";

/** `answer` is what the shopper tells the prompt, and `view` the props of the running camera. */
export const fakeCamera = {
  reset() {
    const blank = { status: "undetermined", canAskAgain: true, answer: "granted", prompts: 0 };
    Object.assign(this, blank, { isBroken: false });
  },
  view: null,
  /** Holds up a barcode for some frames, all delivered before the app can render again. */
  show({ type, data, frames = 2 }) {
    const { onBarcodeScanned, barcodeScannerSettings } = this.view;
    if (!barcodeScannerSettings.barcodeTypes.includes(type)) return;
    const reported = Platform.OS === "ios" && type === "codabar" ? "Codabar" : type;
    return act(async () => {
      for (let frame = 0; frame < frames; frame++) onBarcodeScanned({ type: reported, data });
    });
  },
};
fakeCamera.reset();

const permission = () => ({ status: fakeCamera.status, canAskAgain: fakeCamera.canAskAgain });

export const Camera = {
  getCameraPermissionsAsync: async () => permission(),
  async requestCameraPermissionsAsync() {
    if (fakeCamera.status === "granted" || !fakeCamera.canAskAgain) return permission();
    await moveApp(Platform.OS === "ios" ? "inactive" : "background", "active");
    fakeCamera.prompts++;
    fakeCamera.status = fakeCamera.answer;
    // iOS asks once, and Android twice.
    const hasAsksLeft = Platform.OS === "android" && fakeCamera.prompts < 2;
    fakeCamera.canAskAgain = fakeCamera.answer === "granted" || hasAsksLeft;
    return permission();
  },
};

export function CameraView(props) {
  useEffect(() => {
    if (fakeCamera.isBroken) return void props.onMountError({ message: "Could not be started" });
    fakeCamera.view = props;
    return () => {
      fakeCamera.view = null;
    };
  });
  return null;
}
