import { screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { launchSignedIn, press, type } from "./phone";

/** A member without a card, on the registration form, and a card whose PIN is 7391. */
export async function openCardForm(demo) {
  const card = await demo.api.make("cards", { pin: "7391", balance_yen: 12_480, points: 1260 });
  const member = await launchSignedIn(demo);
  await press("Register card");
  await screen.findByLabelText("Card number");
  return { member, card };
}

export async function submitCard({ card_number, pin }) {
  await type("Card number", card_number);
  await type("PIN", pin);
  await press("Register");
}

export const valueOf = (label) => screen.getByLabelText(label).props.value;

/** The label of the field that was last given the focus. */
export const lastFocused = () =>
  TextInput.prototype.focus.mock.contexts.at(-1)?.props.accessibilityLabel;

export const expectHomeWithCard = async () =>
  expect(await screen.findByText("Your card is registered and ready to use.")).toBeVisible();
