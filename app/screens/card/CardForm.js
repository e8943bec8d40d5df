import { useCallback, useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Page from "../../components/Page";
import { useScannedNumber } from "../../hooks/useCardScan";
import common from "../../strings/common";
import words from "../../strings/registration";
import { CARD_DIGITS, PIN_DIGITS } from "../../utils/cardNumber";
import CardPicture from "./CardPicture";
import NumberField from "./NumberField";
import PinBoxes from "./PinBoxes";

function messageOf({ message, details: { support_contact: contact } }) {
  return contact ? `${message}\n${words.support(contact)}` : message;
}

/** The number and PIN, for a `registration` from `useRegistration`. */
export default function CardForm({ number, onNumber, registration, onScan }) {
  const { isBusy, error, clearError, retry } = registration;
  const [pin, setPin] = useState("");
  // The field at which Register stopped. It is not scolded while it is being put right.
  const [checked, setChecked] = useState(null);
  const numberInput = useRef(null);
  const pinInput = useRef(null);
  const scroll = useRef(null);

  // The PIN and any refusal are at the bottom, where the keyboard would hide them.
  const showEnd = useCallback(() => scroll.current?.scrollToEnd(), []);
  useEffect(() => {
    const opening = Keyboard.addListener("keyboardDidShow", () => {
      if (pinInput.current.isFocused()) showEnd();
    });
    return () => opening.remove();
  }, [showEnd]);
  useEffect(() => {
    if (error) requestAnimationFrame(showEnd);
    if (error?.details.attempts_left) pinInput.current.focus();
  }, [error, showEnd]);

  useScannedNumber((scanned) => {
    onNumber(scanned);
    clearError();
    pinInput.current.focus();
  });

  function changeNumber(digits) {
    onNumber(digits);
    if (digits === number) return;
    setChecked(null);
    clearError();
  }

  function changePin(digits) {
    setPin(digits);
    setChecked(null);
  }

  async function submit() {
    if (isBusy) return;
    const [hasNumber, hasPin] = [number.length === CARD_DIGITS, pin.length === PIN_DIGITS];
    if (!hasNumber || !hasPin) {
      setChecked(hasNumber ? "pin" : "number");
      (hasNumber ? pinInput : numberInput).current.focus();
    } else if (!(await registration.submit({ card_number: number, pin }))) {
      setPin("");
    }
  }

  const [label, onPress] = retry && !pin ? [common.tryAgain, retry] : [words.register, submit];
  return (
    <Page
      title={common.registerCard}
      scrollRef={scroll}
      footer={<Button label={label} isBusy={isBusy} onPress={onPress} />}
    >
      <CardPicture number={number} />
      <Card isForm>
        <NumberField
          ref={numberInput}
          digits={number}
          wasChecked={checked === "number"}
          onDigits={changeNumber}
          onFilled={() => pinInput.current.focus()}
        />
        <Button look="outline" icon="scan-outline" label={words.scan} onPress={onScan} />
        <PinBoxes
          ref={pinInput}
          pin={pin}
          wasChecked={checked === "pin"}
          onPin={changePin}
          onFocus={showEnd}
          onSubmit={submit}
        />
        <Banner message={error && messageOf(error)} />
      </Card>
    </Page>
  );
}
