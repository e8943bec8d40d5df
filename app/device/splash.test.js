import { screen, waitFor } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { launch, launchSignedIn, quit, withDemo } from "../testing/phone";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

const demo = withDemo();

test("the splash goes once the first screen is there, without waiting for the server", async () => {
  await launchSignedIn(demo, { card: { balance_yen: 12_480 } });
  await screen.findByText("¥12,480");
  quit();
  await demo.api.put("/demo/faults", { fail: "hang" });
  SplashScreen.hide.mockClear();

  const launching = launch();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await launching;
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalledTimes(1));
  expect(screen.getByText("¥12,480")).toBeVisible();
});
