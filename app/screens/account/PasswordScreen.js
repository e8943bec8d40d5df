import { useState } from "react";
import { putPassword } from "../../api/account";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import { useSession } from "../../hooks/session";
import { useWrite } from "../../hooks/useWrite";
import { useGoBack } from "../../navigation/useGoBack";
import words from "../../strings/account";
import common from "../../strings/common";
import SecretField from "./SecretField";
import { useMailLink } from "./useMailLink";

export default function PasswordScreen() {
  const { account } = useSession();
  const goBack = useGoBack();
  const [password, setPassword] = useState("");
  const [lengthError, setLengthError] = useState();
  const [isSaved, setSaved] = useState(false);
  const save = useWrite(putPassword);
  const link = useMailLink(() => account.email);

  async function submit() {
    const { length } = [...password];
    const fits = length >= 8 && length <= 128;
    setLengthError(fits ? undefined : words.passwordLength);
    if (fits) setSaved(await save.run(password));
  }

  if (isSaved) {
    return (
      <Page title={words.password} footer={<Button label={common.done} onPress={goBack} />}>
        <EmptyState icon="checkmark" tint="good" title={words.savedTitle} />
      </Page>
    );
  }
  const footer =
    save.error?.code === "sign_in_again" ? (
      <Button
        label={words.confirmByMail}
        isBusy={link.isBusy}
        onPress={async () => (await link.run()) && save.clearError()}
      />
    ) : (
      <Button label={words.savePassword} isBusy={save.isBusy} onPress={submit} />
    );
  return (
    <Page title={words.password} footer={footer}>
      <Card isForm>
        <SecretField
          label={words.newPassword}
          value={password}
          onChangeText={(text) => {
            setPassword(text);
            setLengthError(undefined);
          }}
          error={lengthError}
          hint={words.passwordRule}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
        <Banner message={(link.error ?? save.error)?.message} />
      </Card>
    </Page>
  );
}
