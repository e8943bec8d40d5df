import "react-native-gesture-handler/jestSetup";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { makePdf } from "../../../server/testing/pdfs";
import { launch, press, withDemo } from "../../testing/phone";
import { dateRange } from "../../utils/japanTime";
import { moveBy, WHOLE, zoomAt } from "./zoom";
// Compiling the gesture libraries can outlast a wait, so it is done before the tests.
import "./FlyerScreen";

const demo = withDemo();

async function openSample() {
  const [flyer] = (await demo.api.get("/v1/stores/supermarket-shibuya")).body.flyers;
  await launch(`flyers/${flyer.id}`);
  return flyer;
}

const button = (name) => screen.getByRole("button", { name });
const gesture = (id, events) => act(async () => fireGestureHandler(getByGestureTestId(id), events));
const swipeLeft = () =>
  gesture(
    "drag",
    [0, -5, -200, -200].map((translationX) => ({ translationX, numberOfPointers: 1 })),
  );

test("a guest sees the dates and turns the pages", async () => {
  const flyer = await openSample();
  await screen.findByText(`Valid ${dateRange(flyer.valid_from, flyer.valid_to)}`);
  expect(button("Previous page")).toBeDisabled();
  expect(screen.queryByRole("button", { name: "Open the original PDF" })).toBeNull();
  await swipeLeft();
  await screen.findByLabelText("Page 2 of 2");
  expect(button("Next page")).toBeDisabled();
  await press("Previous page");
  await screen.findByText("1 / 2");
});

test("a pinch zooms in, and a drag then moves the page instead of turning it", async () => {
  await openSample();
  await screen.findByText("1 / 2");
  expect(button("Zoom out")).toBeDisabled();
  await gesture("pinch", [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 2 }]);
  await waitFor(() => expect(button("Zoom out")).toBeEnabled());
  await swipeLeft();
  expect(screen.getByText("1 / 2")).toBeVisible();
  await press("Next page");
  expect(button("Zoom out")).toBeDisabled();
});

test("zooming holds the point under the fingers, and the page never leaves the frame", () => {
  const frame = { width: 400, height: 600 };
  const view = zoomAt(WHOLE, 3, { x: 100, y: -50 }, frame, 1);
  expect(view).toEqual({ scale: 3, x: -200, y: 100 });
  expect(moveBy(view, -999, 999, frame, 1)).toEqual({ scale: 3, x: -400, y: 300 });
  const whole = zoomAt(view, 0.2, { x: 9, y: 9 }, frame, 1);
  expect([whole.scale, Math.abs(whole.x), Math.abs(whole.y)]).toEqual([1, 0, 0]);
});

test("a page that fails to load can be tried again", async () => {
  await openSample();
  fireEvent(await screen.findByLabelText("Page 1 of 2"), "error", { nativeEvent: {} });
  await press("Try again");
  await screen.findByLabelText("Page 1 of 2");
});

test("the original PDF opens in a web view on iOS, and outside the app on Android", async () => {
  const file_url = `data:;base64,${makePdf([""]).toString("base64")}`;
  const flyer = await demo.api.make("flyers", { file_url });
  Linking.openURL.mockResolvedValue(true);
  await launch(`flyers/${flyer.id}`);
  await press("Open the original PDF");
  const address = demo.url + flyer.file_url;
  const inside = screen.queryByTestId("web view")?.props.source.uri;
  const outside = Linking.openURL.mock.calls[0]?.[0];
  expect([inside, outside]).toEqual(
    Platform.OS === "ios" ? [address, undefined] : [undefined, address],
  );
});

test("a server that is down offers another try, and an ended flyer says so", async () => {
  const { id } = await demo.api.make("flyers", {
    valid_from: "2020-01-01",
    valid_to: "2020-01-07",
  });
  await demo.api.put("/demo/faults", { fail: "error" });
  await launch(`flyers/${id}`);
  await screen.findByText("That did not load");
  await demo.api.put("/demo/faults", {});
  await press("Try again");
  await screen.findByText("This flyer is not available");
});
