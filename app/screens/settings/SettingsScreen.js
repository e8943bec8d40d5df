import { useState } from "react";
import { meRead } from "../../api/account";
import Button from "../../components/Button";
import Page from "../../components/Page";
import Row from "../../components/Row";
import RowGroup from "../../components/RowGroup";
import Sheet from "../../components/Sheet";
import { signOut, useSession } from "../../hooks/session";
import { useRead } from "../../hooks/useRead";
import accountWords from "../../strings/account";
import common from "../../strings/common";
import words from "../../strings/settings";

export default function SettingsScreen({ navigation }) {
  const { account } = useSession();
  const me = useRead(meRead);
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Page title={common.settings}>
      <RowGroup title={words.account}>
        <Row icon="mail-outline" title={account.email} />
        <Row
          icon="key-outline"
          title={me.data?.has_password ? accountWords.changePassword : accountWords.setPassword}
          onPress={() => navigation.navigate("Password")}
        />
      </RowGroup>
      <Button
        look="danger"
        icon="log-out-outline"
        label={words.signOut}
        onPress={() => setLeaving(true)}
      />
      {isLeaving ? (
        <Sheet
          icon="log-out-outline"
          tint="pink"
          title={words.signOutTitle}
          message={words.signOutMessage}
          confirm={{ look: "danger", label: words.signOut, onPress: signOut }}
          onClose={() => setLeaving(false)}
        />
      ) : null}
    </Page>
  );
}
