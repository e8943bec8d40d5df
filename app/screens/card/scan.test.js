import { screen, waitFor } from "@testing-library/react-native";
import { fakeCamera } from "expo-camera";
import { Linking, Platform } from "react-native";
import { expectHomeWithCard, lastFocused, openCardForm, valueOf } from "../../testing/cardForm";
import { moveApp, press, type, withDemo } from "../../testing/phone";
import { inFours } from "../../utils/numbers";

const demo = withDemo();
const AWAY = Platform.OS === "ios" ? ["inactive", "background"] : ["background"];

let card;
beforeEach(async () => {
  fakeCamera.reset();
  ({ card } = await openCardForm(demo));
});

const cameraRuns = () => waitFor(() => expect(fakeCamera.view).not.toBeNull());

async function startScanning() {
  fakeCamera.status = "granted";
  await press("Scan barcode");
  await cameraRuns();
}

async function expectWayBackToTyping() {
  await press("Type the number instead");
  expect(await screen.findByLabelText("Card number")).toBeVisible();
  expect(fakeCamera.view).toBeNull();
}

describe("permission", () => {
  test("a reason comes before the prompt, and then the PIN is all that is left", async () => {
    await press("Scan barcode");
    await screen.findByText(/No picture is saved or sent/);
    expect(fakeCamera.prompts).toBe(0);
    await press("Continue");
    await cameraRuns();
    await fakeCamera.show({ type: "code128", data: card.card_number });
    expect([lastFocused(), fakeCamera.view]).toEqual(["PIN", null]);
    await type("PIN", card.pin);
    await press("Register");
    await expectHomeWithCard();
  });

  test("a denial can be asked again while the system allows, and then opens Settings", async () => {
    fakeCamera.answer = "denied";
    await press("Scan barcode");
    await press("Continue");
    if (Platform.OS === "android") {
      await screen.findByText("The camera was not allowed");
      await press("Allow camera");
    }
    await screen.findByText("The camera is turned off");
    Linking.openSettings.mockResolvedValue();
    await press("Open settings");
    expect(Linking.openSettings).toHaveBeenCalled();
    await moveApp(...AWAY);
    fakeCamera.status = "granted";
    await moveApp("active");
    await cameraRuns();
  });

  test.each([
    ["Scan instead of typing", {}],
    ["The camera was not allowed", { status: "denied" }],
    ["The camera is turned off", { status: "denied", canAskAgain: false }],
    ["No camera is available", { status: "granted", isBroken: true }],
  ])("typing is one tap from “%s”, and keeps what was typed", async (title, state) => {
    Object.assign(fakeCamera, state);
    await type("Card number", "0029");
    await press("Scan barcode");
    await screen.findByText(title);
    await expectWayBackToTyping();
    expect(valueOf("Card number")).toBe("0029");
  });
});

describe("reading", () => {
  test("takes each symbology, as each system reports it, once however often it repeats", async () => {
    for (const [index, [type, start, stop]] of [
      ["code128", "", ""],
      ["code128", "]C1", ""],
      ["codabar", "A", "B"],
      ["codabar", "", ""],
      ["itf14", "", ""],
    ].entries()) {
      const number = `002910002000300${index}`;
      await startScanning();
      await fakeCamera.show({ type, data: start + number + stop, frames: 6 });
      expect(valueOf("Card number")).toBe(inFours(number));
    }
  });

  test("a misread is never taken, and nothing after the first card is", async () => {
    await startScanning();
    const { onBarcodeScanned } = fakeCamera.view;
    await fakeCamera.show({ type: "itf14", data: "1111222233334444", frames: 1 });
    await fakeCamera.show({ type: "itf14", data: "11112222", frames: 1 });
    await fakeCamera.show({ type: "itf14", data: card.card_number, frames: 1 });
    expect(fakeCamera.view).not.toBeNull();
    expect(screen.queryByText(/not a member card/)).toBeNull();
    await fakeCamera.show({ type: "itf14", data: card.card_number, frames: 1 });
    onBarcodeScanned({ data: "1111222233334444" });
    await startScanning();
    await expectWayBackToTyping();
    expect(valueOf("Card number")).toBe(inFours(card.card_number));
  });

  test.each([
    ["ean13", "4901234567894"],
    ["code128", "900000004815162342108737"],
    ["qr", "https://example.com/"],
  ])("another %s is not a member card, and scanning goes on", async (type, data) => {
    await startScanning();
    await fakeCamera.show({ type, data });
    screen.getByText("That barcode is not a member card.");
    await fakeCamera.show({ type: "code128", data: card.card_number });
    expect(valueOf("Card number")).toBe(inFours(card.card_number));
  });

  test("the torch switches, and both it and the camera stop when the app or screen is left", async () => {
    await startScanning();
    await press("Torch", "switch");
    expect(fakeCamera.view.enableTorch).toBe(true);
    await moveApp(...AWAY);
    expect(fakeCamera.view).toBeNull();
    await moveApp("active");
    await cameraRuns();
    expect(fakeCamera.view.enableTorch).toBe(false);
    await expectWayBackToTyping();
  });
});
