import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { fakeWakeLocks } from "expo-keep-awake";
import PayPanel from "./PayPanel";

jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));

test("the phone may sleep after ten untouched minutes", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  const pass = (minutes) => act(async () => jest.advanceTimersByTime(minutes * 60_000));
  const touch = () => fireEvent(screen.getByText("Getting your code…"), "touchStart");
  render(<PayPanel pay={{ view: "waiting" }} />);

  await pass(9);
  touch();
  await pass(9);
  expect(fakeWakeLocks.size).toBe(1);
  await pass(1);
  expect(fakeWakeLocks.size).toBe(0);
  touch();
  expect(fakeWakeLocks.size).toBe(1);
  jest.useRealTimers();
});
