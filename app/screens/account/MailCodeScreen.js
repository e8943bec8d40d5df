import { useEffect, useEffectEvent, useState } from "react";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Field from "../../components/Field";
import Page from "../../components/Page";
import Txt from "../../components/Txt";
import { useSession } from "../../hooks/session";
import { addressAskedFor, askForLink, signInWithMail } from "../../hooks/signIn";
import { useWrite } from "../../hooks/useWrite";
import { useGoBack } from "../../navigation/useGoBack";
import words from "../../strings/account";
import common from "../../strings/common";
import { digitsIn } from "../../utils/cardNumber";
import { useEmailField } from "./useEmailField";

/** Takes the mailed code. A link opens here too, and signs in only on the phone that asked for it. */
export default function MailCodeScreen({ route }) {
  const token = route.params?.token;
  const { account } = useSession();
  const goBack = useGoBack();
  const [askedFor, setAskedFor] = useState();
  const email = useEmailField();
  const [typed, setTyped] = useState("");
  const [codeError, setCodeError] = useState();
  const [wasResent, setResent] = useState(false);

  const resend = useWrite(() => askForLink(askedFor));
  const signIn = useWrite(async (proof) => {
    await signInWithMail(proof);
    // A new account restarts the navigation by itself; one that was only confirmed goes back.
    if (account) goBack();
  });

  const openLink = useEffectEvent((address) => {
    setAskedFor(address ?? null);
    if (token && address) signIn.run({ email: address, token });
  });
  useEffect(() => {
    addressAskedFor().then((address) => openLink(address));
  }, [token]);

  function changeCode(text) {
    setTyped(text);
    setCodeError(undefined);
    signIn.clearError();
  }

  function sendAgain() {
    // A new mail ends the earlier code, and what was said of it.
    changeCode("");
    resend.run().then(setResent);
  }

  function submit() {
    setResent(false);
    const address = askedFor ?? email.check();
    const code = digitsIn(typed);
    setCodeError(code.length === 8 ? undefined : words.codeInvalid);
    if (address && code.length === 8) signIn.run({ email: address, code });
  }

  if (askedFor === undefined) return <Page title={words.checkMail} />;
  return (
    <Page
      title={words.checkMail}
      footer={<Button label={common.signIn} isBusy={signIn.isBusy} onPress={submit} />}
    >
      <Txt tone="muted">{askedFor ? words.sentTo(askedFor) : words.otherPhone}</Txt>
      <Card isForm>
        {askedFor ? null : <Field {...email.props} />}
        <Field
          label={words.code}
          value={typed}
          onChangeText={changeCode}
          error={codeError}
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={submit}
        />
        <Banner message={(signIn.error ?? resend.error)?.message} />
        <Banner tint="good" message={wasResent && words.sentAgain} />
      </Card>
      {askedFor ? (
        <Button look="link" label={words.sendAgain} isBusy={resend.isBusy} onPress={sendAgain} />
      ) : null}
    </Page>
  );
}
