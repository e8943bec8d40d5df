import { screen, waitFor } from "@testing-library/react-native";
import { fakeClipboard } from "expo-clipboard";
import { fakeShareSheet } from "react-native-share";
import { launch, launchSignedIn, press, withDemo } from "../../testing/phone";

const demo = withDemo();

async function openReferral(outcome) {
  Object.assign(fakeShareSheet, { outcome, messages: [] });
  const { user } = await launchSignedIn(demo);
  await press("App points");
  await press("Refer a friend");
  await screen.findByText(user.referral_code);
  return user.referral_code;
}

test("the code can be copied, also with no connection", async () => {
  const code = await openReferral("shared");
  await demo.api.put("/demo/faults", { fail: "error" });
  await launch("referral");
  await press("Copy");
  await screen.findByText("Code copied.");
  expect(fakeClipboard.text).toBe(code);
});

test.each(["shared", "cancelled"])("a share sheet that is %s shows no error", async (outcome) => {
  const code = await openReferral(outcome);
  await press("Share");
  await waitFor(() => expect(fakeShareSheet.messages).toEqual([expect.stringContaining(code)]));
  expect(screen.queryByText(/Sharing is not available/)).toBeNull();
});

test("a share sheet that cannot open points to Copy", async () => {
  await openReferral("broken");
  await press("Share");
  expect(await screen.findByText(/Copy the code instead/)).toBeVisible();
});
