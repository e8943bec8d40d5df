import { useState } from "react";
import { postReferral } from "../../api/referral";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Field from "../../components/Field";
import Txt from "../../components/Txt";
import { useWrite } from "../../hooks/useWrite";
import words from "../../strings/referral";

/** Where a friend's code is entered, for as long as one still can be. */
export default function FriendCodeForm({ referral }) {
  const [typed, setTyped] = useState("");
  const [isMissing, setMissing] = useState(false);
  const [isApplied, setApplied] = useState(false);
  const apply = useWrite(postReferral);

  function change(text) {
    setTyped(text);
    setMissing(false);
    apply.clearError();
  }

  async function submit() {
    setMissing(!typed.trim());
    if (typed.trim() && (await apply.run(typed))) setApplied(true);
  }

  if (isApplied || referral.referred) return <Banner tint="good" message={words.applied} />;
  if (!referral.can_enter) return <Banner message={apply.error?.message} />;
  return (
    <Card isForm>
      <Txt kind="heading">{words.invited}</Txt>
      <Field
        label={words.friendCode}
        value={typed}
        onChangeText={change}
        onSubmitEditing={submit}
        maxLength={100}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        error={isMissing ? words.missingCode : apply.error?.message}
        hint={words.friendCodeHint}
      />
      <Button look="outline" label={words.apply} isBusy={apply.isBusy} onPress={submit} />
    </Card>
  );
}
