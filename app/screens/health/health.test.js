import { screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { Linking, Platform } from "react-native";
import { fakeHealth } from "../../testing/healthStore";
import {
  everythingStored,
  launch,
  launchSignedIn,
  moveApp,
  press,
  withDemo,
} from "../../testing/phone";
import { DAY, shortDate } from "../../utils/japanTime";

const demo = withDemo();
const isIos = Platform.OS === "ios";
const onIos = isIos ? test : test.skip;
const NOW = Date.now();
const ago = (days) => new Date(NOW - days * DAY);

const RECORDS = [
  { kind: "height", value: 1.7, at: ago(900) },
  { kind: "height", value: 1.723, at: ago(400) },
  { kind: "weight", value: 80, at: ago(45) },
  { kind: "weight", value: 68.4, at: ago(20) },
  { kind: "weight", value: 66.75, at: ago(2) },
  { kind: "fat", value: 17.5, at: ago(3) },
  { kind: "pressure", high: 131, low: 87, at: ago(10) },
  { kind: "pressure", high: 119, low: 74, at: ago(1) },
];

beforeEach(() => {
  fakeHealth.reset();
  Linking.openSettings.mockReset().mockResolvedValue();
});

async function openHealth(store) {
  Object.assign(fakeHealth, { records: RECORDS }, store);
  await launchSignedIn(demo);
  expect(fakeHealth.prompts).toBe(0);
  await launch("health");
}

const shows = async (...parts) =>
  expect(await screen.findByLabelText(parts.join(", "))).toBeVisible();

test("shows each newest reading in Japan's units, however old, and works out the BMI", async () => {
  await openHealth();
  await shows("Height", "172.3 cm", shortDate(ago(400)));
  await shows("Weight", "66.8 kg", shortDate(ago(2)));
  await shows("Body fat", "17.5 %", shortDate(ago(3)));
  await shows("BMI", "22.5", `${shortDate(ago(2))} · Calculated`);
  await shows("Systolic", "119 mmHg", shortDate(ago(1)));
  await shows("Diastolic", "74 mmHg", shortDate(ago(1)));
  expect(fakeHealth.prompts).toBe(1);
});

test("the charts cover 30 days and nothing older", async () => {
  await openHealth();
  await shows("Weight went from 68.4 kg to 66.8 kg");
  await shows("Systolic went from 131 mmHg to 119 mmHg", "Diastolic went from 87 mmHg to 74 mmHg");

  fakeHealth.records = [RECORDS[2]];
  await moveApp("background", "active");
  await shows("Weight", "80.0 kg", shortDate(ago(45)));
  expect(screen.getAllByText("Nothing was recorded in the last 30 days.")).toHaveLength(2);
});

test("the newest of more readings than one page holds is the one shown", async () => {
  const many = Array.from({ length: 2500 }, (_, index) => ({
    kind: "weight",
    value: index === 0 ? 59 : 60,
    at: ago(1 + index / 100),
  }));
  await openHealth({ records: many });
  await shows("Weight", "59.0 kg", shortDate(ago(1)));
});

onIos("a stored BMI is shown as stored", async () => {
  await openHealth({ records: [...RECORDS, { kind: "bmi", value: 24.1, at: ago(60) }] });
  await shows("BMI", "24.1", shortDate(ago(60)));
});

onIos("a quantity that cannot be read leaves the others", async () => {
  await openHealth({ failing: ["pressure"] });
  await shows("Weight", "66.8 kg", shortDate(ago(2)));
  await shows("Systolic", "No data");
});

test("a partial grant shows what it allows, and no BMI without a height", async () => {
  await openHealth({ willAllow: ["weight"] });
  await shows("Weight", "66.8 kg", shortDate(ago(2)));
  expect(screen.getAllByText("No data")).toHaveLength(5);
});

test("a refusal leads to the settings, is not asked again, and mends on the way back", async () => {
  await openHealth({ willAllow: [] });
  await screen.findByText(/allow this app to read/i);
  expect(screen.queryAllByText("No data")).toHaveLength(isIos ? 6 : 0);
  expect(screen.getByText("Nothing leaves your phone")).toBeVisible();
  await launch("health");
  await press("Open settings");
  const opened = () => (isIos ? Linking.openSettings.mock.calls.length : fakeHealth.settingsOpened);
  await waitFor(() => expect(opened()).toBe(1));

  await moveApp("background");
  fakeHealth.allowed = ["weight"];
  await moveApp("active");
  await shows("Weight", "66.8 kg", shortDate(ago(2)));
  expect(fakeHealth.prompts).toBe(1);
});

test.each([{ isSupported: false }, { isLinked: false }])("%j is unsupported", async (store) => {
  await openHealth(store);
  await screen.findByText("Not available on this phone");
  await press("Open settings");
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
  expect(fakeHealth.prompts).toBe(0);
});

test("a store that fails says so, and can be tried again", async () => {
  await openHealth({ failing: fakeHealth.willAllow });
  await screen.findByText("The phone's health store could not be read.");
  fakeHealth.failing = [];
  await press("Try again");
  await shows("Weight", "66.8 kg", shortDate(ago(2)));
});

test("no reading reaches the network or the phone's storage", async () => {
  // Digits that no id, token or time will hold by chance.
  const [value, high] = [71.234567891, 143.987654321];
  const sent = jest.spyOn(axios.Axios.prototype, "_request");
  await openHealth({
    records: [
      { kind: "weight", value, at: ago(1) },
      { kind: "pressure", high, low: 91, at: ago(1) },
    ],
  });
  await shows("Weight", "71.2 kg", shortDate(ago(1)));
  await moveApp("background", "active");
  await press("Back");
  await screen.findByRole("button", { name: "Settings" });

  const requests = sent.mock.calls.map(([{ method = "get", url, params, data }]) => {
    return { method, url, params, data };
  });
  sent.mockRestore();
  const writes = requests.filter(({ method }) => method !== "get").map(({ url }) => url);
  expect(writes.filter((url) => url !== "/v1/me")).toEqual(["/v1/auth/sign-in"]);
  expect(JSON.stringify(requests) + (await everythingStored())).not.toMatch(
    /71\.234|143\.987|weight|systolic|mmHg/i,
  );
});
