import "react-native-gesture-handler/jestSetup";
import { act, screen, waitFor } from "@testing-library/react-native";
import { fakeNotifications as system } from "expo-notifications";
import { Platform } from "react-native";
import { advanceTo } from "../../../server/testing/days";
import { askForPush, pushState } from "../../hooks/push";
import { beginSession, signOut } from "../../hooks/session";
import {
  launch,
  launchSignedIn,
  moveApp,
  PASSWORD,
  press,
  quit,
  signIn,
  withDemo,
} from "../../testing/phone";
// Compiling the gesture libraries can outlast a wait, so it is done before the tests.
import "./FlyerScreen";

const demo = withDemo();
beforeEach(() => system.reset());

const TOKEN = `${Platform.OS}:device-token`;
const TITLE = "New flyers today";
const tokenOf = async (member) => (await member.api.get("/v1/me")).body.push_token;
const expectToken = (member, token) =>
  waitFor(async () => expect(await tokenOf(member)).toBe(token));
const notice = (name = TITLE) => screen.queryByRole("button", { name });
const listening = () => waitFor(() => expect(pushState.get()).not.toBeNull());

/** Pushes a new flyer to a member, and gives the push. */
async function pushFlyer(member, title = "朝市") {
  await advanceTo(demo.api, "09:00");
  const store = await demo.api.make("stores");
  await member.api.put(`/v1/my-stores/${store.id}`);
  await demo.api.make("flyers", { store_id: store.id, title });
  return (await member.api.get("/v1/push/inbox")).body.items[0];
}

test("permission is not asked at the start, then only once, and the token follows it", async () => {
  const member = await launchSignedIn(demo);
  await listening();
  expect([system.prompts, await tokenOf(member)]).toEqual([0, null]);
  await askForPush();
  await askForPush();
  expect([system.prompts, await tokenOf(member)]).toEqual([1, TOKEN]);
});

test("after a refusal, allowing pushes in the phone's settings registers the token", async () => {
  system.answer = false;
  const member = await launchSignedIn(demo);
  await listening();
  await askForPush();
  expect(await tokenOf(member)).toBeNull();
  system.granted = true;
  await moveApp("background", "active");
  await expectToken(member, TOKEN);
});

test("sign-out gives the token up, and each new sign-in sends it again", async () => {
  system.granted = true;
  const member = await launchSignedIn(demo);
  await expectToken(member, TOKEN);
  await act(async () => signOut());
  await expectToken(member, null);
  expect(system.isRegistered).toBe(false);
  await signIn(member);
  await expectToken(member, TOKEN);

  // Proving oneself again ends the older session, which clears the token however slow that is.
  const credentials = { email: member.user.email, password: PASSWORD };
  const { body } = await demo.api.post("/v1/auth/sign-in", credentials);
  await demo.api.put("/demo/faults", { delay_ms: 500, path: "/v1/auth/revoke" });
  system.token = "renewed";
  await act(async () => beginSession(body));
  await new Promise((resolve) => setTimeout(resolve, 1000));
  await expectToken(member, `${Platform.OS}:renewed`);
});

test("with no push service, the day's push is shown when the app opens, until dismissed", async () => {
  Object.assign(system, { granted: true, hasService: false });
  const member = await launchSignedIn(demo, { card: {} });
  quit();
  const push = await pushFlyer(member);
  await launch();
  await screen.findByText(push.body);
  await press("Dismiss notification");
  expect(notice()).toBeNull();

  await demo.api.make("notices", { title: "新米入荷", push: true });
  await launch();
  await screen.findByRole("button", { name: "Dismiss notification" });
  await press("Dismiss notification");
  expect([notice(), await tokenOf(member)]).toEqual([null, null]);
});

test("yesterday's push is not shown", async () => {
  const member = await launchSignedIn(demo, { card: {} });
  await pushFlyer(member);
  await launch();
  await screen.findByRole("button", { name: TITLE });
  await advanceTo(demo.api, "00:00");
  await moveApp("background", "active");
  await waitFor(() => expect(notice()).toBeNull());
});

test("a tap that starts the app opens the flyer, once", async () => {
  const member = await launchSignedIn(demo, { card: {} });
  quit();
  system.tap(await pushFlyer(member, "夕市"));
  await launch();
  await screen.findByLabelText("Page 1 of 1");
  expect(screen.getByText("夕市")).toBeVisible();
  await press("Back");
  await screen.findByRole("button", { name: "Member card" });
  expect([notice(), system.lastTap]).toEqual([null, null]);
});

test("a push that arrives at the till shows nothing until the member card is closed", async () => {
  const member = await launchSignedIn(demo, { card: {} });
  await listening();
  await press("Member card");
  const push = await pushFlyer(member);
  act(() => system.receive(push));
  expect(notice()).toBeNull();
  expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: false });

  await press(/^(Close|Back)$/);
  await press(TITLE);
  await screen.findByLabelText("Page 1 of 1");
});

test("a news push opens its notice, a coupon push Coupons, and an unknown one nothing", async () => {
  await launchSignedIn(demo, { card: {} });
  await listening();
  const { id } = await demo.api.make("notices", { body: "本文です" });
  await act(async () => system.tap({ id: "1", kind: "lottery" }));
  expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  await act(async () => system.tap({ id: "2", kind: "news", data: { notice_id: id } }));
  await screen.findByText("本文です");
  await act(async () => system.tap({ id: "3", kind: "coupon", data: { coupon_id: "any" } }));
  expect(await screen.findByRole("tab", { name: "Coupons" })).toBeSelected();
});
