import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { fakeScreen } from "expo-brightness";
import { fakeWakeLocks } from "expo-keep-awake";
import { fakeKeychain } from "expo-secure-store";
import { Platform } from "react-native";
import {
  everythingStored,
  launch,
  launchSignedIn,
  moveApp,
  press,
  quit,
  withDemo,
} from "../../testing/phone";
import { inFours } from "../../utils/numbers";

const demo = withDemo();
const AWAY = Platform.OS === "ios" ? ["inactive", "background"] : ["background"];

beforeEach(() => fakeScreen.reset());

async function withSavedCard() {
  const member = await launchSignedIn(demo, { card: { balance_yen: 12_480, points: 1260 } });
  await waitFor(async () => expect(await everythingStored()).toContain(member.card.card_number));
  return member;
}

const barcode = () => screen.findByLabelText("Member barcode");

describe("always there", () => {
  test("a cold start shows it from a deep link while the server hangs", async () => {
    const { card } = await withSavedCard();
    await demo.api.put("/demo/faults", { fail: "hang" });
    await launch("card/member");
    await barcode();
    expect(screen.getByText(inFours(card.card_number)).props.accessibilityLabel).toMatch(
      /^Card number (\d \d \d \d(, |$)){4}/,
    );
    expect(screen.getByText("¥12,480")).toBeVisible();
    expect(screen.getByText(/may be out of date/)).toBeVisible();
  });

  test.each([
    ["corrupt", () => fakeKeychain.entries.set("member-card", "{")],
    ["hollow", () => fakeKeychain.entries.set("member-card", '{"format":1,"value":{}}')],
    ["unknown-format", () => fakeKeychain.entries.set("member-card", '{"format":99,"value":1}')],
    ["unreadable", () => fakeKeychain.unreadable.add("member-card")],
  ])("a %s entry is fetched again", async (kind, damage) => {
    const { card } = await withSavedCard();
    damage();
    await launch("card/member");
    await barcode();
    await waitFor(() =>
      expect(fakeKeychain.entries.get("member-card")).toContain(card.card_number),
    );
  });

  test("a reinstall does not inherit the keychain's session", async () => {
    await withSavedCard();
    quit();
    await AsyncStorage.clear();
    await launch();
    await screen.findByText("Browse as a guest");
    await waitFor(() => expect(fakeKeychain.entries.size).toBe(0));
  });
});

describe("always scans", () => {
  const expectLevel = (level) => waitFor(() => expect(fakeScreen.level).toBe(level));

  test("is bright and awake while shown, and gives both back on leaving", async () => {
    await withSavedCard();
    await press("Member card");
    await expectLevel(1);
    expect(fakeWakeLocks.size).toBe(1);
    await press("Close");
    await expectLevel(0.4);
    expect([fakeScreen.override, fakeWakeLocks.size]).toEqual([null, 0]);
  });

  test("restores at the first sign of going away, and reads the level afresh", async () => {
    await withSavedCard();
    await press("Member card");
    await expectLevel(1);
    await moveApp(AWAY[0]);
    await expectLevel(0.4);
    await moveApp(...AWAY);
    fakeScreen.system = 0.7;
    await moveApp("active");
    await expectLevel(1);
    quit();
    await expectLevel(0.7);
  });

  test("a failing brightness call does not hide the card", async () => {
    await withSavedCard();
    fakeScreen.isBroken = true;
    await press("Member card");
    expect(await barcode()).toBeVisible();
  });
});
