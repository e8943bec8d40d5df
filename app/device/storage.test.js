import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { fakeKeychain } from "expo-secure-store";
import { launch, press, withDemo } from "../testing/phone";
import format1 from "../testing/stored/format-1.json";

const demo = withDemo();

const asStored = (entries) =>
  Object.entries(entries).map(([key, entry]) => [key, JSON.stringify(entry)]);

// Phones hold this data. If a change breaks the test, migrate the data; do not edit the fixture.
test("what release 0.1 stored opens to the member card while the server hangs", async () => {
  for (const [key, text] of asStored(format1.keychain)) fakeKeychain.entries.set(key, text);
  await AsyncStorage.multiSet(asStored(format1.asyncStorage));
  await demo.api.put("/demo/faults", { fail: "hang" });

  await launch();
  expect(await screen.findByText("¥12,480")).toBeVisible();
  await press("Member card");
  expect(await screen.findByLabelText("Member barcode")).toBeVisible();
  expect(screen.getByText("2997 8604 6210 7893")).toBeVisible();
});
