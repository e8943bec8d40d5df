import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";
import { getQuote } from "../../api/points";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Field from "../../components/Field";
import Txt from "../../components/Txt";
import { useWrite } from "../../hooks/useWrite";
import common from "../../strings/common";
import words from "../../strings/points";
import { toHalfWidth } from "../../utils/numbers";

/** Asks how many app points to exchange, and hands the server's quote for them to `onQuote`. */
export default function LoyaltyForm({ points, needsCard, typed, onType, onQuote }) {
  const navigation = useNavigation();
  const [isMalformed, setMalformed] = useState(false);
  const quote = useWrite(async (amount) => onQuote(await getQuote(amount)));

  function change(text) {
    setMalformed(false);
    quote.clearError();
    onType(text);
  }

  function submit() {
    const digits = toHalfWidth(typed).replace(/[\s,]/g, "");
    if (!/^\d{1,9}$/.test(digits)) return setMalformed(true);
    Keyboard.dismiss();
    quote.run(Number(digits));
  }

  return (
    <Card isForm>
      <Txt kind="heading">{words.loyaltyPoints}</Txt>
      <Txt kind="note" tone="muted">
        {words.rateLine(words.ranks[points.rank], points.exchange_rate)}
      </Txt>
      {needsCard ? (
        <>
          <Txt kind="note">{words.needsCard}</Txt>
          <Button label={common.registerCard} onPress={() => navigation.navigate("RegisterCard")} />
        </>
      ) : (
        <>
          <Field
            label={words.amount}
            value={typed}
            onChangeText={change}
            onSubmitEditing={submit}
            inputMode="numeric"
            returnKeyType="done"
            error={isMalformed ? words.notANumber : quote.error?.message}
            hint={words.amountHint}
            trailing={
              <Button look="link" label={words.all} onPress={() => change(`${points.balance}`)} />
            }
          />
          <Button label={words.forLoyaltyPoints} isBusy={quote.isBusy} onPress={submit} />
        </>
      )}
    </Card>
  );
}
