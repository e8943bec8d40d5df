import { useRef, useState } from "react";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Field from "../../components/Field";
import Page from "../../components/Page";
import Txt from "../../components/Txt";
import { useSession } from "../../hooks/session";
import { signInWithPassword } from "../../hooks/signIn";
import { useWrite } from "../../hooks/useWrite";
import words from "../../strings/account";
import common from "../../strings/common";
import Greeting from "./Greeting";
import SecretField from "./SecretField";
import { useEmailField } from "./useEmailField";
import { useMailLink } from "./useMailLink";

export default function SignInScreen({ navigation }) {
  const { ended } = useSession();
  const email = useEmailField();
  const [password, setPassword] = useState("");
  const [hasTried, setTried] = useState(false);
  const passwordInput = useRef();
  const link = useMailLink(email.check);
  const signIn = useWrite(async () => {
    setTried(true);
    const address = email.check();
    if (address && password) await signInWithPassword(address, password);
  });

  return (
    <Page>
      {ended === "deleted" ? (
        <Greeting title={common.signIn} />
      ) : (
        <Greeting title={words.greeting} line={words.intro} />
      )}
      <Banner tint="warning" message={ended === "expired" && words.sessionEnded} />
      <Banner tint="good" message={ended === "deleted" && words.accountDeleted} />
      <Card isForm>
        <Field
          {...email.props}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current.focus()}
        />
        <SecretField
          ref={passwordInput}
          label={words.password}
          value={password}
          onChangeText={setPassword}
          error={hasTried && !password && words.passwordMissing}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => signIn.run()}
        />
        <Banner message={signIn.error?.message} />
        <Button label={common.signIn} isBusy={signIn.isBusy} onPress={signIn.run} />
        <Txt kind="caption" tone="muted" center>
          {words.linkHint}
        </Txt>
        <Banner message={link.error?.message} />
        <Button look="outline" label={words.sendLink} isBusy={link.isBusy} onPress={link.run} />
      </Card>
      <Button
        look="link"
        label={common.createAccount}
        onPress={() => navigation.navigate("SignUp")}
      />
    </Page>
  );
}
