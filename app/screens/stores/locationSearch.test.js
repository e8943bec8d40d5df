import { act, screen } from "@testing-library/react-native";
import { fakeLocation } from "expo-location";
import { Linking, Platform } from "react-native";
import { everythingStored, launch, moveApp, press, withDemo } from "../../testing/phone";

withDemo();

const SHIBUYA = "すみれマート 渋谷店";
const NAHA = { coords: { latitude: 26.212, longitude: 127.679 } };

beforeEach(() => {
  fakeLocation.reset();
  Linking.openSettings.mockResolvedValue();
});
afterEach(() => jest.useRealTimers());

async function openStores(state) {
  Object.assign(fakeLocation, state);
  await launch("stores");
}

async function expectPrefecturesOffered() {
  await press("Search by prefecture");
  expect(await screen.findByRole("button", { name: "Okinawa" })).toBeVisible();
}

test("asks only when the shopper wants it, lists what is near, and keeps no position", async () => {
  await openStores();
  await screen.findByText("Find stores near you");
  expect(fakeLocation.prompts).toBe(0);
  await press("Use my location");
  await screen.findByText(SHIBUYA);
  expect(fakeLocation.prompts).toBe(1);
  expect(await everythingStored()).not.toMatch(/35\.66|139\.70/);
});

test("services that are off are named as such, and prefectures are offered", async () => {
  await openStores({ isOn: false, status: "granted" });
  await screen.findByText("Location services are off");
  await expectPrefecturesOffered();
});

test("a denial leads to the phone's settings, and the search follows on return", async () => {
  await openStores({ answer: "denied" });
  await press("Use my location");
  await screen.findByText("Location is not allowed");
  if (Platform.OS === "android") await press("Use my location");
  await press("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByRole("button", { name: "Search by prefecture" })).toBeVisible();

  await moveApp("background");
  fakeLocation.status = "granted";
  await moveApp("active");
  await screen.findByText(SHIBUYA);
});

test("a phone that never answers gets guidance, and a late answer still counts", async () => {
  let answer;
  await openStores({ fix: new Promise((resolve) => (answer = resolve)) });
  await screen.findByText("Find stores near you");
  jest.useFakeTimers();
  await press("Use my location");
  await act(() => jest.advanceTimersByTimeAsync(9000));
  expect(screen.getByLabelText("Finding your location")).toBeVisible();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText("We could not find your location")).toBeVisible();
  expect(screen.getByRole("button", { name: "Search by prefecture" })).toBeVisible();

  jest.useRealTimers();
  answer(NAHA);
  await screen.findByText("すみれマート 那覇店");
});

test("a failed fix gets guidance too", async () => {
  const fix = Promise.reject(new Error("Current location is unavailable"));
  fix.catch(() => {});
  await openStores({ status: "granted", fix });
  await screen.findByText("We could not find your location");
  await expectPrefecturesOffered();
});

test.each([
  ["recent", 1000, "すみれマート 那覇店"],
  ["old", 86_400_000, SHIBUYA],
])("the last known position is used only if it is recent: %s", async (kind, age, nearest) => {
  await openStores({ status: "granted", last: { ...NAHA, timestamp: Date.now() - age } });
  expect(await screen.findByText(nearest)).toBeVisible();
});
