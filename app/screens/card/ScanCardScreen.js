import { useEffect } from "react";
import { Keyboard } from "react-native";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import Page from "../../components/Page";
import Txt from "../../components/Txt";
import { openSystemSettings } from "../../device/systemSettings";
import { useCamera } from "../../hooks/useCamera";
import { useCardScan } from "../../hooks/useCardScan";
import common from "../../strings/common";
import words from "../../strings/registration";
import ScannerPanel from "./ScannerPanel";

export default function ScanCardScreen({ navigation }) {
  const camera = useCamera();
  const toForm = () => navigation.popTo("RegisterCard");
  const { onRead, isForeign } = useCardScan(toForm);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Page
      title={words.scanTitle}
      footer={
        <Button look="outline" icon="keypad-outline" label={words.typeInstead} onPress={toForm} />
      }
    >
      {camera.access === "granted" ? (
        <>
          <ScannerPanel isRunning={camera.isRunning} onRead={onRead} onFail={camera.noteFailure} />
          <Banner tint="warning" message={isForeign && words.notMemberCard} />
          <Card>
            <Txt kind="heading">{words.aimTitle}</Txt>
            <Txt kind="note" tone="muted">
              {words.aimHelp}
            </Txt>
          </Card>
        </>
      ) : (
        camera.access && <Guidance camera={camera} />
      )}
    </Page>
  );
}

function Guidance({ camera: { access, ask } }) {
  const [icon, tint, label, onPress] = {
    undetermined: ["camera-outline", "violet", words.proceed, ask],
    denied: ["camera-outline", "amber", words.allowCamera, ask],
    blocked: ["settings-outline", "amber", common.openSettings, openSystemSettings],
    missing: ["videocam-off-outline", "amber", common.tryAgain, ask],
  }[access];
  return (
    <EmptyState icon={icon} tint={tint} {...words.camera[access]}>
      <Button label={label} onPress={onPress} />
    </EmptyState>
  );
}
