import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeScreen } from "expo-brightness";
import { fakeWakeLocks } from "expo-keep-awake";
import { fakeKeychain } from "expo-secure-store";
import { Platform } from "react-native";
import {
  everythingStored,
  launch,
  launchSignedIn,
  moveApp,
  PASSWORD,
  press,
  signIn,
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
    [
      "of an unknown format",
      () => fakeKeychain.entries.set("member-card", '{"format":99,"value":1}'),
    ],
    ["unreadable", () => fakeKeychain.unreadable.add("member-card")],
  ])("an entry that is %s is fetched again", async (kind, damage) => {
    const { card } = await withSavedCard();
    damage();
    await launch("card/member");
    await barcode();
    await waitFor(() =>
      expect(fakeKeychain.entries.get("member-card")).toContain(card.card_number),
    );
  });

  test("damage to everything in ordinary storage loses neither the session nor the card", async () => {
    await withSavedCard();
    quit();
    for (const key of await AsyncStorage.getAllKeys()) await AsyncStorage.setItem(key, "{");
    await launch("card/member");
    await barcode();
    await screen.findByText("¥12,480");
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

describe("is wiped", () => {
  const expectGone = (member) =>
    waitFor(async () => {
      expect(await everythingStored()).not.toContain(member.card.card_number);
      expect(await everythingStored()).not.toContain("12480");
      expect(screen.queryByLabelText("Member barcode")).toBeNull();
    });

  async function signOut() {
    await press("Settings");
    await press("Sign out");
    fireEvent.press((await screen.findAllByRole("button", { name: "Sign out" })).at(-1));
    await screen.findByText("Welcome back");
  }

  test("by signing out, with no network too, and the next account sees none of it", async () => {
    const member = await withSavedCard();
    await demo.api.put("/demo/faults", { fail: "hang" });
    await signOut();
    await expectGone(member);
    expect(fakeKeychain.entries.size).toBe(0);

    await demo.api.put("/demo/faults", {});
    await signIn(await demo.api.member({ password: PASSWORD }));
    await press("Member card");
    await screen.findByText("Your member card is needed");
  });

  test.each([
    ["a 401", (api) => api.post("/v1/auth/sign-out", { everywhere: true })],
    ["unlinking on another phone", (api) => api.delete("/v1/card")],
  ])("by %s, on returning to the app", async (cause, elsewhere) => {
    const member = await withSavedCard();
    await press("Member card");
    await barcode();
    await moveApp(...AWAY);
    await elsewhere(member.api);
    await moveApp("active");
    await expectGone(member);
  });

  test("by another card taking its place, even if that one cannot be fetched yet", async () => {
    const member = await withSavedCard();
    const { card_number, pin } = await demo.api.make("cards");
    await member.api.delete("/v1/card");
    await member.api.post("/v1/card", { card_number, pin });
    await demo.api.put("/demo/faults", { fail: "error", path: "/v1/card/member" });
    await press("Member card");
    await expectGone(member);
    await screen.findByText("That did not load");

    await demo.api.put("/demo/faults", {});
    await press("Try again");
    await screen.findByText(inFours(card_number));
  });

  test("for good: a late reply does not bring it back", async () => {
    await demo.api.put("/demo/faults", { delay_ms: 2000, path: "/v1/card/member" });
    const member = await launchSignedIn(demo, { card: { balance_yen: 12_480 } });
    await screen.findByText("¥12,480");
    // The server never hears of the sign-out, so it still answers with the card.
    await member.api.get("/v1/me");
    await demo.api.put("/demo/faults", { fail: "hang", path: "/v1/auth" });
    await signOut();
    await new Promise((resolve) => setTimeout(resolve, 2500));
    expect(await everythingStored()).not.toContain(member.card.card_number);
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
