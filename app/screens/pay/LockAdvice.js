import { StyleSheet } from "react-native";
import Button from "../../components/Button";
import Card from "../../components/Card";
import PageBody from "../../components/PageBody";
import Txt from "../../components/Txt";
import { useAnnouncement } from "../../components/useAnnouncement";
import { openSystemSettings } from "../../device/systemSettings";
import common from "../../strings/common";
import words from "../../strings/pay";
import { space } from "../../theme";

/** Why the phone asks who is holding it, or what to do when that did not work. */
export default function LockAdvice({ pay: { lock, send } }) {
  const refusal = words.lockRefusals[lock];
  useAnnouncement(refusal);
  const button =
    lock === "missing" ? (
      <Button label={common.openSettings} onPress={openSystemSettings} />
    ) : (
      <Button label={words.unlock} icon="lock-open-outline" onPress={() => send("retried")} />
    );
  return (
    <PageBody style={styles.body} footer={refusal ? button : null}>
      <Card isForm>
        <Txt center>{refusal ?? words.lockReason}</Txt>
      </Card>
    </PageBody>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: space.gutter } });
