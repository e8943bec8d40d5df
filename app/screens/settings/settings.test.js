import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeNotifications } from "expo-notifications";
import { Linking, Platform } from "react-native";
import { launch, launchSignedIn, moveApp, press, withDemo } from "../../testing/phone";

const demo = withDemo();
const onAndroid = Platform.OS === "android" ? test : test.skip;
beforeEach(() => fakeNotifications.reset());

const BLOCKED = /turned off in your phone's settings/;

test("switching a notification on asks for the system's permission", async () => {
  const member = await launchSignedIn(demo);
  await member.api.patch("/v1/me", { notify_coupons: false });
  await launch("settings");
  // The testing library does not know Android's switch by its role.
  const toggle = await screen.findByLabelText("Coupons");
  expect(fakeNotifications.prompts).toBe(0);

  fireEvent(toggle, "valueChange", true);
  await waitFor(async () =>
    expect((await member.api.get("/v1/me")).body).toMatchObject({
      notify_coupons: true,
      push_token: expect.stringContaining(fakeNotifications.token),
    }),
  );
  expect(fakeNotifications.prompts).toBe(1);
});

test("a refused permission is explained, leads to the settings, and mends on the way back", async () => {
  fakeNotifications.answer = false;
  Linking.openSettings.mockReset().mockResolvedValue();
  await launchSignedIn(demo);
  await press("Settings");
  await press("Allow notifications");
  await screen.findByText(BLOCKED);
  await press("Open settings");
  expect([fakeNotifications.prompts, Linking.openSettings.mock.calls.length]).toEqual([1, 1]);

  await moveApp("background");
  fakeNotifications.granted = true;
  await moveApp("active");
  await waitFor(() => expect(screen.queryByText(BLOCKED)).toBeNull());
});

onAndroid("a channel that is switched off counts as blocked", async () => {
  Object.assign(fakeNotifications, { granted: true, channels: ["offers"], isChannelOff: true });
  await launchSignedIn(demo);
  await press("Settings");
  expect(await screen.findByText(BLOCKED)).toBeVisible();
});
