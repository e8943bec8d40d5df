import { act, render, screen } from "@testing-library/react-native";
import Countdown from "./Countdown";
import GlidingFill from "./GlidingFill";

jest.useFakeTimers();
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test("the rail is drawn without Reanimated at first, and then glides with the time left", async () => {
  render(<Countdown msLeft={300_000} lifeMs={300_000} />);
  expect(screen.UNSAFE_queryByType(GlidingFill)).toBeNull();
  await wait(3000);

  screen.rerender(<Countdown msLeft={75_000} lifeMs={300_000} />);
  await wait(1000);
  const [fill] = screen.UNSAFE_getByType(GlidingFill).findAllByType("View");
  expect(fill.props.jestAnimatedStyle.value).toEqual({ transform: [{ translateX: "-75%" }] });
  expect(screen.getByText("1:15")).toBeVisible();
});
