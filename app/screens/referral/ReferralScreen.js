import { useState } from "react";
import { StyleSheet } from "react-native";
import { referralRead } from "../../api/referral";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Page from "../../components/Page";
import ReadStatus from "../../components/ReadStatus";
import Txt from "../../components/Txt";
import { copyText } from "../../device/clipboard";
import { shareText } from "../../device/share";
import { useRead } from "../../hooks/useRead";
import common from "../../strings/common";
import words from "../../strings/referral";
import FriendCodeForm from "./FriendCodeForm";

export default function ReferralScreen() {
  const referral = useRead(referralRead);
  const { data } = referral;
  return (
    <Page title={common.referFriend} onRefresh={referral.refresh}>
      <ReadStatus read={referral} />
      {data ? (
        <>
          <OwnCode code={data.code} award={data.point_award} />
          <FriendCodeForm referral={data} />
        </>
      ) : null}
    </Page>
  );
}

function OwnCode({ code, award }) {
  const [outcome, setOutcome] = useState();

  async function copy() {
    const isCopied = await copyText(code);
    setOutcome(isCopied ? { tint: "good", message: words.copied } : { message: words.notCopied });
  }

  function share() {
    setOutcome();
    shareText(words.invitation(common.appName, code)).catch(() =>
      setOutcome({ tint: "warning", message: words.notShared }),
    );
  }

  return (
    <Card isForm>
      <Txt kind="overline" tone="primary" center>
        {words.yourCode}
      </Txt>
      <Txt
        kind="amount"
        center
        selectable
        maxFontSizeMultiplier={1.2}
        accessibilityLabel={[...code].join(" ")}
        style={styles.code}
      >
        {code}
      </Txt>
      {award > 0 ? (
        <Txt tone="muted" center>
          {words.offer(common.pointCount(award))}
        </Txt>
      ) : null}
      <Button label={words.share} icon="share-outline" onPress={share} />
      <Button look="outline" label={words.copy} icon="copy-outline" onPress={copy} />
      <Banner {...outcome} />
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1.5 } });
