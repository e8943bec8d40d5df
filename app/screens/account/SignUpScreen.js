import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Field from "../../components/Field";
import Page from "../../components/Page";
import words from "../../strings/account";
import Greeting from "./Greeting";
import { useEmailField } from "./useEmailField";
import { useMailLink } from "./useMailLink";

export default function SignUpScreen() {
  const email = useEmailField();
  const link = useMailLink(email.check);
  return (
    <Page footer={<Button label={words.sendLink} isBusy={link.isBusy} onPress={link.run} />}>
      <Greeting title={words.greetingNew} line={words.introNew} />
      <Card isForm>
        <Field {...email.props} enterKeyHint="send" onSubmitEditing={() => link.run()} />
        <Banner message={link.error?.message} />
      </Card>
    </Page>
  );
}
