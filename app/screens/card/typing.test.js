import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, ScrollView, TextInput } from "react-native";
import { lastFocused, openCardForm, submitCard, valueOf } from "../../testing/cardForm";
import { press, type, withDemo } from "../../testing/phone";

const demo = withDemo();
const HIDDEN = { includeHiddenElements: true };

let card;
beforeEach(async () => {
  TextInput.prototype.setSelection = jest.fn();
  ({ card } = await openCardForm(demo));
  TextInput.prototype.focus.mockClear();
});

/** A change as the phone reports it. A bar marks the caret. */
function edit(marked) {
  const [text, caret] = [marked.replace("|", ""), marked.indexOf("|")];
  const field = screen.getByLabelText("Card number");
  fireEvent(field, "change", { nativeEvent: { text, selection: { start: caret, end: caret } } });
  fireEvent.changeText(field, text);
}

test("digits group in fours and fill the picture, and the last moves on to the PIN", () => {
  expect(screen.getByText("The number and PIN are on the back")).toBeVisible();
  edit("00291|");
  expect(valueOf("Card number")).toBe("0029 1");
  expect(screen.getByTestId("card picture", HIDDEN)).toHaveTextContent("00291···········");
  expect(lastFocused()).toBeUndefined();
  edit("００２９ー１０００　２０００－３００３|");
  expect(valueOf("Card number")).toBe("0029 1000 2000 3003");
  expect(lastFocused()).toBe("PIN");
});

test("an edit in the middle keeps the caret and the focus", () => {
  edit("002910002000303|");
  edit("0029 17|000 2000 303");
  expect(valueOf("Card number")).toBe("0029 1700 0200 0303");
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(7, 7);
  expect(lastFocused()).toBeUndefined();
});

test("text that is being composed is left alone until the field is left", () => {
  const keys = "００２９ー１";
  for (let count = 1; count <= keys.length; count++) edit(`${keys.slice(0, count)}|`);
  expect(valueOf("Card number")).toBe(keys);
  fireEvent(screen.getByLabelText("Card number"), "blur");
  expect(valueOf("Card number")).toBe("0029 1");
});

test("too few or too many digits are explained and cost no attempt", async () => {
  await press("Register");
  screen.getByText("Enter the 16 digits on the back of your card.");
  expect(lastFocused()).toBe("Card number");
  await submitCard({ card_number: card.card_number.slice(1), pin: "0000" });
  screen.getByText("A card number has 16 digits. This has only 15.");
  await type("Card number", `${card.card_number}12`);
  screen.getByText("A card number has 16 digits. This has 18.");
  await press("Register");
  await submitCard({ ...card, pin: "12" });
  screen.getByText("The PIN has 4 digits.");
  await submitCard({ ...card, pin: "0000" });
  await screen.findByText(/4 tries left/);
});

test("a complaint goes as soon as its field is typed in, and a wrong PIN asks for the next", async () => {
  await press("Register");
  await type("Card number", "2900");
  expect(screen.queryByText(/16 digits|4 digits/)).toBeNull();
  await submitCard({ ...card, pin: "" });
  screen.getByText("The PIN has 4 digits.");
  await type("PIN", "0");
  expect(screen.queryByText(/4 digits/)).toBeNull();

  TextInput.prototype.focus.mockClear();
  await type("PIN", "0000");
  await press("Register");
  await screen.findByText(/4 tries left/);
  expect(lastFocused()).toBe("PIN");
});

test("the PIN is masked and tidied, and one that is too long is not cut to fit", async () => {
  expect(screen.getByLabelText("PIN").props.secureTextEntry).toBe(true);
  await type("PIN", "73915");
  expect(valueOf("PIN")).toBe("");
  screen.getByText("The PIN has 4 digits.");
  await type("PIN", " ７３ ９１");
  expect(valueOf("PIN")).toBe("7391");
  expect(screen.queryByText(/7391|^7$/, HIDDEN)).toBeNull();
});

test("the keyboard lifts the button, and the PIN scrolls into view above it", async () => {
  const lifts = [];
  for (let node = screen.getByRole("button", { name: "Register" }); node; node = node.parent) {
    lifts.push(node.props.behavior);
    expect(node.type).not.toBe(ScrollView);
  }
  expect(lifts).toContain("padding");

  TextInput.prototype.isFocused.mockReturnValueOnce(true);
  ScrollView.prototype.scrollToEnd.mockClear();
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(async () => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates }));
  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});
