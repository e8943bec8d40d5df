import { Camera, CameraView } from "expo-camera";
import { prepareCamera } from "./cameraSetUp";
import { duringPrompt } from "./presence";

// Member cards carry one of the first three. The rest are read so that they can be turned away.
const SCANNER = {
  barcodeTypes: ["code128", "codabar", "itf14", "ean13", "ean8", "upc_e", "code39", "qr"],
};

async function accessBy(getPermission) {
  try {
    if (!(await prepareCamera())) return "missing";
    const { status, canAskAgain } = await getPermission();
    return status === "denied" && !canAskAgain ? "blocked" : status;
  } catch {
    return "missing";
  }
}

/** "granted", "undetermined", "denied", "blocked" (only Settings can allow it) or "missing". */
export const readCameraAccess = () => accessBy(Camera.getCameraPermissionsAsync);

export const askForCamera = () =>
  accessBy(() => duringPrompt(Camera.requestCameraPermissionsAsync));

/** Runs while mounted, and calls `onRead(text)` again and again while a barcode is in view. */
export const BarcodeCamera = ({ isLit, onRead, onFail, style }) => (
  <CameraView
    style={style}
    facing="back"
    enableTorch={isLit}
    barcodeScannerSettings={SCANNER}
    onBarcodeScanned={({ data }) => onRead(data)}
    onMountError={onFail}
  />
);
