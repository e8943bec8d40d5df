import { act, waitFor } from "@testing-library/react-native";
import { fakeConnection } from "expo-network";
import { fakeNotifications } from "expo-notifications";
import { session, signOut } from "../../hooks/session";
import {
  everythingStored,
  launch,
  launchSignedIn,
  moveApp,
  signIn,
  withDemo,
} from "../../testing/phone";

const demo = withDemo();
beforeEach(() => Object.assign(fakeNotifications, { granted: true }));

const pushTokenOf = async (member) => (await member.api.get("/v1/me")).body.push_token;
const statusOf = async (token) => (await demo.api.as(token).get("/v1/me")).status;

/** A member whose phone has a push token, and has signed out without the server hearing of it. */
async function signOutUnheard() {
  const member = await launchSignedIn(demo);
  await waitFor(async () => expect(await pushTokenOf(member)).not.toBeNull());
  const { token, revocationKey } = session.get().account;
  await demo.api.put("/demo/faults", { fail: "hang", path: "/v1/auth/revoke" });
  await act(async () => signOut());
  await waitFor(async () => expect(await everythingStored()).not.toContain(token));
  await waitFor(async () => expect(await everythingStored()).toContain(revocationKey));
  await demo.api.put("/demo/faults", { fail: "error", path: "/v1/auth/revoke" });
  expect(await statusOf(token)).toBe(200);
  return { member, token, revocationKey };
}

test.each([
  ["the connection returns", () => act(async () => fakeConnection(true))],
  ["the app comes back in front", () => moveApp("background", "active")],
  ["the app next starts", () => launch()],
])("a sign-out that the server missed reaches it when %s", async (when, cause) => {
  const { member, token, revocationKey } = await signOutUnheard();
  await demo.api.put("/demo/faults", {});
  await cause();
  await waitFor(async () => expect(await everythingStored()).not.toContain(revocationKey));
  expect([await statusOf(token), await pushTokenOf(member)]).toEqual([401, null]);
  expect(session.get().account).toBeNull();
});

test("a late sign-out leaves a newer sign-in its session and its pushes", async () => {
  const { member, token } = await signOutUnheard();
  fakeNotifications.token = "renewed";
  await signIn(member);
  await waitFor(async () => expect(await pushTokenOf(member)).toContain("renewed"));

  await demo.api.put("/demo/faults", {});
  await act(async () => fakeConnection(true));
  await waitFor(async () => expect(await statusOf(token)).toBe(401));
  await waitFor(async () => expect(await pushTokenOf(member)).toContain("renewed"));
  expect(await statusOf(session.get().account.token)).toBe(200);
});
