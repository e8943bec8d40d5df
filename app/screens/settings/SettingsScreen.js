import { meRead } from "../../api/account";
import Page from "../../components/Page";
import ReadStatus from "../../components/ReadStatus";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import { useSession } from "../../hooks/session";
import { useRead } from "../../hooks/useRead";
import accountWords from "../../strings/account";
import common from "../../strings/common";
import words from "../../strings/settings";
import CardSettings from "../card/CardSettings";
import Notifications from "./Notifications";
import WaysOut from "./WaysOut";

export default function SettingsScreen({ navigation }) {
  const { account } = useSession();
  const me = useRead(meRead);
  return (
    <Page title={common.settings}>
      <ReadStatus read={me} />
      {me.data ? <Notifications user={me.data} /> : null}
      <CardSettings />
      <RowGroup title={words.account}>
        <Row icon="mail-outline" title={accountWords.email} caption={account.email} />
        <Row
          icon="key-outline"
          title={me.data?.has_password ? accountWords.changePassword : accountWords.setPassword}
          onPress={() => navigation.navigate("Password")}
        />
      </RowGroup>
      <WaysOut />
    </Page>
  );
}
