import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeNotifications } from "expo-notifications";
import { launch, launchSignedIn, withDemo } from "../../testing/phone";

const demo = withDemo();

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
