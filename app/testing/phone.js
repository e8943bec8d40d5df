import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { fakeKeychain } from "expo-secure-store";
import { Linking } from "react-native";
import App from "../App";
import { moveApp } from "./appState";

export const PASSWORD = "a test password";

export { moveApp };

/**
 * Runs a real demo server for this test file, and starts each test on a blank phone. The returned
 * object has the server's `api` client once the tests run.
 */
export function withDemo(settings) {
  const demo = {};
  beforeAll(async () => {
    Object.assign(demo, await global.startDemo(settings));
    Constants.expoConfig.extra.apiUrl = demo.url;
  });
  beforeEach(async () => {
    await demo.api.put("/demo/faults", {});
    await AsyncStorage.clear();
    fakeKeychain.reset();
    await moveApp("active");
  });
  return demo;
}

let running;

/** A cold start, perhaps from a deep link such as "card/member". Storage stays as it is. */
export async function launch(path) {
  running?.unmount();
  Linking.getInitialURL.mockResolvedValue(path ? `retailloyalty://${path}` : null);
  running = render(<App />);
  await act(async () => {});
}

export const quit = () => running.unmount();

export const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function signIn(member) {
  await type("E-mail", member.user.email);
  await type("Password", PASSWORD);
  await press("Sign in");
  await screen.findByRole("button", { name: "Settings" });
}

/** Makes a member from `/demo/members` fields and signs in through the form, ending on Home. */
export async function launchSignedIn(demo, fields) {
  const member = await demo.api.member({ password: PASSWORD, ...fields });
  await launch("sign-in");
  await signIn(member);
  return member;
}

/** Everything that the app has stored on the phone, as one text. */
export async function everythingStored() {
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([...plain, ...fakeKeychain.entries]);
}
